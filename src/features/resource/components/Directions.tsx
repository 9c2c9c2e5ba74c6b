import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Resource } from '@/lib/catalog/types';
import { TRAVEL_MODES, type TravelMode } from '@/lib/userData/types';
import { useSettingsStore } from '@/stores/hooks';

import { useOpenDirections } from '../hooks/useOpenDirections';

const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  transit: 'bus',
  walking: 'walk',
  driving: 'car',
};

interface TravelModeSheetProps {
  resource: Resource;
  onClose: () => void;
}

/** Stores the mode that the user picks, and opens directions with it. */
function TravelModeSheet({
  resource,
  onClose,
}: TravelModeSheetProps): ReactElement {
  const { t } = useTranslation();
  const openDirections = useOpenDirections(resource);
  const reportWrite = useWriteReporter();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  function selectTravelMode(travelMode: TravelMode): void {
    onClose();
    void reportWrite(updateSettings({ travelMode }));
    openDirections(travelMode);
  }

  return (
    <Sheet title={t('directions.title')} onClose={onClose}>
      <RowGroup>
        {TRAVEL_MODES.map((travelMode) => (
          <Row
            key={travelMode}
            icon={TRAVEL_MODE_ICONS[travelMode]}
            label={t(`directions.modes.${travelMode}`)}
            hasChevron
            onPress={() => selectTravelMode(travelMode)}
          />
        ))}
      </RowGroup>
      <Hint icon="lock-outline" text={t('directions.hint')} />
    </Sheet>
  );
}

interface DirectionsButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'style'
> {
  resource: Resource;
}

/** Asks for a travel mode the first time, and from then on opens the map app at once. */
export function DirectionsButton({
  resource,
  ...buttonProps
}: DirectionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const travelMode = useSettingsStore((state) => state.settings.travelMode);
  const openDirections = useOpenDirections(resource);
  const sheet = useDisclosure();

  return (
    <>
      <Button
        {...buttonProps}
        icon={travelMode ? TRAVEL_MODE_ICONS[travelMode] : 'directions'}
        label={t('resource.directions')}
        onPress={travelMode ? () => openDirections(travelMode) : sheet.open}
      />
      {sheet.isOpen && (
        <TravelModeSheet resource={resource} onClose={sheet.close} />
      )}
    </>
  );
}

interface TravelModeRowProps {
  resource: Resource;
  travelMode: TravelMode;
}

/** Shows the stored travel mode, and lets the user choose another. */
export function TravelModeRow({
  resource,
  travelMode,
}: TravelModeRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <Row
        icon={TRAVEL_MODE_ICONS[travelMode]}
        caption={t('directions.travelMode')}
        label={t(`directions.modes.${travelMode}`)}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <TravelModeSheet resource={resource} onClose={sheet.close} />
      )}
    </>
  );
}
