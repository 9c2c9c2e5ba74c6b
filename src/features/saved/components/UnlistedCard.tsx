import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { useLanguage } from '@/components/ui/LanguageScope';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { formatName } from '@/lib/format/resourceText';
import { isolateUserText } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

import { useSavedDeletion } from '../hooks/useSavedDeletion';
import type { SavedEntry } from '../savedEntries';

/** A resource that left the catalog. Its name, label and whole note stay readable. */
export function UnlistedCard(entry: SavedEntry): ReactElement {
  const { resourceName, savedResource, note, noteDraft } = entry;
  const { t } = useTranslation();
  const language = useLanguage();
  const { isStacked } = useContentLayout();
  const deleteSavedItems = useSavedDeletion();
  const name = formatName(resourceName, language);
  const label = isolateUserText(savedResource?.label ?? '', language);

  function deleteEntry(): void {
    void deleteSavedItems(entry);
  }

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          {!isStacked && (
            <IconTile icon="map-marker-off-outline" tone="neutral" size={44} />
          )}
          <View accessible style={styles.texts}>
            <Text weight="medium" color="textSecondary">
              {label || name}
            </Text>
            {label !== '' && (
              <Text size="small" color="textSecondary">
                {name}
              </Text>
            )}
            <View style={styles.badge}>
              <Badge label={t('resource.unlisted')} tone="warning" />
            </View>
          </View>
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            accessibilityLabel={t('common.deleteItem', { name: label || name })}
            onPress={deleteEntry}
          />
        </View>
        {note && (
          <Card variant="note" style={styles.card}>
            <Text selectable>{isolateUserText(note.text, language)}</Text>
          </Card>
        )}
        {noteDraft && (
          <Card variant="note" style={styles.card}>
            <Text weight="medium">{t('note.draft')}</Text>
            <Text selectable>{isolateUserText(noteDraft.text, language)}</Text>
          </Card>
        )}
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: SPACING.xs },
});
