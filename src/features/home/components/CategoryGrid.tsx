import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { Grid } from '@/components/ui/Grid';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { CATEGORY_IDS } from '@/lib/catalog/categories';
import {
  type CategoryCount,
  countByCategory,
} from '@/lib/query/countByCategory';
import { useCatalogStore } from '@/stores/hooks';

import { getTileLayout } from '../tileLayout';
import { CategoryTile } from './CategoryTile';

export function CategoryGrid(): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useContentLayout();
  const layout = getTileLayout(contentWidth, fontScale);
  const isCatalogLoaded = useIsCatalogLoaded();
  const resources = useCatalogStore((state) => state.resources);
  const context = useQueryContext();
  const counts = useMemo(
    () => countByCategory(resources, context),
    [resources, context],
  );

  function formatCount({ localCount, remoteCount }: CategoryCount): string {
    if (localCount === 0 && remoteCount > 0) {
      return t('home.remoteOnly');
    }
    return context.origin
      ? t('home.nearbyCount', { count: localCount })
      : t('nearby.resourceCount', { count: localCount });
  }

  return (
    <Grid columnCount={layout.columnCount}>
      {CATEGORY_IDS.map((categoryId) => (
        <CategoryTile
          key={categoryId}
          categoryId={categoryId}
          countText={isCatalogLoaded ? formatCount(counts[categoryId]) : null}
          layout={layout}
        />
      ))}
    </Grid>
  );
}
