import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { openGuide } from '@/components/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { joinParts } from '@/lib/format/list';
import { formatGuideTitle, formatKeyStep } from '@/lib/guides/guideText';
import { SPACING } from '@/lib/theme/metrics';

import { GUIDES_ICON } from './guideIcon';
import { useGuide } from './useGuides';

interface GuideCardProps {
  guideId: string;
  /** Leaves out the key step. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A link to a guide, with its key step. Renders nothing if no guide has `guideId`. */
export function GuideCard({
  guideId,
  isCompact = false,
  style,
}: GuideCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isStacked } = useContentLayout();
  const language = useLanguage();
  const guide = useGuide(guideId);
  if (!guide) {
    return null;
  }

  const title = formatGuideTitle(guide, language);
  const keyStep = isCompact ? null : formatKeyStep(guide, language);
  return (
    <Card variant="primary" style={style}>
      <Touchable
        aria-label={joinParts([t('guides.whatToDo'), title, keyStep], '. ')}
        onPress={() => openGuide(guide.id)}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          {!isStacked && (
            <IconTile
              icon={GUIDES_ICON}
              size={44}
              solidColor={colors.primaryFill}
            />
          )}
          <View style={styles.titles}>
            <Text size="small" color="textSecondary">
              {t('guides.whatToDo')}
            </Text>
            <Text size={isCompact ? 'body' : 'large'} weight="medium">
              {title}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </View>
        {keyStep !== null && <Text>{keyStep}</Text>}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
