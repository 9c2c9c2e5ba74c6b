import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { LocationButton } from '@/features/location/components/LocationButton';

import type { ViewMode } from '../hooks/useViewMode';

/** The unscaled width at which a city's name still fits beside the toggle. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface NearbyHeaderProps {
  viewMode: ViewMode;
  onSelectViewMode: (viewMode: ViewMode) => void;
}

export function NearbyHeader({
  viewMode,
  onSelectViewMode,
}: NearbyHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useContentLayout();
  const isSingleRow = contentWidth / fontScale >= MIN_SINGLE_ROW_WIDTH;

  const toggle = (
    <SegmentedControl
      variant="header"
      accessibilityLabel={t('nearby.view')}
      options={[
        { value: 'map', label: t('nearby.map'), icon: 'map-outline' },
        {
          value: 'list',
          label: t('nearby.list'),
          icon: 'format-list-bulleted',
        },
      ]}
      selectedValue={viewMode}
      onSelect={onSelectViewMode}
    />
  );

  return (
    <Header secondRow={!isSingleRow && toggle}>
      <LocationButton />
      {isSingleRow && toggle}
    </Header>
  );
}
