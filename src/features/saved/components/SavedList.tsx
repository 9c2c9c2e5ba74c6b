import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResourceLookup } from '@/components/hooks/useCatalog';
import { SpokenList } from '@/components/SpokenList';
import { useLanguage } from '@/components/ui/LanguageScope';
import { LoadingState } from '@/components/ui/LoadingState';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { createRowUtterances } from '@/lib/format/rowUtterances';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';
import type { SavedResource } from '@/lib/userData/types';
import { useCatalogStore, useSavedStore } from '@/stores/hooks';

import { groupSavedEntries, type SavedEntry } from '../savedEntries';
import { LabelSheet } from './LabelSheet';
import { SavedRow } from './SavedRow';

export function SavedList({ isEditing }: { isEditing: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useCatalogStore((state) => state.categories);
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

  /** Labels and notes are never spoken. */
  function createUtterances({
    resourceId,
    resourceName,
  }: SavedEntry): TaggedText[] {
    const resource = lookup.get(resourceId);
    const context = { filter: NO_FILTER, categories, language };
    return resource
      ? createRowUtterances(resource, context, new Date())
      : [
          resolveText(resourceName, language),
          { text: t('resource.unlisted'), language },
        ];
  }

  const sections = [
    {
      title: t('nearby.resourceCount', { count: saved.length }),
      items: saved.filter(isLookedUp),
    },
    {
      title: t('saved.notes'),
      items: notesOnly.filter(isLookedUp),
      footer: (lookup.size === 0 || isMigrating) && <LoadingState />,
    },
  ];

  return (
    <>
      <SpokenList
        sections={sections}
        getItemKey={(entry) => entry.resourceId}
        createUtterances={createUtterances}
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
