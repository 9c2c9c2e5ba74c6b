import { useTranslation } from 'react-i18next';

import { useDeletionReporter } from '@/components/hooks/useWriteReporter';
import { useStores } from '@/stores/hooks';

import type { SavedEntry } from '../savedEntries';

type SavedItems = Pick<SavedEntry, 'savedResource' | 'note'>;

/** Resolves with false if any of `writes` failed. An undefined entry is no write. */
async function combineWrites(
  ...writes: (Promise<boolean> | undefined)[]
): Promise<boolean> {
  const results = await Promise.all(
    writes.filter((write) => write !== undefined),
  );
  return results.every(Boolean);
}

/** Returns a function that deletes a saved item, a note or both, and offers Undo. */
export function useSavedDeletion(): (items: SavedItems) => void {
  const { t } = useTranslation();
  const reportDeletion = useDeletionReporter();
  const { unsaveResource, restoreSavedResource, deleteNote, restoreNote } =
    useStores().savedStore.getState();

  return ({ savedResource, note }) =>
    reportDeletion({
      write: combineWrites(
        savedResource && unsaveResource(savedResource.resourceId),
        note && deleteNote(note.resourceId),
      ),
      message: savedResource ? t('saved.removed') : t('note.deleted'),
      undo: () =>
        combineWrites(
          savedResource && restoreSavedResource(savedResource),
          note && restoreNote(note),
        ),
    });
}
