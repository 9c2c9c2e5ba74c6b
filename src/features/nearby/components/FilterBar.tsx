import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { SPACING } from '@/lib/theme/metrics';
import { useLocationStore } from '@/stores/hooks';

import { CategoryChips } from './CategoryChips';
import type { FilterProps } from './filterProps';
import { FiltersChip } from './FiltersChip';
import { RadiusChip } from './RadiusChip';
import { ServiceTypeChips } from './ServiceTypeChips';

/** Always has two rows, so that no chip moves the list. */
export function FilterBar(props: FilterProps): ReactElement {
  const isFocused = useIsFocused();
  const hasLocation = useLocationStore(
    (state) => state.currentLocation !== null,
  );

  // The key remounts the rows whenever the screen opens, which brings the selected chips into view.
  return (
    <View key={String(isFocused)} style={styles.bar}>
      <ChipRow>
        {hasLocation && <RadiusChip />}
        <CategoryChips {...props} />
      </ChipRow>
      <ChipRow>
        <FiltersChip {...props} />
        <ServiceTypeChips {...props} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
});
