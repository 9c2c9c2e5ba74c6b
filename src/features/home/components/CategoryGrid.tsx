import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { Grid } from '@/components/ui/Grid';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { CATEGORY_IDS, type CategoryId } from '@/lib/catalog/categories';

import { getTileLayout } from '../tileLayout';
import { CategoryTile } from './CategoryTile';

export function CategoryGrid(): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useContentLayout();
  const layout = getTileLayout(contentWidth, fontScale);
  const { origin, radiusMiles } = useQueryContext();
  const area = { origin, radiusMiles };
  const result = useCatalogQuery(
    ['categoryCounts', area],
    async (repository) => ({
      counts: await repository.countByCategory(area),
      hasOrigin: origin !== null,
    }),
  );

  function formatCount(categoryId: CategoryId): string | null {
    if (result === undefined) {
      return null;
    }

    const { localCount = 0, remoteCount = 0 } =
      result.counts.get(categoryId) ?? {};
    if (localCount === 0 && remoteCount > 0) {
      return t('home.remoteOnly');
    }
    return result.hasOrigin
      ? t('home.nearbyCount', { count: localCount })
      : t('nearby.resourceCount', { count: localCount });
  }

  return (
    <Grid columnCount={layout.columnCount}>
      {CATEGORY_IDS.map((categoryId) => (
        <CategoryTile
          key={categoryId}
          categoryId={categoryId}
          countText={formatCount(categoryId)}
          layout={layout}
        />
      ))}
    </Grid>
  );
}
