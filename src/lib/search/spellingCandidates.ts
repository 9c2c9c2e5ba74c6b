import type { Lexicon, LexiconWord } from './lexicon';
import type { SearchIndex } from './searchIndex';
import { removeArticle } from './text/stemming';
import { createTypoCostFunction, MINOR_TYPO_COST } from './text/typoCost';

const MAX_CANDIDATE_COUNT = 12;
const COMMON_WORD_USE_COUNT = 10;
const LOCATION_PENALTY = 0.3;

/** A word, or a city of several words, that the user may have meant. */
export interface SpellingCandidate {
  spelling: string;
  /** The estimated number of typing errors. */
  cost: number;
}

interface RankedCandidate extends SpellingCandidate {
  rank: number;
}

/** Returns the vocabulary words that begin with `prefix`, the most used first. */
export function listCompletions(
  lexicon: Lexicon,
  prefix: string,
): LexiconWord[] {
  const nounPrefix = removeArticle(prefix);
  return lexicon.words
    .filter(
      ({ text }) =>
        text.startsWith(prefix) ||
        (nounPrefix !== prefix && text.startsWith(nounPrefix)),
    )
    .sort(
      (first, second) =>
        second.keywordCount - first.keywordCount ||
        first.text.length - second.text.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Short words have many neighbors, so they tolerate fewer errors. */
function getMaxCost(wordLength: number, useCount: number): number {
  if (wordLength < 4 && useCount < COMMON_WORD_USE_COUNT) {
    return MINOR_TYPO_COST;
  }
  if (wordLength < 6) {
    return 1;
  }
  return wordLength < 8 ? 1 + MINOR_TYPO_COST : 2;
}

/** Lower is likelier. Use breaks ties, and people rarely mistype the first letter. */
function getRank(
  cost: number,
  useCount: number,
  hasSameInitial: boolean,
): number {
  return cost + 0.4 / (1 + useCount) + (hasSameInitial ? 0 : 0.3);
}

function capitalizeWords(text: string): string {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function listRankedCandidates(
  { lexicon, gazetteer }: SearchIndex,
  typedWord: string,
): RankedCandidate[] {
  const candidates: RankedCandidate[] = [];
  const getCost = createTypoCostFunction(typedWord);
  const wordLength = removeArticle(typedWord).length;
  const initial = typedWord.charAt(0);

  for (const { text, spelling, keywordCount } of lexicon.words) {
    const cost = getCost(text);
    if (cost <= getMaxCost(wordLength, keywordCount)) {
      const rank = getRank(cost, keywordCount, text.startsWith(initial));
      candidates.push({ spelling, cost, rank });
    }
  }
  for (const name of gazetteer.names.filter((text) =>
    text.startsWith(initial),
  )) {
    const cost = getCost(name);
    if (cost <= getMaxCost(wordLength, 0)) {
      // A need is a likelier query than a city, and a city than a small town.
      const useCount = (gazetteer.resourceCountByCity.get(name) ?? 0) / 100;
      const rank = getRank(cost, useCount, true) + LOCATION_PENALTY;
      candidates.push({ spelling: capitalizeWords(name), cost, rank });
    }
  }
  return candidates;
}

/** Returns the vocabulary words and the locations that `typedWord` may misspell, the likeliest first. */
export function listCorrections(
  index: SearchIndex,
  typedWord: string,
): SpellingCandidate[] {
  return Array.from(new Set([typedWord, removeArticle(typedWord)]))
    .flatMap((form) => listRankedCandidates(index, form))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_CANDIDATE_COUNT);
}
