import { useTranslation } from 'react-i18next';

import {
  useDeletionReporter,
  useWriteReporter,
} from '@/components/hooks/useWriteReporter';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { Resource } from '@/lib/catalog/types';
import { useStores } from '@/stores/hooks';

import { formatEntryTitle } from '../savedEntries';
import { useSavedResource } from './useSavedItems';

interface SaveToggle {
  isSaved: boolean;
  toggleSaved: () => void;
}

/** The state of a resource's star. Turning it off and on again keeps the label. */
export function useSaveToggle(resource: Resource): SaveToggle {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportWrite = useWriteReporter();
  const reportDeletion = useDeletionReporter();
  const savedResource = useSavedResource(resource.id);
  const { saveResource, unsaveResource, restoreSavedResource } =
    useStores().savedStore.getState();

  function toggleSaved(): void {
    if (!savedResource) {
      reportWrite(saveResource(resource), { message: t('saved.added') });
      return;
    }

    const name = formatEntryTitle(
      { resourceName: resource.name, savedResource },
      language,
    );
    reportDeletion({
      write: unsaveResource(resource.id),
      message: t('saved.removed', { name }),
      undo: () => restoreSavedResource(savedResource),
    });
  }

  return { isSaved: savedResource !== undefined, toggleSaved };
}
