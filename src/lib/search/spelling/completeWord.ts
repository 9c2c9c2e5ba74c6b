import { type Replacement, replaceWord } from './replaceWord';
import { COMMON_WORD_USE_COUNT, listCompletions } from './spellingCandidates';
import { isInArea } from '../indexing/searchEntry';
import { getNameText } from '../indexing/searchText';
import {
  hasDanger,
  hasNeed,
  listDangerWords,
  type ParsedQuery,
} from '../parsing/parseQuery';
import type { QueryWord } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';

// The shortest prefix that may refine a need, name a need, or mean danger.
const MIN_PHRASE_PREFIX_LENGTH = 2;
const MIN_TOPIC_PREFIX_LENGTH = 3;
const MIN_DANGER_PREFIX_LENGTH = 4;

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
export function completeWord(
  index: SearchIndex,
  query: ParsedQuery,
  word: QueryWord,
): Replacement[] {
  const prefixLength = word.text.replace(/^ال/, '').length;
  const minLength = hasNeed(query)
    ? MIN_PHRASE_PREFIX_LENGTH
    : MIN_TOPIC_PREFIX_LENGTH;
  if (!word.isPrefix || prefixLength < minLength || isNearbyName(index, word)) {
    return [];
  }

  const completions = listCompletions(index.lexicon, word.text).map(
    ({ spelling }) => replaceWord(index, query, word, spelling),
  );
  const canAddDanger = prefixLength >= MIN_DANGER_PREFIX_LENGTH;

  return completions.filter((completion, rank) => {
    const isPhrase = completion.role === 'phrase';
    if (!completion.addsDanger) {
      return isPhrase || (completion.role === 'keyword' && !hasNeed(query));
    }
    // "Traff" may become "traffic", so alone it does not mean "trafficking".
    const isLikely = isPhrase
      ? rank === 0
      : completions.every(({ addsDanger }) => addsDanger);
    return canAddDanger && isLikely && hasNeed(completion.query);
  });
}

/**
 * Returns `query` with its last word completed, if that word alone means danger
 * but more likely begins a harmless one: "اطفا" is on the way to "اطفال". Otherwise null.
 */
export function completeHarmlessWord(
  index: SearchIndex,
  query: ParsedQuery,
): ParsedQuery | null {
  const word = query.words.find(({ isPrefix }) => isPrefix);
  const dangerWords = listDangerWords(query);
  if (
    word === undefined ||
    !hasDanger(query) ||
    dangerWords.some((dangerWord) => dangerWord !== word)
  ) {
    return null;
  }

  const completion = listCompletions(index.lexicon, word.text).find(
    ({ text }) => text !== word.text,
  );
  // "Er" begins too many words to mean the emergency room.
  const minUseCount =
    word.text.length < MIN_TOPIC_PREFIX_LENGTH ? 0 : COMMON_WORD_USE_COUNT;
  if (completion === undefined || completion.topicIds.length < minUseCount) {
    return null;
  }
  const replacement = replaceWord(index, query, word, completion.spelling);
  return replacement.role === 'none' || hasDanger(replacement.query)
    ? null
    : replacement.query;
}

/** Returns `query` with "permiso de trabaj" completed, although the stem "trabaj" is a keyword by itself. Otherwise null. */
export function completeStem(
  index: SearchIndex,
  query: ParsedQuery,
): ParsedQuery | null {
  const word = query.words.find(({ isPrefix }) => isPrefix);
  if (
    word === undefined ||
    query.otherWords.includes(word) ||
    index.lexicon.wordsByText.has(word.text)
  ) {
    return null;
  }
  return (
    completeWord(index, query, word).find(({ role }) => role === 'phrase')
      ?.query ?? null
  );
}
