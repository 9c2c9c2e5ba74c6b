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
