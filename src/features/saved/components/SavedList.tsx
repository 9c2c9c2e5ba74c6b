import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionList } from '@/components/ui/SectionList';
import type { SavedResource } from '@/lib/userData/types';
import { useSavedStore } from '@/stores/hooks';

import { groupSavedEntries } from '../savedEntries';
import { LabelSheet } from './LabelSheet';
import { SavedRow } from './SavedRow';

export function SavedList({ isEditing }: { isEditing: boolean }): ReactElement {
  const { t } = useTranslation();
  const savedResources = useSavedStore((state) => state.savedResources);
  const notes = useSavedStore((state) => state.notes);
  const noteDrafts = useSavedStore((state) => state.noteDrafts);
  const [itemToRename, setItemToRename] = useState<SavedResource | null>(null);

  const sections = useMemo(() => {
    const { saved, notesOnly } = groupSavedEntries(
      savedResources,
      notes,
      noteDrafts,
    );
    return [
      { title: null, items: saved },
      { title: t('saved.notes'), items: notesOnly },
    ];
  }, [savedResources, notes, noteDrafts, t]);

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
