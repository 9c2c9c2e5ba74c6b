import type { Note, SavedResource } from '@/lib/userData/types';
import { useSavedStore } from '@/stores/hooks';

export function useSavedResource(
  resourceId: string,
): SavedResource | undefined {
  return useSavedStore((state) =>
    state.savedResources.find((item) => item.resourceId === resourceId),
  );
}

export function useNote(resourceId: string): Note | undefined {
  return useSavedStore((state) =>
    state.notes.find((note) => note.resourceId === resourceId),
  );
}
