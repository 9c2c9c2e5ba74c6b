import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import { useResourceCard } from '@/components/resource/useResourceCard';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { createListedResource } from '@/lib/catalog/listedResource';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';
import { isolateUserText } from '@/lib/i18n/bidi';
import type { SavedResource } from '@/lib/userData/types';

import { useSavedDeletion } from '../hooks/useSavedDeletion';
import { formatNoteExcerpt, type SavedEntry } from '../savedEntries';
import { UnlistedCard } from './UnlistedCard';

interface SavedRowProps extends SavedEntry {
  /** Replaces the Call button with Rename and Delete. */
  isEditing: boolean;
  onRename: (savedResource: SavedResource) => void;
}

function ListedCard({
  resource,
  isEditing,
  onRename,
  ...entry
}: SavedRowProps & { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const { savedResource, noteDraft } = entry;
  const { origin, language } = useQueryContext();
  const deleteSavedItems = useSavedDeletion();
  const card = useResourceCard(
    createListedResource(resource, origin),
    NO_FILTER,
  );
  const label = isolateUserText(savedResource?.label ?? '', language);
  const title = label || card.title;

  // Unsaving keeps the note, which then appears in the Notes section.
  function deleteEntry(): void {
    void deleteSavedItems(
      savedResource
        ? { ...entry, note: undefined, noteDraft: undefined }
        : entry,
    );
  }

  const editButtons: IconButtonProps[] = [
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      accessibilityLabel: t('common.deleteItem', { name: title }),
      onPress: deleteEntry,
    },
  ];
  if (savedResource) {
    editButtons.unshift({
      icon: 'pencil-outline',
      accessibilityLabel: t('common.renameItem', { name: title }),
      onPress: () => onRename(savedResource),
    });
  }

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      <ListCard
        {...card}
        title={title}
        titleLanguage={label ? language : card.titleLanguage}
        subtitle={label ? card.title : card.subtitle}
        excerpt={formatNoteExcerpt(entry, language)}
        badges={
          noteDraft
            ? [...card.badges, { label: t('note.draft'), tone: 'warning' }]
            : card.badges
        }
        buttons={isEditing ? editButtons : card.buttons}
        accessibilityActions={[...card.buttons, ...editButtons]}
      />
    </SwipeToDelete>
  );
}

/** Compares by value, because each lookup returns new resource objects. */
function arePropsEqual(previousProps: object, nextProps: object): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

export const SavedRow = memo(function SavedRow({
  resource,
  ...props
}: SavedRowProps & { resource: Resource | null }): ReactElement {
  return resource ? (
    // The row opens under its own id, which differs if its record was merged.
    <ListedCard {...props} resource={{ ...resource, id: props.resourceId }} />
  ) : (
    <UnlistedCard {...props} />
  );
}, arePropsEqual);
