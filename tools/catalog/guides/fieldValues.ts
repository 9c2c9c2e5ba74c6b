import {
  CATEGORY_IDS,
  type CategoryId,
  DEFAULT_CATEGORIES,
} from '@/lib/catalog/categories';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@/lib/guides/guideLimits';

import { findIconPath } from '../../images/iconPaths';
import { CellError } from '../cells/cellError';
import { hasDamagedLetters } from '../cells/damagedText';
import { inferDateOrder, parseDate } from '../cells/date';
import { parseList } from '../cells/list';
import { createLookupKey, createVocabulary } from '../text';

const CATEGORIES = createVocabulary(
  CATEGORY_IDS.map((id) => [id, [id, DEFAULT_CATEGORIES[id].label.en]]),
);

function parseProse(text: string, maxLength: number): string {
  if (hasDamagedLetters(text)) {
    throw new CellError(
      'Some letters were damaged when the file was saved. Copy the text from an earlier version, and choose the encoding "UTF-8" in "Save as".',
    );
  }
  if (text.length > maxLength) {
    throw new CellError(
      `This has ${text.length} characters, and the limit is ${maxLength}. Make it shorter.`,
    );
  }
  return text;
}

export function parseTitle(text: string): string {
  return parseProse(text, MAX_TITLE_LENGTH);
}

export function parseParagraph(text: string): string {
  return parseProse(text, MAX_TEXT_LENGTH);
}

export function parseGuideDate(text: string): string {
  return parseDate(text, inferDateOrder([text]));
}

/** Returns a parser that accepts one of `choices`, whatever its case and spacing. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
): (text: string) => Choice {
  return (text) => {
    const choice = choices.find(
      (candidate) => createLookupKey(candidate) === createLookupKey(text),
    );
    if (choice === undefined) {
      throw new CellError(
        `"${text}" is not a choice here. Write one of: ${choices.join(', ').replaceAll('_', ' ')}.`,
      );
    }
    return choice;
  };
}

/** Returns a parser that accepts an integer from 1 to `maxValue`. */
export function createOrdinalParser(
  maxValue: number,
): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (!Number.isInteger(value) || value < 1 || value > maxValue) {
      throw new CellError(`"${text}" is not a number from 1 to ${maxValue}.`);
    }
    return value;
  };
}

export function parseIcon(text: string): string {
  const iconName = text
    .toLowerCase()
    .replace(/[ _]/g, '-')
    .replace(/^mdi-/, '');
  if (findIconPath(iconName) === undefined) {
    throw new CellError(
      `"${text}" is not an icon. Copy a name from pictogrammers.com/library/mdi, such as "phone".`,
    );
  }
  return iconName;
}

export function parseCategoryIds(text: string): CategoryId[] {
  return parseList(
    text,
    CATEGORIES.findValue,
    (itemText) =>
      `"${itemText}" is not a category. Did you mean "${CATEGORIES.findClosestValue(itemText)}"?`,
  );
}
