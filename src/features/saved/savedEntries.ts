import { formatName } from '@/lib/format/resourceText';
import { isolateUserText } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import type { Draft, Note, SavedResource } from '@/lib/userData/types';

/** What the user keeps about one resource: at least one of a saved item, a note and a note's draft. */
export interface SavedEntry {
  resourceId: string;
  resourceName: LocalizedText;
  savedResource?: SavedResource;
  note?: Note;
  noteDraft?: Draft;
}

interface SavedEntries {
  saved: SavedEntry[];
  /** Resources that have a note or a draft, and are not saved. */
  notesOnly: SavedEntry[];
}

export function groupSavedEntries(
  savedResources: SavedResource[],
  notes: Note[],
  noteDrafts: Draft[],
): SavedEntries {
  const entriesByResourceId = new Map<string, SavedEntry>();

  function addToEntry(
    { resourceId, resourceName }: SavedEntry,
    part: Partial<SavedEntry>,
  ): void {
    entriesByResourceId.set(resourceId, {
      resourceId,
      resourceName,
      ...entriesByResourceId.get(resourceId),
      ...part,
    });
  }

  savedResources.forEach((savedResource) =>
    addToEntry(savedResource, { savedResource }),
  );
  notes.forEach((note) => addToEntry(note, { note }));
  noteDrafts.forEach((noteDraft) => addToEntry(noteDraft, { noteDraft }));

  const entries = [...entriesByResourceId.values()];
  return {
    saved: entries.filter((entry) => entry.savedResource),
    notesOnly: entries.filter((entry) => !entry.savedResource),
  };
}

/** Returns the entry's label, or the resource's name if it has none. */
export function formatEntryTitle(
  {
    resourceName,
    savedResource,
  }: Pick<SavedEntry, 'resourceName' | 'savedResource'>,
  language: Language,
): string {
  return savedResource?.label
    ? isolateUserText(savedResource.label, language)
    : formatName(resourceName, language);
}

/** Returns the first line of the entry's note, or of its draft if no note is saved. */
export function formatNoteExcerpt(
  { note, noteDraft }: SavedEntry,
  language: Language,
): string | undefined {
  const firstLine = (note ?? noteDraft)?.text.trim().split('\n')[0];
  return firstLine && isolateUserText(firstLine, language);
}
