import { useTranslation } from 'react-i18next';

import { useDeletionReporter } from '@/components/hooks/useWriteReporter';
import { useLanguage } from '@/components/ui/LanguageScope';
import { useStores } from '@/stores/hooks';

import { formatEntryTitle, type SavedEntry } from '../savedEntries';

/** Resolves with false if any of `writes` failed. An undefined entry is no write. */
async function combineWrites(
  ...writes: (Promise<boolean> | undefined)[]
): Promise<boolean> {
  const results = await Promise.all(
    writes.filter((write) => write !== undefined),
  );
  return results.every(Boolean);
}

/** Returns a function that deletes each part of `entry`, offers Undo, and resolves with false on failure. */
export function useSavedDeletion(): (entry: SavedEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportDeletion = useDeletionReporter();
  const {
    deleteSavedResource,
    restoreSavedResource,
    deleteNote,
    restoreNote,
    saveDraft,
  } = useStores().savedStore.getState();

  return (entry) => {
    const { resourceId, savedResource, note, noteDraft } = entry;
    const name = formatEntryTitle(entry, language);
    const write = combineWrites(
      savedResource && deleteSavedResource(resourceId),
      (note ?? noteDraft) && deleteNote(resourceId),
    );
    reportDeletion({
      write,
      message: savedResource
        ? t('saved.removed', { name })
        : t('note.deleted', { name }),
      undo: () =>
        combineWrites(
          savedResource && restoreSavedResource(savedResource),
          note && restoreNote(note),
          noteDraft && saveDraft('noteDrafts', noteDraft),
        ),
    });
    return write;
  };
}
