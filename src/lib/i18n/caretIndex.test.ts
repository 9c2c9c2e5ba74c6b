import { getCaretIndex } from './caretIndex';

/** Reads ">" as a left-to-right mark, and drops the "|" that shows the caret. */
function parseText(text) {
  return text.replaceAll('>', '\u200e').replace('|', '');
}

it.each([
  ['a digit typed at the end', 'a 77-', 'a 77-2', 'a >77-2|'],
  ['a digit typed in the middle', 'a 77- b', 'a 77-2 b', 'a >77-2| b'],
  ['a deletion that leaves one group', 'a >77-2 b', 'a >77- b', 'a 77-| b'],
  ['the deletion of a mark', 'a >77-2', 'a 77-2', 'a |>77-2'],
  ['a paste after an emoji', '🍎 b', '🍎1-2 b', '🍎>1-2| b'],
])('follows %s', (_description, previousText, editedText, expectedText) => {
  const texts = [previousText, editedText, expectedText].map(parseText);

  expect(getCaretIndex(...texts)).toBe(expectedText.indexOf('|'));
});
