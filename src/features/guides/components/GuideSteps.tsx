import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveGuideIcon } from '@/components/guides/guideIcon';
import { IconTile } from '@/components/ui/IconTile';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { RowGroup } from '@/components/ui/RowGroup';
import { SpeechHighlight } from '@/components/ui/SpeechHighlight';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import {
  formatDisplayText,
  type ResolvedGuideText,
} from '@/lib/guides/guideText';
import { LOCALES } from '@/lib/i18n/languages';
import { SPACING } from '@/lib/theme/metrics';

import { getStepItemId } from '../guideSpeech';

interface GuideStepsProps {
  text: ResolvedGuideText;
  icons: string[];
  spokenItemId: string | null;
}

/** The numbered steps, in the direction of their own language. Each is one stop for a screen reader. */
export function GuideSteps({
  text: { steps, language },
  icons,
  spokenItemId,
}: GuideStepsProps): ReactElement {
  const { isStacked } = useContentLayout();

  return (
    <LanguageScope language={language}>
      <RowGroup>
        {steps.map((step, index) => (
          <SpeechHighlight
            key={index}
            isActive={spokenItemId === getStepItemId(index)}
          >
            <View
              accessible
              accessibilityLanguage={LOCALES[language].tag}
              style={[styles.step, !isStacked && styles.row]}
            >
              <IconTile icon={resolveGuideIcon(icons[index])} size={44} />
              <View style={!isStacked && styles.texts}>
                <Text size="large" weight="medium">
                  {formatDisplayText(`${index + 1}. ${step.title}`, language)}
                </Text>
                <Text color="textSecondary">
                  {formatDisplayText(step.text, language)}
                </Text>
              </View>
            </View>
          </SpeechHighlight>
        ))}
      </RowGroup>
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row' },
  texts: { flex: 1 },
});
