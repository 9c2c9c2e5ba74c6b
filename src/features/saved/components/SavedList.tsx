import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResourceLookup } from '@/components/hooks/useCatalog';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionList } from '@/components/ui/SectionList';
import type { SavedResource } from '@/lib/userData/types';
import { useCatalogStore, useSavedStore } from '@/stores/hooks';

import { groupSavedEntries, type SavedEntry } from '../savedEntries';
import { LabelSheet } from './LabelSheet';
import { SavedRow } from './SavedRow';

export function SavedList({ isEditing }: { isEditing: boolean }): ReactElement {
  const { t } = useTranslation();
  const savedResources = useSavedStore((state) => state.savedResources);
  const notes = useSavedStore((state) => state.notes);
  const noteDrafts = useSavedStore((state) => state.noteDrafts);
  const [itemToRename, setItemToRename] = useState<SavedResource | null>(null);
  const isMigrating = useCatalogStore((state) => state.isMigrating);
  const { saved, notesOnly } = groupSavedEntries(
    savedResources,
    notes,
    noteDrafts,
  );
  const lookup = useResourceLookup(
    [...saved, ...notesOnly].map(({ resourceId }) => resourceId),
  );

  function isLookedUp({ resourceId }: SavedEntry): boolean {
    return lookup.has(resourceId);
  }

  const sections = [
    { title: null, items: saved.filter(isLookedUp) },
    {
      title: t('saved.notes'),
      items: notesOnly.filter(isLookedUp),
      footer: (lookup.size === 0 || isMigrating) && <LoadingState />,
    },
  ];

  return (
    <>
      <SectionList
        sections={sections}
        getItemKey={(entry) => entry.resourceId}
        renderItem={(entry) => (
          <SavedRow
            // The key closes an open swipe when the list recycles this row.
            key={entry.resourceId}
            {...entry}
            resource={lookup.get(entry.resourceId) ?? null}
            isEditing={isEditing}
            onRename={setItemToRename}
          />
        )}
      />
      {itemToRename && (
        <LabelSheet
          savedResource={itemToRename}
          onClose={() => setItemToRename(null)}
        />
      )}
    </>
  );
}
