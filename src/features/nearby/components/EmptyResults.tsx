import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { HelpLineButton } from '@/components/links/HelpLineButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { RADIUS_OPTIONS_MILES } from '@/lib/geo/radius';
import { getLanguageName } from '@/lib/i18n/languageNames';

import type { FilterProps } from './filterProps';
import { useWidenAction } from '../hooks/useWidenAction';

interface EmptyResultsProps extends Pick<FilterProps, 'onChangeFilter'> {
  title: string;
  results: NearbyResources;
}

export function EmptyResults({
  title,
  results,
  onChangeFilter,
}: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  const { filter } = results;
  const [closest] = results.closest;
  const distance = useDistanceText(closest, 'long');
  const widenAction = useWidenAction();
  const language = useLanguage();
  const { categoryIds, spokenLanguageCode } = filter;
  const isClosestInReach = RADIUS_OPTIONS_MILES.some(
    (radiusMiles) => radiusMiles >= (closest?.distanceMiles ?? Infinity),
  );

  // The language filter may be all that hides nearby results.
  if (spokenLanguageCode !== null) {
    return (
      <EmptyState
        icon="account-voice"
        title={t('nearby.emptyLanguage', {
          language: getLanguageName(spokenLanguageCode, language),
        })}
      >
        <Button
          icon="filter-off-outline"
          label={t('nearby.clearLanguage')}
          onPress={() =>
            onChangeFilter({ ...filter, spokenLanguageCode: null })
          }
        />
        {widenAction && (
          <Button variant="outline" icon="arrow-expand" {...widenAction} />
        )}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="map-search-outline"
      title={title}
      message={
        distance
          ? `${t('nearby.closestDistance', { distance })} ${t('nearby.emptyMessage')}`
          : t('nearby.emptyMessage')
      }
    >
      {widenAction && (
        <Button
          variant={isClosestInReach ? 'primary' : 'outline'}
          icon="arrow-expand"
          {...widenAction}
        />
      )}
      <HelpLineButton variant={isClosestInReach ? 'outline' : 'primary'} />
      {closest === undefined && categoryIds.length > 0 && (
        <Button
          variant="outline"
          icon="filter-off-outline"
          label={t('nearby.clearFilters')}
          onPress={() => onChangeFilter(NO_FILTER)}
        />
      )}
    </EmptyState>
  );
}
