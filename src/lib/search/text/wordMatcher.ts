import { getStem, isArabicWord, removeArticle } from './stemming';

/** Tests folded text that begins and ends with a space. */
export type TextMatcher = (paddedText: string) => boolean;

/** Matches text that has a word with the stem of `word` or, if `isPrefix`, a word that begins with it. */
export function createWordMatcher(
  word: string,
  isPrefix: boolean,
): TextMatcher {
  const typedForm = isPrefix ? ` ${word}` : ` ${word} `;
  if (word.length <= 2 && !isArabicWord(word)) {
    return (paddedText) => paddedText.includes(typedForm);
  }

  const stem = getStem(word);
  // Stemming can change the last letter, so only the others are in every form.
  const commonLetters = stem.replace(/(.)[cyت]$/, '$1');
  const noun = removeArticle(word);
  const isMatchByWord = new Map<string, boolean>();

  function matchesWord(textWord: string): boolean {
    let isMatch = isMatchByWord.get(textWord);
    if (isMatch === undefined) {
      isMatch =
        getStem(textWord) === stem ||
        (isPrefix && removeArticle(textWord).startsWith(noun));
      isMatchByWord.set(textWord, isMatch);
    }
    return isMatch;
  }

  return (paddedText) => {
    let index = paddedText.indexOf(commonLetters);
    if (index !== -1 && paddedText.includes(typedForm)) {
      return true;
    }
    while (index !== -1) {
      const startIndex = paddedText.lastIndexOf(' ', index) + 1;
      const endIndex = paddedText.indexOf(' ', index);
      if (matchesWord(paddedText.slice(startIndex, endIndex))) {
        return true;
      }
      index = paddedText.indexOf(commonLetters, endIndex);
    }
    return false;
  };
}
