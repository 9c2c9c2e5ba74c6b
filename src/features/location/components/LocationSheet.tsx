import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useLocationStore } from '@/stores/hooks';

import { useCurrentLocationName } from '../hooks/useCurrentLocationName';
import { listRadiusOptions } from '../radiusOptions';
import { DeviceLocationOption } from './DeviceLocationOption';
import { NewLocationForm } from './NewLocationForm';
import { SavedLocationRow } from './SavedLocationRow';
import { ZipForm } from './ZipForm';

export function LocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();
  const locationName = useCurrentLocationName();
  const [isNaming, setIsNaming] = useState(false);
  const {
    currentLocation,
    savedLocations,
    radiusMiles,
    setRadius,
    selectZip,
    clearCurrentLocation,
  } = useLocationStore((state) => state);

  function finishSelection(write: Promise<boolean>): void {
    reportWrite(write);
    onClose();
  }

  if (isNaming && currentLocation) {
    return (
      <Sheet title={t('location.add')} onClose={onClose}>
        <NewLocationForm location={currentLocation} onSaved={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('location.title')} onClose={onClose}>
      <ZipForm
        onSubmit={(zipRecord) => finishSelection(selectZip(zipRecord))}
      />
      <DeviceLocationOption onLocated={onClose} />
      <RowGroup>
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
        {currentLocation && currentLocation.source !== 'saved' && (
          <Row
            icon="plus"
            label={t('location.saveCurrent', { name: locationName })}
            onPress={() => setIsNaming(true)}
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
    </Sheet>
  );
}
