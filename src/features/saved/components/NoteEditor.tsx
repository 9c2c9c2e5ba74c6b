import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { FormField } from '@/components/forms/FormField';
import { useDraftSync } from '@/components/forms/useDraftSync';
import { useSingleFieldForm } from '@/components/forms/useSingleFieldForm';
import { goBack } from '@/components/navigation';
import { CategoryIcon } from '@/components/resource/CategoryIcon';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { Resource } from '@/lib/catalog/types';
import { joinParts } from '@/lib/format/list';
import { formatName } from '@/lib/format/resourceText';
import { normalizeUserText } from '@/lib/format/userText';
import { SPACING } from '@/lib/theme/metrics';
import { MAX_NOTE_LENGTH, noteTextSchema } from '@/lib/userData/textSchemas';
import { useSavedStore } from '@/stores/hooks';

import { UnsavedTextGuard } from './UnsavedTextGuard';
import { useFieldDraft } from '../hooks/useFieldDraft';
import { useSavedDeletion } from '../hooks/useSavedDeletion';
import { useNote } from '../hooks/useSavedItems';

export function NoteEditor({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isStacked } = useContentLayout();
  const note = useNote(resource.id);
  const saveNote = useSavedStore((state) => state.saveNote);
  const deleteSavedItems = useSavedDeletion();
  const [isFinished, setIsFinished] = useState(false);
  const storedText = note?.text ?? '';
  const [hadNoteOnOpen] = useState(note !== undefined);
  const owner = { resourceId: resource.id, resourceName: resource.name };
  const draft = useFieldDraft('noteDrafts', owner);

  const { control, text, setText, submitForm } = useSingleFieldForm({
    schema: noteTextSchema,
    initialText: draft.text ?? storedText,
    onSubmit: async (validText) => {
      const isStored = await saveNote(resource, validText);
      setIsFinished(isStored);
      return isStored;
    },
  });

  const hasUnsavedText = normalizeUserText(text) !== storedText;
  useDraftSync(draft, text, hasUnsavedText);

  // Undo can restore a deleted note under this editor. Save must not overwrite it unseen.
  const showRestoredText = useEffectEvent((restoredText: string) => {
    if (!hadNoteOnOpen && !normalizeUserText(text).includes(restoredText)) {
      setText(joinParts([restoredText, text], '\n'));
    }
  });
  useEffect(() => showRestoredText(storedText), [storedText]);

  // Leaves only after the render that lifts UnsavedTextGuard.
  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [isFinished]);

  async function deleteNote(): Promise<void> {
    // Undo brings back the text as it was last shown, unsaved edits included.
    const shownText = noteTextSchema.safeParse(text).data ?? storedText;
    const shownNote = note && { ...note, text: shownText };
    setIsFinished(await deleteSavedItems({ ...owner, note: shownNote }));
  }

  return (
    <Screen>
      {/* On a short screen, the keyboard covers the Save button under the field. */}
      <BackHeader title={t('note.title')}>
        <IconButton
          icon="check"
          tone="header"
          accessibilityLabel={t('note.save')}
          onPress={submitForm}
        />
      </BackHeader>
      <ScrollContent>
        <View style={styles.resource}>
          <CategoryIcon categoryId={resource.categoryIds[0]} size={40} />
          <Text weight="medium">{formatName(resource.name, language)}</Text>
        </View>
        <FormField
          control={control}
          label={t('note.badge')}
          placeholder={t('note.placeholder')}
          hint={{ icon: 'lock-outline', text: t('note.privacy') }}
          characterLimit={MAX_NOTE_LENGTH}
          multiline
          autoFocus
        />
        <Grid columnCount={isStacked ? 1 : 2}>
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={goBack}
          />
          <Button icon="check" label={t('common.save')} onPress={submitForm} />
        </Grid>
        {note && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('note.delete')}
            onPress={deleteNote}
          />
        )}
      </ScrollContent>
      <UnsavedTextGuard
        hasUnsavedText={hasUnsavedText && !isFinished}
        onDiscard={draft.deleteDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  resource: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
