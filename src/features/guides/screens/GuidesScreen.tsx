import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuides } from '@/components/guides/useGuides';
import { useSpeech } from '@/components/hooks/useSpeech';
import { SpeakItemsButton } from '@/components/SpeakButton';
import { Header, HeaderTitle } from '@/components/ui/Header';
import { useLanguage } from '@/components/ui/LanguageScope';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SpeechHighlight } from '@/components/ui/SpeechHighlight';
import { GUIDE_GROUP_IDS } from '@/lib/guides/types';

import { GuideGroup } from '../components/GuideGroup';
import { RightsCardLink } from '../components/RightsCardLink';
import {
  createGuideListSpeechItems,
  RIGHTS_CARD_ITEM_ID,
} from '../guideSpeech';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const guides = useGuides();
  const speech = useSpeech();

  return (
    <Screen>
      <Header>
        <HeaderTitle title={t('guides.title')} />
        {guides && (
          <SpeakItemsButton
            variant="header"
            size="pill"
            label={t('speech.listen')}
            speech={speech}
            items={createGuideListSpeechItems(guides, language)}
          />
        )}
      </Header>
      <ScrollContent>
        <SpeechHighlight isActive={speech.activeItemId === RIGHTS_CARD_ITEM_ID}>
          <RightsCardLink />
        </SpeechHighlight>
        {guides === undefined ? (
          <LoadingState />
        ) : (
          GUIDE_GROUP_IDS.map((groupId) => (
            <GuideGroup
              key={groupId}
              title={t(`guides.groups.${groupId}`)}
              guides={guides.filter((guide) => guide.groupId === groupId)}
              spokenGuideId={speech.activeItemId}
            />
          ))
        )}
      </ScrollContent>
    </Screen>
  );
}
