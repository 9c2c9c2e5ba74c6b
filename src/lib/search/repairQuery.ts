import { type ParsedQuery, parseQuery } from './parseQuery';
import { isSentence, type QueryWord, splitQueryWords } from './queryWords';
import { isInArea, type SearchIndex } from './searchIndex';
import { listCompletions, listCorrections } from './spellingCandidates';
import { MINOR_TYPO_COST } from './text/typoCost';
import { filterByWords } from './textMatches';

/** Bounds the work that a long sentence causes on each keystroke. */
const MAX_CORRECTED_WORD_COUNT = 4;
const MIN_WORD_LENGTH = 3;

/** A word this long is rarely one error away from an unrelated word. */
const DISTINCTIVE_WORD_LENGTH = 6;

export interface RepairedQuery {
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

function hasNeed({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => !topic.isContext);
}

export function hasDanger({ topics }: ParsedQuery): boolean {
  return topics.some((topic) => topic.isDanger);
}

function completeWord(
  index: SearchIndex,
  query: ParsedQuery,
  word: QueryWord,
): ParsedQuery | undefined {
  const replacements = listCompletions(index.lexicon, word.text)
    .map(({ spelling }) => replaceWord(index, query, word, spelling))
    .filter(
      (replacement) =>
        !hasDanger(replacement.query) || word.text.length > MIN_WORD_LENGTH,
    );
  const canAddTopic = !hasNeed(query) && word.text.length >= MIN_WORD_LENGTH;

  return (
    replacements.find(({ role }) => role === 'phrase') ??
    replacements.find(({ role }) => role === 'keyword' && canAddTopic)
  )?.query;
}

/**
 * The vocabulary is not a dictionary: an unknown word is often spelled right.
 * So a correction needs support from its neighbors or must be very likely.
 */
function correctWord(
  index: SearchIndex,
  query: ParsedQuery,
  word: QueryWord,
): ParsedQuery | undefined {
  const isOnlyTerm = query.topics.length === 0 && query.otherWords.length === 1;
  const replacements = listCorrections(index, word.text).flatMap(
    ({ spelling, cost }) => {
      const replacement = replaceWord(index, query, word, spelling);
      const isLikely =
        cost <= MINOR_TYPO_COST ||
        (cost <= 1 && word.text.length >= DISTINCTIVE_WORD_LENGTH);
      const isPlausible = isLikely || isOnlyTerm || !isSentence(query.words);
      const isAcceptedByRole = {
        phrase: true,
        keyword:
          !hasNeed(query) &&
          (hasDanger(replacement.query) ? isLikely : isPlausible),
        location: isPlausible,
        filler: cost <= MINOR_TYPO_COST,
        none: false,
      };
      return isAcceptedByRole[replacement.role] ? [replacement] : [];
    },
  );
  return (replacements.find(({ role }) => role === 'phrase') ?? replacements[0])
    ?.query;
}

/** Completes an unfinished last word and corrects the words that match nothing. */
export function repairQuery(
  index: SearchIndex,
  typedQuery: ParsedQuery,
): RepairedQuery {
  let query = typedQuery;
  let isCorrected = false;

  for (const word of typedQuery.otherWords.slice(-MAX_CORRECTED_WORD_COUNT)) {
    if (
      !query.otherWords.includes(word) ||
      word.text.length < 2 ||
      /\d/.test(word.text)
    ) {
      continue;
    }

    const textMatches = filterByWords(index.entries, [word], 'fullText');
    const isNearbyName =
      filterByWords(
        textMatches.filter(isInArea),
        [{ ...word, isPrefix: false }],
        'nameText',
      ).length > 0;
    const completedQuery =
      word.isPrefix && !isNearbyName
        ? completeWord(index, query, word)
        : undefined;
    const canCorrect =
      completedQuery === undefined &&
      textMatches.length === 0 &&
      word.text.length >= MIN_WORD_LENGTH &&
      !index.lexicon.wordsByText.has(word.text);
    const correctedQuery = canCorrect
      ? correctWord(index, query, word)
      : undefined;

    query = completedQuery ?? correctedQuery ?? query;
    isCorrected ||= correctedQuery !== undefined;
  }
  return { query, isCorrected };
}
