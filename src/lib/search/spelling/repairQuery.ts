import { listCompletions, listCorrections } from './spellingCandidates';
import { MINOR_TYPO_COST } from './typoCost';
import { isInArea } from '../indexing/searchEntry';
import { getNameText } from '../indexing/searchText';
import {
  hasDanger,
  hasNeed,
  type ParsedQuery,
  parseQuery,
} from '../parsing/parseQuery';
import { type QueryWord, splitQueryWords } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';
import { removeArticle } from '../text/stemming';

/** Bounds the work that a long sentence causes on each keystroke. */
const MAX_CORRECTED_WORD_COUNT = 4;
const MIN_WORD_LENGTH = 3;

/** A word this long is rarely one error away from an unrelated word. */
const DISTINCTIVE_WORD_LENGTH = 6;

interface RepairedQuery {
  query: ParsedQuery;
  /** True if a typo was corrected. Completing the last word is not a correction. */
  isCorrected: boolean;
}

/** A query with one word replaced, and the part that the new word plays in it. */
interface Replacement {
  query: ParsedQuery;
  role: 'phrase' | 'keyword' | 'location' | 'filler' | 'none';
}

function replaceWord(
  index: SearchIndex,
  { words }: ParsedQuery,
  oldWord: QueryWord,
  spelling: string,
): Replacement {
  const newWords = splitQueryWords(index.lexicon, `${spelling} `);
  const query = parseQuery(
    index,
    words.flatMap((word) => (word === oldWord ? newWords : [word])),
  );
  const isNewWord = (word: QueryWord): boolean => newWords.includes(word);

  const match = query.keywordMatches.find(({ words }) => words.some(isNewWord));
  if (match !== undefined) {
    const isPhrase = match.words.some(
      (word) => !isNewWord(word) && !word.isFiller,
    );
    return { query, role: isPhrase ? 'phrase' : 'keyword' };
  }
  if (query.location?.words.some(isNewWord)) {
    return { query, role: 'location' };
  }
  return { query, role: query.otherWords.some(isNewWord) ? 'none' : 'filler' };
}

function isNearbyName({ blocks }: SearchIndex, word: QueryWord): boolean {
  const text = ` ${word.text} `;
  return blocks.some(
    ({ entries, foldedText }) =>
      foldedText.includes(text) &&
      entries.some(
        (entry) =>
          isInArea(entry) && getNameText(entry.foldedText).includes(text),
      ),
  );
}

/** Returns the acceptable completions of an unfinished `word`, the likeliest first. */
function completeWord(
  index: SearchIndex,
  query: ParsedQuery,
  word: QueryWord,
): Replacement[] {
  if (!word.isPrefix || word.text.length < 2 || isNearbyName(index, word)) {
    return [];
  }

  const canAddTopic = !hasNeed(query) && word.text.length >= MIN_WORD_LENGTH;
  const canAddDanger = word.text.length > MIN_WORD_LENGTH;
  return listCompletions(index.lexicon, word.text)
    .map(({ spelling }) => replaceWord(index, query, word, spelling))
    .filter(
      ({ role }) => role === 'phrase' || (role === 'keyword' && canAddTopic),
    )
    .filter((replacement) => canAddDanger || !hasDanger(replacement.query));
}

/**
 * Returns the acceptable corrections of `word`, the likeliest first. The
 * vocabulary is not a dictionary, and an unknown word is often spelled right:
 * a correction needs the support of its neighbors, or must be very likely.
 */
function correctWord(
  index: SearchIndex,
  query: ParsedQuery,
  word: QueryWord,
): Replacement[] {
  if (
    word.text.length < MIN_WORD_LENGTH ||
    index.lexicon.wordsByText.has(word.text)
  ) {
    return [];
  }

  const isOnlyTerm = query.otherWords.length === 1 && query.topics.length === 0;
  const isOnlyUnknownTerm =
    query.otherWords.length === 1 &&
    !query.words.some(({ isFiller }) => isFiller);
  const isDistinctive =
    removeArticle(word.text).length >=
    DISTINCTIVE_WORD_LENGTH - (isOnlyTerm ? 1 : 0);
  return listCorrections(index, word).flatMap(
    ({ spelling, cost, isCommon }) => {
      const replacement = replaceWord(index, query, word, spelling);
      const isLikely = cost <= (isDistinctive ? 1 : MINOR_TYPO_COST);
      const isPlausible =
        isLikely || isOnlyTerm || isOnlyUnknownTerm || (isCommon && cost < 1);
      const isAcceptedByRole = {
        phrase: true,
        keyword:
          !hasNeed(query) &&
          (hasDanger(replacement.query) ? isLikely : isPlausible),
        location: hasNeed(query) ? isLikely : isPlausible,
        filler: cost <= MINOR_TYPO_COST,
        none: false,
      };
      return isAcceptedByRole[replacement.role] ? [replacement] : [];
    },
  );
}

/** Completes an unfinished last word and corrects the words that match nothing. */
export function repairQuery(
  index: SearchIndex,
  typedQuery: ParsedQuery,
): RepairedQuery {
  let query = typedQuery;
  let isCorrected = false;

  for (const word of typedQuery.otherWords.slice(-MAX_CORRECTED_WORD_COUNT)) {
    if (!query.otherWords.includes(word) || /\d/.test(word.text)) {
      continue;
    }

    const corrections = correctWord(index, query, word);
    const replacements = [...completeWord(index, query, word), ...corrections];
    const replacement =
      replacements.find(({ role }) => role === 'phrase') ?? replacements[0];
    if (replacement !== undefined) {
      query = replacement.query;
      isCorrected ||= corrections.includes(replacement);
    }
  }
  return { query, isCorrected };
}
