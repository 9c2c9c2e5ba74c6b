import { removeDirectionMarks } from './bidi';

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex(
    (unit, unitIndex) => unit !== second[unitIndex],
  );
  return index === -1 ? first.length : index;
}

/** Returns the index in `editedText` at which the change from `previousText` ends. */
function findEditEnd(previousText: string, editedText: string): number {
  const previousUnits = previousText.split('');
  const editedUnits = editedText.split('');
  const prefixLength = countCommonPrefix(editedUnits, previousUnits);
  const suffixLength = countCommonPrefix(
    editedUnits.slice(prefixLength).reverse(),
    previousUnits.slice(prefixLength).reverse(),
  );
  return editedText.length - suffixLength;
}

/**
 * Returns the caret's index in `markedText` after an edit that turned `previousText`
 * into `editedText`. `markedText` differs from `editedText` in direction marks only.
 */
export function getCaretIndex(
  previousText: string,
  editedText: string,
  markedText: string,
): number {
  const textBeforeCaret = removeDirectionMarks(
    editedText.slice(0, findEditEnd(previousText, editedText)),
  );
  let caretIndex = 0;
  for (const unit of textBeforeCaret.split('')) {
    caretIndex = markedText.indexOf(unit, caretIndex) + 1;
  }
  return caretIndex;
}
