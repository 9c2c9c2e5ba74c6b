import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { markDigitGroups, removeDirectionMarks } from '@/lib/i18n/bidi';
import { getCaretIndex } from '@/lib/i18n/caretIndex';

import { useLanguage } from './LanguageScope';

type MarkedInputProps = Pick<
  TextInputProps,
  'value' | 'selection' | 'onChangeText' | 'onSelectionChange'
>;

/** Returns the props of an input that shows `text` with its numbers left to right. `onChangeText` receives no marks. */
export function useMarkedInput(
  text: string,
  onChangeText: (text: string) => void,
): MarkedInputProps {
  const language = useLanguage();
  // Controlled only from a change of marks until the next event: Android misplaces the caret in replaced text.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const value = markDigitGroups(text, language);

  function handleChangeText(editedValue: string): void {
    const nextText = removeDirectionMarks(editedValue);
    const nextValue = markDigitGroups(nextText, language);
    if (nextValue === editedValue) {
      setSelection(undefined);
    } else {
      const caretIndex = getCaretIndex(value, editedValue, nextValue);
      setSelection({ start: caretIndex, end: caretIndex });
    }
    onChangeText(nextText);
  }

  return {
    value,
    selection,
    onChangeText: handleChangeText,
    onSelectionChange: () => setSelection(undefined),
  };
}
