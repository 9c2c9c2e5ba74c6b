import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

const GRID_GAP = SPACING.sm;

export function getCellWidth(gridWidth: number, columnCount: number): number {
  return (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount;
}

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays out `children` in rows of equal cells. The cells of a short last row share its width. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  const cells = Children.toArray(children).filter(isValidElement);
  const rows = Array.from(
    { length: Math.ceil(cells.length / columnCount) },
    (_, index) => cells.slice(index * columnCount, (index + 1) * columnCount),
  );

  return (
    <View style={styles.grid}>
      {rows.map((rowCells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowCells.map((cell) => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
  cell: { flex: 1 },
});
