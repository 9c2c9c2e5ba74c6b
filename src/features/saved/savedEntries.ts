import type { LocalizedText } from '@/lib/i18n/localizedText';
import type { Note, SavedResource } from '@/lib/userData/types';

/** What the user keeps about one resource: a saved item, a note or both. */
export interface SavedEntry {
  resourceId: string;
  resourceName: LocalizedText;
  savedResource?: SavedResource;
  note?: Note;
}

interface SavedEntries {
  saved: SavedEntry[];
  /** Resources that have a note and are not saved. */
  notesOnly: SavedEntry[];
}

export function groupSavedEntries(
  savedResources: SavedResource[],
  notes: Note[],
): SavedEntries {
  const notesByResourceId = new Map(
    notes.map((note) => [note.resourceId, note]),
  );
  const savedIds = new Set(savedResources.map((item) => item.resourceId));

  return {
    saved: savedResources.map((savedResource) => ({
      resourceId: savedResource.resourceId,
      resourceName: savedResource.resourceName,
      savedResource,
      note: notesByResourceId.get(savedResource.resourceId),
    })),
    notesOnly: notes
      .filter((note) => !savedIds.has(note.resourceId))
      .map((note) => ({
        resourceId: note.resourceId,
        resourceName: note.resourceName,
        note,
      })),
  };
}
