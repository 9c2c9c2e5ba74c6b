import { hashKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useRowLimit } from '@/components/hooks/useRowLimit';
import type { Section } from '@/components/ui/SectionList';
import {
  type FirstPage,
  type NearbyResources,
  PAGE_SIZE,
} from '@/lib/catalog/nearbyResources';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import type { ResourceScope } from '@/lib/catalog/resourceScope';

import { ShowMoreButton } from './ShowMoreButton';

/** Keeps the added pages when the same list is read again, after a closing time or a catalog update. */
function usePagedSection(
  title: string,
  firstPage: FirstPage | undefined,
): Section<ListedResource> {
  const { query, items: firstItems = [], totalCount = 0 } = firstPage ?? {};
  const contentKey = hashKey([query?.context, query?.filter]);
  const [limit, loadNextPage] = useRowLimit(contentKey, PAGE_SIZE);
  const hasAddedPages = limit > PAGE_SIZE;
  const allPages = useCatalogQuery(
    ['allPages', query, limit],
    async (repository) => ({
      contentKey,
      items: query ? await repository.listResources({ ...query, limit }) : [],
    }),
    { enabled: hasAddedPages },
  );
  const items =
    hasAddedPages && allPages?.contentKey === contentKey
      ? allPages.items
      : firstItems;

  return {
    title,
    items,
    footer: items.length < totalCount && (
      <ShowMoreButton sectionTitle={title} onPress={loadNextPage} />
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
