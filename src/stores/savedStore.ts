import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Resource } from '@/lib/catalog/types';
import type { Note, SavedResource } from '@/lib/userData/types';

import type { StoreDependencies } from './storeDependencies';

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

function findItem<Item extends Note | SavedResource>(
  items: Item[],
  resourceId: string,
): Item | undefined {
  return items.find((item) => item.resourceId === resourceId);
}

/** Prepends `item` unless its resource already has one. */
function addItem<Item extends Note | SavedResource>(
  items: Item[],
  item: Item,
): Item[] {
  return findItem(items, item.resourceId) ? items : [item, ...items];
}

function removeItem<Item extends Note | SavedResource>(
  items: Item[],
  resourceId: string,
): Item[] {
  return items.filter((item) => item.resourceId !== resourceId);
}

export function createSavedStore({
  adapters: { createUuid },
  userData,
}: StoreDependencies): StoreApi<SavedState> {
  const updateSavedResources = userData.savedResources.updateValue;
  const updateNotes = userData.notes.updateValue;

  const store = createStore<SavedState>(() => ({
    savedResources: [],
    notes: [],

    saveResource: (resource) =>
      updateSavedResources((items) =>
        addItem(items, {
          id: createUuid(),
          resourceId: resource.id,
          resourceName: resource.name,
          label: '',
          createdAt: new Date().toISOString(),
        }),
      ),

    setLabel: (resourceId, label) =>
      updateSavedResources((items) => {
        if (!findItem(items, resourceId)) {
          throw new Error(
            'setLabel requires the resourceId of a saved resource',
          );
        }
        return items.map((item) =>
          item.resourceId === resourceId ? { ...item, label } : item,
        );
      }),

    unsaveResource: (resourceId) =>
      updateSavedResources((items) => removeItem(items, resourceId)),

    restoreSavedResource: (savedResource) =>
      updateSavedResources((items) =>
        [...addItem(items, savedResource)].sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
      ),

    saveNote: (resource, text) =>
      updateNotes((notes) =>
        addItem(removeItem(notes, resource.id), {
          id: findItem(notes, resource.id)?.id ?? createUuid(),
          resourceId: resource.id,
          resourceName: resource.name,
          text,
          updatedAt: new Date().toISOString(),
        }),
      ),

    deleteNote: (resourceId) =>
      updateNotes((notes) => removeItem(notes, resourceId)),

    restoreNote: (note) =>
      updateNotes((notes) =>
        [...addItem(notes, note)].sort(
          (first, second) =>
            Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
        ),
      ),
  }));

  userData.savedResources.subscribe((savedResources) =>
    store.setState({ savedResources }),
  );
  userData.notes.subscribe((notes) => store.setState({ notes }));
  return store;
}
