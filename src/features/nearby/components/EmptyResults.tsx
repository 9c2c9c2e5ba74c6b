import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { HelpLineButton } from '@/components/links/HelpLineButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { joinParts } from '@/lib/format/list';

import type { ResultsProps } from './filterProps';
import { describeEmptyCause, isClosestInReach } from '../emptyCause';
import { useWidenAction } from '../hooks/useWidenAction';
import { formatResultSummary } from '../resultSummary';

export function EmptyResults({
  results,
  onChangeFilter,
}: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const { closest, relaxation } = results;
  const distance = useDistanceText(closest[0], 'long');
  const widenAction = useWidenAction();
  const canWideningHelp = isClosestInReach(results);
  const cause = describeEmptyCause(results);

  if (cause) {
    return (
      <EmptyState icon={cause.icon} title={cause.title}>
        <Button
          label={cause.actionLabel}
          onPress={() => onChangeFilter(cause.relaxedFilter)}
        />
        {widenAction && canWideningHelp && (
          <Button variant="outline" icon="arrow-expand" {...widenAction} />
        )}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="map-search-outline"
      title={formatResultSummary(results)}
      message={joinParts(
        [
          distance && t('nearby.closestDistance', { distance }),
          t('nearby.emptyMessage'),
        ],
        ' ',
      )}
    >
      {widenAction && (
        <Button
          variant={canWideningHelp ? 'primary' : 'outline'}
          icon="arrow-expand"
          {...widenAction}
        />
      )}
      <HelpLineButton variant={canWideningHelp ? 'outline' : 'primary'} />
      {relaxation && !canWideningHelp && (
        <Button
          variant="outline"
          icon="filter-off-outline"
          label={t('nearby.clearFilters')}
          onPress={() => onChangeFilter(relaxation.filter)}
        />
      )}
    </EmptyState>
  );
}
