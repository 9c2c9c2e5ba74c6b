import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useSpeech } from '@/components/hooks/useSpeech';
import { openRightsCard } from '@/components/navigation';
import { SpeakItemsButton } from '@/components/SpeakButton';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import {
  isGuideTextOld,
  isTranslationOutdated,
  resolveGuideText,
} from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

import { createGuideSpeechItems } from '../guideSpeech';
import { GuideHelpList } from './GuideHelpList';
import { GuideSources } from './GuideSources';
import { GuideSteps } from './GuideSteps';
import { GuideTitle } from './GuideTitle';
import { ShareGuideButton } from './ShareGuideButton';

interface GuideDetailProps {
  guide: Guide;
  languageSwitch: ReactNode;
}

export function GuideDetail({
  guide,
  languageSwitch,
}: GuideDetailProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isNarrow } = useContentLayout();
  const speech = useSpeech();
  const text = resolveGuideText(guide, language);
  const isSensitive = hasSensitiveSubject(guide);

  return (
    <>
      <BackHeader isSensitive={isSensitive}>
        <SpeakItemsButton
          variant="header"
          size="pill"
          isIconOnly={isSensitive}
          label={t('speech.listen')}
          voiceLanguage={text.language}
          speech={speech}
          items={createGuideSpeechItems(text)}
        />
      </BackHeader>
      <ScrollContent hero={<GuideTitle guide={guide} />}>
        {guide.action === 'call_911' && <EmergencyCallButton />}
        {guide.action === 'rights_card' && (
          <Button
            icon="card-account-details"
            label={t('rightsCard.show')}
            onPress={openRightsCard}
          />
        )}
        <GuideSteps
          guide={guide}
          text={text}
          spokenItemId={speech.activeItemId}
        />
        {isTranslationOutdated(guide, language) && (
          <Notice icon="translate" message={t('guides.englishIsNewer')} />
        )}
        {isGuideTextOld(text, new Date()) && (
          <Notice icon="calendar-alert" message={t('guides.old')} />
        )}
        <Grid columnCount={isNarrow ? 1 : 2}>
          <ShareGuideButton guide={guide} />
          {languageSwitch}
        </Grid>
        <GuideHelpList guide={guide} />
        <GuideSources text={text} sources={guide.sources} />
      </ScrollContent>
    </>
  );
}
