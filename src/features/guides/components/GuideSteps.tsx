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
import type { Guide } from '@/lib/guides/types';
import { LOCALES } from '@/lib/i18n/languages';
import { SPACING } from '@/lib/theme/metrics';

import { getStepItemId } from '../guideSpeech';
import { listStepLinks } from '../stepLinks';
import { StepLinks } from './StepLinks';

interface GuideStepsProps {
  guide: Guide;
  text: ResolvedGuideText;
  spokenItemId: string | null;
}

/** The numbered steps, in the direction of their own language. A step's text is one stop for a screen reader. */
export function GuideSteps({
  guide,
  text: { steps, language },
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
            style={[styles.step, !isStacked && styles.row]}
          >
            <IconTile
              icon={resolveGuideIcon(guide.stepIcons[index])}
              size={44}
            />
            <View style={!isStacked && styles.body}>
              <View accessible accessibilityLanguage={LOCALES[language].tag}>
                <Text size="large" weight="medium">
                  {formatDisplayText(`${index + 1}. ${step.title}`, language)}
                </Text>
                <Text color="textSecondary">
                  {formatDisplayText(step.text, language)}
                </Text>
              </View>
              <StepLinks links={listStepLinks(step, guide)} />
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
  body: { flex: 1 },
});
