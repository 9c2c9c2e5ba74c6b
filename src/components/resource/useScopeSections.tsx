import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Section } from '@/components/ui/SectionList';
import {
  type FirstPage,
  type NearbyResources,
  PAGE_SIZE,
} from '@/lib/catalog/nearbyResources';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import type { ResourceScope } from '@/lib/catalog/resourceScope';
import { useCatalogStore } from '@/stores/hooks';

/**
 * Adds a page on each press of the section's last row. Loading on scroll would
 * keep the sections below out of reach.
 */
function usePagedSection(
  title: string,
  firstPage: FirstPage | undefined,
): Section<ListedResource> {
  const { t } = useTranslation();
  const { query, items = [], totalCount = 0 } = firstPage ?? {};
  const revision = useCatalogStore((state) => state.revision);
  const readCatalog = useCatalogStore((state) => state.readCatalog);
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [revision, 'laterPages', query],
    queryFn:
      query === undefined
        ? skipToken
        : ({ pageParam: offset }) =>
            readCatalog((repository) =>
              repository.listResources({ ...query, offset, limit: PAGE_SIZE }),
            ),
    initialPageParam: PAGE_SIZE,
    getNextPageParam: (_page, _pages, offset) => offset + PAGE_SIZE,
    enabled: false,
  });
  const loadedItems = items.concat(...(data?.pages ?? []));

  return {
    title,
    items: loadedItems,
    footer: loadedItems.length < totalCount && (
      <Button
        variant="outline"
        icon="chevron-down"
        label={t('sections.showMore')}
        accessibilityLabel={`${t('sections.showMore')}: ${title}`}
        onPress={() => void fetchNextPage()}
      />
    ),
  };
}

type ScopeSections = Record<ResourceScope | 'closest', Section<ListedResource>>;

/** Titles the sections of `results`. They are empty while it is undefined. */
export function useScopeSections(
  results: NearbyResources | undefined,
): ScopeSections {
  const { t } = useTranslation();
  const hasOrigin = results?.context.origin !== null;

  return {
    local: usePagedSection(
      hasOrigin ? t('sections.local') : t('sections.alphabetical'),
      results?.local,
    ),
    statewide: usePagedSection(
      hasOrigin ? t('sections.statewide') : t('sections.statewideAll'),
      results?.statewide,
    ),
    nationwide: usePagedSection(t('sections.nationwide'), results?.nationwide),
    closest: { title: t('sections.closest'), items: results?.closest ?? [] },
  };
}
