import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useResource } from '@/components/hooks/useCatalog';
import { SpeakButton } from '@/components/SpeakButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ResourceLabel } from '@/features/saved/components/ResourceLabel';
import { ResourceNote } from '@/features/saved/components/ResourceNote';
import { useUserDataId } from '@/features/saved/hooks/useSavedItems';
import { MissingResourceScreen } from '@/features/saved/screens/MissingResourceScreen';
import { createResourceUtterances } from '@/lib/format/utterances';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

import { ReportProblemButton } from '../components/ReportProblemButton';
import { ResourceActions } from '../components/ResourceActions';
import { ResourceDescription } from '../components/ResourceDescription';
import { ResourceFacts } from '../components/ResourceFacts';
import { ResourceTitle } from '../components/ResourceTitle';

export function ResourceScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useResource(id);
  const userDataId = useUserDataId(id, resource);

  if (!resource) {
    return <MissingResourceScreen resourceId={id} />;
  }

  return (
    <Screen>
      <BackHeader isSensitive={hasSensitiveSubject(resource)}>
        <SpeakButton
          variant="header"
          size="pill"
          label={t('speech.listen')}
          utterances={createResourceUtterances(resource, language)}
        />
      </BackHeader>
      <ScrollContent hero={<ResourceTitle resource={resource} />}>
        <ResourceActions resource={{ ...resource, id: userDataId }} />
        <ResourceLabel resourceId={userDataId} />
        <ResourceDescription resource={resource} />
        <ResourceNote resourceId={userDataId} />
        <ResourceFacts resource={resource} />
        <ReportProblemButton resource={resource} />
      </ScrollContent>
    </Screen>
  );
}
