import type { FieldDraft } from '@/components/forms/useDraftSync';
import type { Draft } from '@/lib/userData/types';
import { useStores } from '@/stores/hooks';
import type { DraftListName } from '@/stores/savedStore';

import { useDraft } from './useSavedItems';

/** A failed write of the draft is not shown: the text is still in its field, and Save reports its own failure. */
export function useFieldDraft(
  listName: DraftListName,
  { resourceId, resourceName }: Omit<Draft, 'text'>,
): FieldDraft {
  const { saveDraft, deleteDraft } = useStores().savedStore.getState();

  return {
    text: useDraft(listName, resourceId)?.text,
    saveDraft: (text) =>
      void saveDraft(listName, { resourceId, resourceName, text }),
    deleteDraft: () => void deleteDraft(listName, resourceId),
  };
}
