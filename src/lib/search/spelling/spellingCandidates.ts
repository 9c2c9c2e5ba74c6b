import { distance } from 'fastest-levenshtein';

import type { QueryWord } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';
import { createTypoCostFunction, MINOR_TYPO_COST } from './typoCost';
import { getTextFrequency } from '../matching/textMatches';
import { listBaseForms, removeArticle } from '../text/stemming';
import type { Lexicon } from '../vocabulary/lexicon';
import type { LexiconWord } from '../vocabulary/phraseTable';

const MAX_CANDIDATE_COUNT = 12;
const MIN_BASE_FORM_LENGTH = 4;
export const COMMON_WORD_USE_COUNT = 10;

/** A city with this many resources is as likely a query as a word of one keyword. */
const RESOURCES_PER_USE = 20;

// These order the candidates of similar cost. People rarely mistype the first letter.
const EDIT_PENALTY = 0.15;
const RARITY_PENALTY = 0.6;
const INITIAL_PENALTY = 0.3;
const AFFIX_PENALTY = 0.3;

/** A word, or a city of several words, that the user may have meant. */
export interface SpellingCandidate {
  spelling: string;
  /** The estimated number of typing errors. */
  cost: number;
  /** True if many keywords have the word. */
  isCommon: boolean;
}

interface RankedCandidate extends SpellingCandidate {
  /** Lower is likelier. */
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
        second.topicIds.length - first.topicIds.length ||
        first.text.length - second.text.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Short words have many neighbors, so they tolerate fewer errors. */
function getMaxCost(wordLength: number, isCommon: boolean): number {
  if (wordLength < 4 && !isCommon) {
    return MINOR_TYPO_COST;
  }
  if (wordLength < 6) {
    return 1;
  }
  return wordLength < 8 ? 1 + MINOR_TYPO_COST : 2;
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

  function addCandidate(
    text: string,
    spelling: string,
    cost: number,
    useCount: number,
  ): void {
    const isCommon = useCount >= COMMON_WORD_USE_COUNT;
    if (cost <= getMaxCost(wordLength, isCommon)) {
      const rank =
        cost +
        EDIT_PENALTY * distance(text, typedWord) +
        RARITY_PENALTY / (1 + useCount) +
        (text.startsWith(initial) ? 0 : INITIAL_PENALTY);
      candidates.push({ spelling, cost, isCommon, rank });
    }
  }

  for (const word of lexicon.words) {
    const cost = getCost(word.text);
    if (cost !== null) {
      addCandidate(word.text, word.spelling, cost, word.topicIds.length);
    }
  }
  for (const name of gazetteer.names) {
    const cost = name.startsWith(initial) ? getCost(name) : null;
    if (cost !== null) {
      const resourceCount = gazetteer.resourceCountByCity.get(name) ?? 0;
      addCandidate(
        name,
        capitalizeWords(name),
        cost,
        resourceCount / RESOURCES_PER_USE,
      );
    }
  }
  return candidates;
}

/** Returns the candidates for `text` without its affixes, as the vocabulary lists base forms: "bacunas" misspells "vacuna". */
function listBaseFormCandidates(
  index: SearchIndex,
  text: string,
): RankedCandidate[] {
  const baseForms = listBaseForms(text).slice(1).map(removeArticle);
  if (baseForms.some((form) => index.lexicon.wordsByText.has(form))) {
    return [];
  }

  // A base form is itself a guess, so it tolerates only a likely typo.
  return baseForms
    .filter((form) => form.length >= MIN_BASE_FORM_LENGTH)
    .flatMap((form) => listRankedCandidates(index, form))
    .filter(({ cost }) => cost < 1)
    .map((candidate) => ({
      ...candidate,
      rank: candidate.rank + AFFIX_PENALTY,
    }));
}

/** Returns the vocabulary words and the locations that `word` may misspell, the likeliest first. */
export function listCorrections(
  index: SearchIndex,
  word: QueryWord,
): SpellingCandidate[] {
  const frequency = getTextFrequency(index, word);
  if (frequency === 'frequent') {
    return [];
  }

  return (
    Array.from(new Set([word.text, removeArticle(word.text)]))
      .flatMap((form) => listRankedCandidates(index, form))
      .concat(listBaseFormCandidates(index, word.text))
      // A rare word of the catalog is a name, or the same typo in a record.
      .filter(
        ({ cost, isCommon }) =>
          frequency === 'absent' || (isCommon && cost <= MINOR_TYPO_COST),
      )
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_CANDIDATE_COUNT)
  );
}
