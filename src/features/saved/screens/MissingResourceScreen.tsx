import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useResource } from '@/components/hooks/useCatalog';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { FindHelpButton } from '../components/FindHelpButton';
import { UnlistedCard } from '../components/UnlistedCard';
import { useDraft, useNote, useSavedResource } from '../hooks/useSavedItems';

interface MissingResourceProps {
  resourceId: string;
}

function UnlistedState({ resourceId }: MissingResourceProps): ReactElement {
  const { t } = useTranslation();
  const savedResource = useSavedResource(resourceId);
  const note = useNote(resourceId);
  const noteDraft = useDraft('noteDrafts', resourceId);
  const resourceName = (savedResource ?? note ?? noteDraft)?.resourceName;

  return (
    <>
      {resourceName && (
        <UnlistedCard
          resourceId={resourceId}
          resourceName={resourceName}
          savedResource={savedResource}
          note={note}
          noteDraft={noteDraft}
        />
      )}
      <EmptyState
        icon="map-marker-off-outline"
        title={t('resource.unlistedTitle')}
        message={t('resource.unlistedMessage')}
      >
        <FindHelpButton />
      </EmptyState>
    </>
  );
}

/** Stands in for a resource's screen during its lookup, or if the catalog does not list `resourceId`. */
export function MissingResourceScreen(
  props: MissingResourceProps,
): ReactElement {
  const { t } = useTranslation();
  const isUnlisted = useResource(props.resourceId) === null;

  return (
    <Screen>
      <BackHeader title={isUnlisted ? t('common.appName') : undefined} />
      <ScrollContent>
        {isUnlisted ? <UnlistedState {...props} /> : <LoadingState />}
      </ScrollContent>
    </Screen>
  );
}
