import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import type { CategoryId } from '@/lib/catalog/categories';

/** Returns "14 nearby" for a category, or null while the catalog loads. */
export type CountFormatter = (categoryId: CategoryId) => string | null;

export function useCountFormatter(): CountFormatter {
  const { t } = useTranslation();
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

  return formatCount;
}
