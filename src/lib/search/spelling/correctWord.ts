import { hasNeed, type ParsedQuery } from '../parsing/parseQuery';
import type { QueryWord } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';
import { type Replacement, replaceWord } from './replaceWord';
import { listCompletions, listCorrections } from './spellingCandidates';
import { MINOR_TYPO_COST } from './typoCost';
import { removeArticle } from '../text/stemming';

const MIN_WORD_LENGTH = 3;

/** A word this long is rarely one error away from an unrelated word. */
const DISTINCTIVE_WORD_LENGTH = 6;

/**
 * Returns the acceptable corrections of `word`, the likeliest first. The
 * vocabulary is not a dictionary, and an unknown word is often spelled right:
 * a correction needs the support of its neighbors, or must be very likely.
 */
export function correctWord(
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

  const wordLength = removeArticle(word.text).length;
  const isOnlyUnknownWord = query.otherWords.length === 1;
  const isOnlyTerm = isOnlyUnknownWord && query.topics.length === 0;
  const isInTermList =
    isOnlyUnknownWord && !query.words.some(({ isFiller }) => isFiller);
  const isUnfinished =
    word.isPrefix && listCompletions(index.lexicon, word.text).length > 0;

  return listCorrections(index, word).flatMap(
    ({ spelling, cost, isCommon }) => {
      const replacement = replaceWord(index, query, word, spelling);
      const { role, addsDanger } = replacement;
      const hasSupport = isOnlyTerm || role === 'phrase';
      const isLikely =
        cost <= MINOR_TYPO_COST ||
        (cost <= 1 && wordLength >= DISTINCTIVE_WORD_LENGTH) ||
        (cost < 1 && wordLength === DISTINCTIVE_WORD_LENGTH - 1 && hasSupport);
      const isPlausible =
        isLikely || isOnlyTerm || isInTermList || (isCommon && cost < 1);

      // Among several unknown words, one is often a letter away from a word of danger by chance.
      const isCoincidence =
        !isOnlyUnknownWord &&
        role !== 'phrase' &&
        (cost >= 1 || wordLength < DISTINCTIVE_WORD_LENGTH);
      if (addsDanger && (!isLikely || isCoincidence || isUnfinished)) {
        return [];
      }
      const isAcceptedByRole = {
        phrase: true,
        keyword: !hasNeed(query) && isPlausible,
        location: hasNeed(query) ? isLikely : isPlausible,
        filler: cost <= MINOR_TYPO_COST && !isUnfinished,
        none: false,
      };
      return isAcceptedByRole[role] ? [replacement] : [];
    },
  );
}
