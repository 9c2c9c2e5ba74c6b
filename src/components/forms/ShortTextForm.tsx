import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { usePrivateContent } from '@/components/privacy/usePrivateContent';
import { Button } from '@/components/ui/Button';
import { useSheetCloseGuard } from '@/components/ui/Sheet';
import { normalizeUserText } from '@/lib/format/userText';

import { FormField } from './FormField';
import { type FieldDraft, useDraftSync } from './useDraftSync';
import { useSingleFieldForm } from './useSingleFieldForm';

interface ShortTextFormProps {
  label: string;
  placeholder: string;
  initialText: string;
  draft?: FieldDraft;
  schema: z.ZodString;
  characterLimit: number;
  /** Resolves with false if the write failed. */
  saveText: (text: string) => Promise<boolean>;
  onSaved: () => void;
}

/** A one-line field and its Save button. */
export function ShortTextForm({
  initialText,
  draft,
  schema,
  saveText,
  onSaved,
  ...fieldProps
}: ShortTextFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, text, submitForm } = useSingleFieldForm({
    schema,
    initialText: draft?.text ?? initialText,
    onSubmit: async (text) => {
      const isStored = await saveText(text);
      if (isStored) {
        onSaved();
      }
      return isStored;
    },
  });
  const hasUnsavedText = normalizeUserText(text) !== initialText;
  useSheetCloseGuard(hasUnsavedText);
  useDraftSync(draft, text, hasUnsavedText);
  usePrivateContent(true);

  return (
    <>
      <FormField
        {...fieldProps}
        control={control}
        hint={{ icon: 'lock-outline', text: t('note.privacy') }}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button icon="check" label={t('common.save')} onPress={submitForm} />
    </>
  );
}
