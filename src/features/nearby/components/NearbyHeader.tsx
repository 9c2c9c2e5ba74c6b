import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { LocationButton } from '@/features/location/components/LocationButton';

import type { ViewMode } from '../hooks/useViewMode';

/** The unscaled content width at which "Dearborn, MI" fits on one line beside the regular toggle. */
const MIN_REGULAR_TOGGLE_WIDTH = 350;

interface NearbyHeaderProps {
  viewMode: ViewMode;
  onSelectViewMode: (viewMode: ViewMode) => void;
}

export function NearbyHeader({
  viewMode,
  onSelectViewMode,
}: NearbyHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale, isStacked } = useContentLayout();
  const isCompact =
    !isStacked && contentWidth / fontScale < MIN_REGULAR_TOGGLE_WIDTH;

  const toggle = (
    <SegmentedControl
      variant="header"
      isFullWidth={isStacked}
      isCompact={isCompact}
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
    <Header secondRow={isStacked && toggle}>
      <LocationButton />
      {!isStacked && toggle}
    </Header>
  );
}
