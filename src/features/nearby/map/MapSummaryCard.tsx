import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResourceRow } from '@/components/resource/ResourceRow';
import type { MessageAction } from '@/components/ui/ActionMessage';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { MapRegion } from '@/lib/geo/types';
import { SPACING } from '@/lib/theme/metrics';

import { useResourceInView } from './useResourceInView';
import type { ResultsProps } from '../components/filterProps';
import { UnknownNotice } from '../components/UnknownNotice';
import { describeEmptyCause, isClosestInReach } from '../emptyCause';
import { useWidenAction } from '../hooks/useWidenAction';
import { formatResultSummary } from '../resultSummary';

interface MapSummaryCardProps extends ResultsProps {
  /** The part of the map that the user sees. */
  region: MapRegion;
  onShowList: () => void;
}

function MessageCard(props: {
  message: string;
  action?: MessageAction;
}): ReactElement {
  return (
    <Card>
      <Notice icon="map-search-outline" tone="primary" {...props} />
    </Card>
  );
}

function EmptyCard({
  results,
  onChangeFilter,
  onShowList,
}: MapSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const widenAction = useWidenAction();
  const cause = describeEmptyCause(results);

  function getAction(): MessageAction {
    if (cause) {
      return {
        label: cause.actionLabel,
        onPress: () => onChangeFilter(cause.relaxedFilter),
      };
    }
    // The list has 211, the hotlines and the closest resources.
    return widenAction && isClosestInReach(results)
      ? widenAction
      : { label: t('nearby.showList'), onPress: onShowList };
  }

  return (
    <MessageCard message={formatResultSummary(results)} action={getAction()} />
  );
}

function ResourceCard({
  results,
  region,
  onShowList,
}: MapSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useContentLayout();
  const listedResource = useResourceInView(results.local, region);

  if (listedResource === null) {
    return (
      <MessageCard
        message={t('nearby.emptyView')}
        action={{ label: t('nearby.showList'), onPress: onShowList }}
      />
    );
  }
  return listedResource && !isStacked ? (
    <ResourceRow {...listedResource} filter={results.filter} isCompact />
  ) : (
    <MessageCard message={formatResultSummary(results)} />
  );
}

/** Shows a resource that is in view, or else why there is none and a way forward. */
export function MapSummaryCard(props: MapSummaryCardProps): ReactElement {
  const { isShort } = useContentLayout();
  const { local, unknownResources } = props.results;
  if (local.totalCount === 0) {
    return <EmptyCard {...props} />;
  }

  // A short screen has room for one card.
  return (
    <View style={styles.cards}>
      {unknownResources && (
        <Card>
          <UnknownNotice {...props} />
        </Card>
      )}
      {!(unknownResources && isShort) && <ResourceCard {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
});
