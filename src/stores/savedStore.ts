import type { Resource } from '@/lib/catalog/types';
import type { Note, SavedResource } from '@/lib/userData/types';

/** Each action resolves with false, and changes no state, if its write fails. */
export interface SavedState {
  /** Newest first. */
  savedResources: SavedResource[];
  notes: Note[];
  saveResource: (resource: Resource) => Promise<boolean>;
  setLabel: (resourceId: string, label: string) => Promise<boolean>;
  unsaveResource: (resourceId: string) => Promise<boolean>;
  /** Undoes `unsaveResource`. */
  restoreSavedResource: (savedResource: SavedResource) => Promise<boolean>;
  saveNote: (resource: Resource, text: string) => Promise<boolean>;
  deleteNote: (resourceId: string) => Promise<boolean>;
  /** Undoes `deleteNote`. */
  restoreNote: (note: Note) => Promise<boolean>;
}
