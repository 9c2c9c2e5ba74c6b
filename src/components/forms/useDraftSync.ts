import { useEffect, useEffectEvent } from 'react';

import { normalizeUserText } from '@/lib/format/userText';

/** Keeps a field's unsaved text for after the system has ended the app. */
export interface FieldDraft {
  text: string | undefined;
  saveDraft: (text: string) => void;
  deleteDraft: () => void;
}

/** On each change of `text`, stores it in `draft`, or deletes the draft if nothing is unsaved. */
export function useDraftSync(
  draft: FieldDraft | undefined,
  text: string,
  hasUnsavedText: boolean,
): void {
  // Only typing triggers this, so deleting the stored text does not turn it into a draft.
  const syncDraft = useEffectEvent((typedText: string) => {
    if (hasUnsavedText && normalizeUserText(typedText) !== '') {
      draft?.saveDraft(typedText);
    } else {
      draft?.deleteDraft();
    }
  });

  useEffect(() => syncDraft(text), [text]);
}
