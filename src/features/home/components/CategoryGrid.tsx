import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { SpeechHighlight } from '@/components/ui/SpeechHighlight';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { CATEGORY_IDS } from '@/lib/catalog/categories';

import type { CountFormatter } from '../hooks/useCountFormatter';
import { getTileLayout } from '../tileLayout';
import { CategoryTile } from './CategoryTile';

interface CategoryGridProps {
  formatCount: CountFormatter;
  spokenItemId: string | null;
}

export function CategoryGrid({
  formatCount,
  spokenItemId,
}: CategoryGridProps): ReactElement {
  const { contentWidth, fontScale } = useContentLayout();
  const layout = getTileLayout(contentWidth, fontScale);

  return (
    <Grid columnCount={layout.columnCount}>
      {CATEGORY_IDS.map((categoryId) => (
        <SpeechHighlight
          key={categoryId}
          isActive={categoryId === spokenItemId}
          style={styles.cell}
        >
          <CategoryTile
            categoryId={categoryId}
            countText={formatCount(categoryId)}
            layout={layout}
          />
        </SpeechHighlight>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
});
