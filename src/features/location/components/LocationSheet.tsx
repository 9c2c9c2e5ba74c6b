import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { CurrentLocation } from '@/lib/userData/currentLocation';
import { getLocateFailure } from '@/lib/userData/locationStatus';
import { useLocationStore } from '@/stores/hooks';

import { useCurrentLocationName } from '../hooks/useCurrentLocationName';
import { useSelectDeviceLocation } from '../hooks/useSelectDeviceLocation';
import { listRadiusOptions } from '../radiusOptions';
import { DeviceLocationOption } from './DeviceLocationOption';
import { LocationEntry } from './LocationEntry';
import { NewLocationForm } from './NewLocationForm';
import { SavedLocationRow } from './SavedLocationRow';

export function LocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();
  const locationName = useCurrentLocationName();
  const [locationToName, setLocationToName] = useState<CurrentLocation | null>(
    null,
  );
  const selectDeviceLocation = useSelectDeviceLocation({ onLocated: onClose });
  const {
    currentLocation,
    savedLocations,
    radiusMiles,
    status,
    setRadius,
    selectLocation,
    clearCurrentLocation,
    cancelDeviceSelection,
  } = useLocationStore((state) => state);
  const unsavedName = currentLocation?.source === 'saved' ? null : locationName;

  function finishSelection(write: Promise<boolean>): void {
    reportWrite(write);
    onClose();
  }

  function startNaming(): void {
    cancelDeviceSelection();
    setLocationToName(currentLocation);
  }

  if (locationToName) {
    return (
      <Sheet title={t('location.add')} onClose={onClose}>
        <NewLocationForm location={locationToName} onSaved={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('location.title')} onClose={onClose}>
      <LocationEntry
        onEdit={cancelDeviceSelection}
        onSubmit={(location) => finishSelection(selectLocation(location))}
      >
        <DeviceLocationOption
          isLocating={status.kind === 'locating'}
          failure={getLocateFailure(status)}
          onPress={selectDeviceLocation}
        />
        <RowGroup>
          {unsavedName !== null && (
            <Row label={unsavedName} isChecked onPress={onClose} />
          )}
          {savedLocations.map((savedLocation) => (
            <SavedLocationRow
              key={savedLocation.id}
              savedLocation={savedLocation}
              onSelected={onClose}
            />
          ))}
          <Row
            label={t('location.wholeCountry')}
            isChecked={currentLocation === null}
            onPress={() => finishSelection(clearCurrentLocation())}
          />
          {unsavedName !== null && (
            <Row
              icon="plus"
              label={t('location.saveCurrent', { name: unsavedName })}
              onPress={startNaming}
            />
          )}
        </RowGroup>
        {currentLocation && (
          <View>
            <SectionTitle title={t('radius.title')} />
            <SegmentedControl
              accessibilityLabel={t('radius.title')}
              options={listRadiusOptions(t, 'short')}
              selectedValue={radiusMiles}
              onSelect={setRadius}
            />
          </View>
        )}
      </LocationEntry>
    </Sheet>
  );
}
