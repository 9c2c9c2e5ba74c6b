import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { CardMeaning } from '@/components/CardMeaning';
import { useResource } from '@/components/hooks/useCatalog';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { SpokenLanguageRow } from '@/components/languages/SpokenLanguageRow';
import { useSensitiveContent } from '@/components/privacy/useSensitiveContent';
import { SayInEnglishFooter } from '@/components/SayInEnglishFooter';
import { useLanguage } from '@/components/ui/LanguageScope';
import { LoadingState } from '@/components/ui/LoadingState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  createCardUtterance,
  formatCardMeaning,
} from '@/lib/format/showCardText';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

import { EnglishCard } from '../components/EnglishCard';

export function ShowCardScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const lookupResult = useResource(id);
  const resource = lookupResult ?? undefined;
  const spokenLanguageCode = useSpokenLanguageCode();
  useSensitiveContent(hasSensitiveSubject(resource ?? {}));

  if (id !== undefined && lookupResult === undefined) {
    return (
      <Screen>
        <BackHeader title={t('showCard.title')} />
        <ScrollContent>
          <LoadingState />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <BackHeader title={t('showCard.title')} />
      <ScrollContent>
        <EnglishCard
          spokenLanguageCode={spokenLanguageCode}
          resource={resource}
        />
        <CardMeaning
          text={formatCardMeaning(spokenLanguageCode, resource, language)}
        />
        <RowGroup>
          <SpokenLanguageRow />
        </RowGroup>
      </ScrollContent>
      <SayInEnglishFooter
        utterance={createCardUtterance(spokenLanguageCode, resource)}
      />
    </Screen>
  );
}
