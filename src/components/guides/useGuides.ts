import { useCatalogQuery } from '@/components/hooks/useCatalog';
import type { Guide } from '@/lib/guides/types';

/** Returns undefined while the guides load. */
export function useGuides(): Guide[] | undefined {
  return useCatalogQuery(
    ['guides'],
    (repository) => repository.listGuides(),
    // A card that mounts later must not push the rows below it down.
    { gcTime: Infinity },
  );
}

/** Returns null if no guide has `guideId`, and undefined while the guides load. */
export function useGuide(guideId: string): Guide | null | undefined {
  const guides = useGuides();
  return guides && (guides.find(({ id }) => id === guideId) ?? null);
}
