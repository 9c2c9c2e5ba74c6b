import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Resource } from '@/lib/catalog/types';
import {
  addItem,
  findItem,
  removeItem,
  replaceItem,
} from '@/lib/userData/resourceItems';
import type { Draft, Note, SavedResource } from '@/lib/userData/types';

import type { StoredValue } from './persistence/storedValue';
import type { StoreDependencies } from './storeDependencies';

export type DraftListName = 'labelDrafts' | 'noteDrafts';

/** Each action resolves with false, and leaves the saved items and notes unchanged, if its write fails. */
export interface SavedState {
  /** Newest first. */
  savedResources: SavedResource[];
  notes: Note[];
  labelDrafts: Draft[];
  noteDrafts: Draft[];
  /** The items that `unsaveResource` removed in this session. Never stored. */
  unsavedResources: SavedResource[];
  /** Reuses the label of the resource's item in `unsavedResources`. */
  saveResource: (resource: Resource) => Promise<boolean>;
  /** Also deletes the label's draft. */
  setLabel: (resourceId: string, label: string) => Promise<boolean>;
  /** Deletes the item, its label's draft, and their copies in backups. */
  deleteSavedResource: (resourceId: string) => Promise<boolean>;
  /** Calls `deleteSavedResource`, and keeps the item in `unsavedResources`. */
  unsaveResource: (resourceId: string) => Promise<boolean>;
  /** Undoes `deleteSavedResource` or `unsaveResource`. */
  restoreSavedResource: (savedResource: SavedResource) => Promise<boolean>;
  /** Also deletes the note's draft. */
  saveNote: (resource: Resource, text: string) => Promise<boolean>;
  /** Deletes the note, its draft, and their copies in backups. */
  deleteNote: (resourceId: string) => Promise<boolean>;
  /** Undoes `deleteNote`. */
  restoreNote: (note: Note) => Promise<boolean>;
  /** Keeps `draft` in memory if the write fails, because the lock can unmount its editor. */
  saveDraft: (listName: DraftListName, draft: Draft) => Promise<boolean>;
  deleteDraft: (
    listName: DraftListName,
    resourceId: string,
  ) => Promise<boolean>;
}

/** Returns the strings that identify the item of `resourceId` in a backup, where either can be damaged. */
function listErasedStrings(
  items: (Draft | SavedResource)[],
  resourceId: string,
): string[] {
  const item = findItem(items, resourceId);
  if (!item) {
    return [resourceId];
  }
  return [resourceId, 'label' in item ? item.label : item.text];
}

/** Deletes the item of `resourceId` from `storedItems` and from its backups. */
function eraseItem<Item extends Draft | SavedResource>(
  storedItems: StoredValue<Item[]>,
  resourceId: string,
): Promise<boolean> {
  return storedItems.updateValue(
    (items) => removeItem(items, resourceId),
    listErasedStrings(storedItems.getValue(), resourceId),
  );
}

export function createSavedStore({
  adapters: { createUuid },
  userData,
}: StoreDependencies): StoreApi<SavedState> {
  const updateSavedResources = userData.savedResources.updateValue;
  const updateNotes = userData.notes.updateValue;

  /** Deletes a draft only once `write` has succeeded, so that a failure loses no text. */
  async function deleteDraftAfter(
    write: Promise<boolean>,
    listName: DraftListName,
    resourceId: string,
  ): Promise<boolean> {
    const isStored = await write;
    if (isStored) {
      await store.getState().deleteDraft(listName, resourceId);
    }
    return isStored;
  }

  const store: StoreApi<SavedState> = createStore<SavedState>((set, get) => ({
    savedResources: [],
    notes: [],
    labelDrafts: [],
    noteDrafts: [],
    unsavedResources: [],

    saveResource: (resource) =>
      updateSavedResources((items) =>
        addItem(items, {
          id: createUuid(),
          resourceId: resource.id,
          resourceName: resource.name,
          label: findItem(get().unsavedResources, resource.id)?.label ?? '',
          createdAt: new Date().toISOString(),
        }),
      ),

    setLabel: (resourceId, label) => {
      const write = updateSavedResources(
        (items) => {
          if (!findItem(items, resourceId)) {
            throw new Error(
              'setLabel requires the resourceId of a saved resource',
            );
          }
          return items.map((item) =>
            item.resourceId === resourceId ? { ...item, label } : item,
          );
        },
        listErasedStrings(get().savedResources, resourceId),
      );
      return deleteDraftAfter(write, 'labelDrafts', resourceId);
    },

    deleteSavedResource: (resourceId) => {
      set({ unsavedResources: removeItem(get().unsavedResources, resourceId) });
      const write = eraseItem(userData.savedResources, resourceId);
      return deleteDraftAfter(write, 'labelDrafts', resourceId);
    },

    unsaveResource: (resourceId) => {
      const savedResource = findItem(get().savedResources, resourceId);
      const write = get().deleteSavedResource(resourceId);
      if (savedResource) {
        set({ unsavedResources: [savedResource, ...get().unsavedResources] });
      }
      return write;
    },

    restoreSavedResource: (savedResource) =>
      updateSavedResources((items) =>
        [...addItem(items, savedResource)].sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
      ),

    saveNote: (resource, text) => {
      const write = updateNotes((notes) =>
        replaceItem(notes, {
          id: findItem(notes, resource.id)?.id ?? createUuid(),
          resourceId: resource.id,
          resourceName: resource.name,
          text,
          updatedAt: new Date().toISOString(),
        }),
      );
      return deleteDraftAfter(write, 'noteDrafts', resource.id);
    },

    deleteNote: (resourceId) =>
      deleteDraftAfter(
        eraseItem(userData.notes, resourceId),
        'noteDrafts',
        resourceId,
      ),

    restoreNote: (note) =>
      updateNotes((notes) =>
        [...addItem(notes, note)].sort(
          (first, second) =>
            Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
        ),
      ),

    saveDraft: async (listName, draft) => {
      const isStored = await userData[listName].updateValue((drafts) =>
        replaceItem(drafts, draft),
      );
      if (!isStored) {
        set({ [listName]: replaceItem(get()[listName], draft) });
      }
      return isStored;
    },

    deleteDraft: async (listName, resourceId) => {
      const isDeleted = await eraseItem(userData[listName], resourceId);
      // Storage reports no change for a draft that was only in memory.
      if (isDeleted) {
        set({ [listName]: removeItem(get()[listName], resourceId) });
      }
      return isDeleted;
    },
  }));

  userData.savedResources.subscribe((savedResources) =>
    store.setState({ savedResources }),
  );
  userData.notes.subscribe((notes) => store.setState({ notes }));
  userData.labelDrafts.subscribe((labelDrafts) =>
    store.setState({ labelDrafts }),
  );
  userData.noteDrafts.subscribe((noteDrafts) => store.setState({ noteDrafts }));
  return store;
}
