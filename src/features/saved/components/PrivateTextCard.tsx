import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePrivateContent } from '@/components/privacy/usePrivateContent';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { isolateUserText } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

interface PrivateTextCardProps {
  title: string;
  storedText: string;
  /** Shown in place of `storedText`, and marked as not saved. */
  draftText: string | undefined;
  /** The icon and label of the row that stands in for an empty text. */
  addIcon: IconName;
  addLabel: string;
  onEdit: () => void;
}

/** Shows the user's own note or label, set apart from the public facts. */
export function PrivateTextCard({
  title,
  storedText,
  draftText,
  addIcon,
  addLabel,
  onEdit,
}: PrivateTextCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isStacked } = useContentLayout();
  const text = draftText ?? storedText;
  const heading =
    draftText === undefined ? title : t('saved.draftTitle', { title });
  usePrivateContent(text !== '');

  if (text === '') {
    return (
      <RowGroup>
        <Row icon={addIcon} label={addLabel} hasChevron onPress={onEdit} />
      </RowGroup>
    );
  }

  return (
    <Card variant="note">
      <Touchable
        aria-label={`${heading}: ${text}. ${t('common.edit')}`}
        onPress={onEdit}
        style={styles.content}
      >
        <View style={[styles.titleLine, isStacked && styles.wrappingLine]}>
          <Icon name="lock-outline" size={18} color="text" />
          <Text weight="medium">{heading}</Text>
          <Text weight="medium" color="primary" style={styles.editLabel}>
            {t('common.edit')}
          </Text>
        </View>
        <Text>{isolateUserText(text, language)}</Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  wrappingLine: { flexWrap: 'wrap' },
  editLabel: { flexShrink: 0, marginStart: 'auto' },
});
