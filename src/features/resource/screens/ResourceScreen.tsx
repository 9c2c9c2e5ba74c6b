import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useResource } from '@/components/hooks/useCatalog';
import { useCurrentMinute } from '@/components/hooks/useCurrentMinute';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ResourceLabel } from '@/features/saved/components/ResourceLabel';
import { ResourceNote } from '@/features/saved/components/ResourceNote';
import { useUserDataId } from '@/features/saved/hooks/useSavedItems';
import { MissingResourceScreen } from '@/features/saved/screens/MissingResourceScreen';
import { formatSource } from '@/lib/format/resourceText';

import { OfferedServices } from '../components/OfferedServices';
import { ReportProblemButton } from '../components/ReportProblemButton';
import { ResourceActions } from '../components/ResourceActions';
import { ResourceFacts } from '../components/ResourceFacts';
import { ResourceHeader } from '../components/ResourceHeader';
import { ResourceSummary } from '../components/ResourceSummary';
import { ResourceTitle } from '../components/ResourceTitle';

export function ResourceScreen(): ReactElement {
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useResource(id);
  const userDataId = useUserDataId(id, resource);
  const now = useCurrentMinute();
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  if (!resource) {
    return <MissingResourceScreen resourceId={id} />;
  }

  const source = formatSource(resource, language);
  return (
    <Screen>
      <ResourceHeader
        resource={resource}
        now={now}
        isCollapsed={isTitleHidden}
      />
      <ScrollContent
        hero={<ResourceTitle resource={resource} />}
        onHeroHiddenChange={setIsTitleHidden}
      >
        <ResourceSummary resource={resource} now={now} />
        <ResourceActions resource={{ ...resource, id: userDataId }} />
        <ResourceLabel resourceId={userDataId} />
        <ResourceFacts resource={resource} now={now} />
        <ResourceNote resourceId={userDataId} />
        <OfferedServices resource={resource} />
        {source !== null && <Hint icon="information-outline" text={source} />}
        <ReportProblemButton resource={resource} />
      </ScrollContent>
    </Screen>
  );
}
