import type { Resource } from '@/lib/catalog/types';
import { findItem } from '@/lib/userData/resourceItems';
import type { Draft, Note, SavedResource } from '@/lib/userData/types';
import { useSavedStore } from '@/stores/hooks';
import type { DraftListName } from '@/stores/savedStore';

export function useSavedResource(
  resourceId: string,
): SavedResource | undefined {
  return useSavedStore((state) => findItem(state.savedResources, resourceId));
}

export function useNote(resourceId: string): Note | undefined {
  return useSavedStore((state) => findItem(state.notes, resourceId));
}

export function useDraft(
  listName: DraftListName,
  resourceId: string,
): Draft | undefined {
  return useSavedStore((state) => findItem(state[listName], resourceId));
}

/**
 * Returns the id under which the user keeps items about `resource`, which can be
 * that of a record merged into it. Prefers `openedId`, the id in the route.
 */
export function useUserDataId(
  openedId: string,
  resource: Resource | null | undefined,
): string {
  const ids = resource
    ? [openedId, resource.id, ...(resource.aliasIds ?? [])]
    : [];
  return useSavedStore(
    ({ savedResources, notes, noteDrafts }) =>
      ids.find(
        (id) =>
          findItem(savedResources, id) ??
          findItem(notes, id) ??
          findItem(noteDrafts, id),
      ) ?? openedId,
  );
}
