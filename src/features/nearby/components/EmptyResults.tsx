import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { NO_FILTER } from '@/components/resource/noFilter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListedResource } from '@/lib/query/types';

import type { FilterProps } from './filterProps';
import { useWidenAction } from '../hooks/useWidenAction';

interface EmptyResultsProps extends FilterProps {
  title: string;
  /** Undefined if no local resource matches the filter at any distance. */
  closest: ListedResource | undefined;
  children: ReactNode;
}

export function EmptyResults({
  title,
  closest,
  filter,
  onChangeFilter,
  children,
}: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceText(closest, 'long');
  const widenAction = useWidenAction();
  const isFiltered =
    filter.categoryIds.length > 0 || filter.spokenLanguageCode !== null;

  return (
    <EmptyState
      icon="map-search-outline"
      title={title}
      message={distance ? t('nearby.closestDistance', { distance }) : undefined}
    >
      {widenAction && <Button icon="arrow-expand" {...widenAction} />}
      {closest === undefined && isFiltered && (
        <Button
          variant="outline"
          icon="filter-off-outline"
          label={t('nearby.clearFilters')}
          onPress={() => onChangeFilter(NO_FILTER)}
        />
      )}
      {children}
    </EmptyState>
  );
}
