import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardMeaning } from '@/components/CardMeaning';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { SayInEnglishFooter } from '@/components/SayInEnglishFooter';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { listRightsStatements } from '@/lib/guides/rightsCardText';

import { RightsStatements } from './RightsStatements';

/** Fills a screen below its header. It needs no route, catalog, location or saved item. */
export function RightsCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const spokenLanguageCode = useSpokenLanguageCode();
  // A language hints at an origin, so the card starts without it.
  const [showsLanguage, setShowsLanguage] = useState(false);
  // Android rejects the deactivation if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const shownLanguageCode = showsLanguage ? spokenLanguageCode : null;
  const statements = listRightsStatements(shownLanguageCode, 'en');

  return (
    <>
      <ScrollContent>
        <RightsStatements statements={statements} />
        <CardMeaning
          text={listRightsStatements(shownLanguageCode, language).join(' ')}
        />
        <Hint icon="hand-back-left" text={t('rightsCard.phoneAdvice')} />
        {spokenLanguageCode !== 'en' && (
          <Button
            variant="text"
            icon={showsLanguage ? 'minus' : 'plus'}
            label={
              showsLanguage
                ? t('rightsCard.removeLanguage')
                : t('rightsCard.addLanguage')
            }
            onPress={() => setShowsLanguage(!showsLanguage)}
          />
        )}
      </ScrollContent>
      <SayInEnglishFooter
        utterance={{ text: statements.join(' '), language: 'en' }}
      />
    </>
  );
}
