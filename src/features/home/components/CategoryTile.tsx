import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openNearby } from '@/components/navigation';
import { CategoryIcon } from '@/components/resource/CategoryIcon';
import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CategoryId } from '@/lib/catalog/categories';
import { joinParts } from '@/lib/format/list';
import { DENSE_CARD_PADDING, SPACING } from '@/lib/theme/metrics';

import type { TileLayout } from '../tileLayout';

interface CategoryTileProps {
  categoryId: CategoryId;
  /** Null while the catalog loads. */
  countText: string | null;
  layout: TileLayout;
}

export function CategoryTile({
  categoryId,
  countText,
  layout,
}: CategoryTileProps): ReactElement {
  const { label } = useCategoryDisplay(categoryId);
  const { iconSize } = layout;
  const proportions = {
    gap: 0.2 * iconSize,
    minHeight: 1.6 * iconSize,
    paddingStart: 0.3 * iconSize,
  };

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinParts([label, countText], ', ')}
        onPress={() => openNearby(categoryId)}
        style={[
          styles.tile,
          proportions,
          layout.iconPosition === 'start' && styles.horizontal,
        ]}
      >
        <CategoryIcon categoryId={categoryId} size={iconSize} />
        <View style={styles.texts}>
          <Text size={layout.labelSize} weight="medium">
            {label}
          </Text>
          <Text size="small" color="textSecondary">
            {countText ?? '…'}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  horizontal: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: DENSE_CARD_PADDING,
  },
  texts: { flexShrink: 1 },
});
