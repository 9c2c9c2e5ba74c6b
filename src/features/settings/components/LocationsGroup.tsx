import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { AddLocationSheet } from '@/features/location/components/AddLocationSheet';
import { EditLocationSheet } from '@/features/location/components/EditLocationSheet';
import { SavedLocationRow } from '@/features/location/components/SavedLocationRow';
import { useOpenSystemSettings } from '@/features/location/hooks/useOpenSystemSettings';
import type { SavedLocation } from '@/lib/userData/types';
import { useLocationStore } from '@/stores/hooks';

export function LocationsGroup(): ReactElement {
  const { t } = useTranslation();
  const addSheet = useDisclosure();
  const openSystemSettings = useOpenSystemSettings();
  const [locationToEdit, setLocationToEdit] = useState<SavedLocation | null>(
    null,
  );
  const savedLocations = useLocationStore((state) => state.savedLocations);
  const isPermissionOff = useLocationStore(
    ({ permission }) => permission === 'denied' || permission === 'revoked',
  );

  return (
    <>
      <RowGroup title={t('location.savedLocations')}>
        {savedLocations.map((savedLocation) => (
          <View key={savedLocation.id} style={styles.editableRow}>
            <View style={styles.location}>
              <SavedLocationRow savedLocation={savedLocation} />
            </View>
            <IconButton
              icon="pencil-outline"
              tone="plain"
              accessibilityLabel={`${t('location.edit')}: ${savedLocation.name}`}
              onPress={() => setLocationToEdit(savedLocation)}
            />
          </View>
        ))}
        <Row
          icon="plus"
          label={t('location.add')}
          hasChevron
          onPress={addSheet.open}
        />
        {isPermissionOff && (
          <Row
            icon="crosshairs-off"
            caption={t('location.permissionOff')}
            label={t('location.openSystemSettings')}
            hasChevron
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
      {addSheet.isOpen && <AddLocationSheet onClose={addSheet.close} />}
      {locationToEdit && (
        <EditLocationSheet
          savedLocation={locationToEdit}
          onClose={() => setLocationToEdit(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editableRow: { flexDirection: 'row', alignItems: 'center' },
  location: { flex: 1 },
});
