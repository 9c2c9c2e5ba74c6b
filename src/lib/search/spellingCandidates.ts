import type { Lexicon, LexiconWord } from './lexicon';
import type { SearchIndex } from './searchIndex';
import { isArabicWord, listBaseForms, removeArticle } from './text/stemming';
import { createTypoCostFunction, MINOR_TYPO_COST } from './text/typoCost';

const MAX_CANDIDATE_COUNT = 12;

/** A word, or a city of several words, that the user may have meant. */
export interface SpellingCandidate {
  spelling: string;
  /** The estimated number of typing errors. */
  cost: number;
}

/** Returns the vocabulary words that begin with `prefix`, the most used first. */
export function listCompletions(
  lexicon: Lexicon,
  prefix: string,
): LexiconWord[] {
  const nounPrefix = removeArticle(prefix);
  return Array.from(lexicon.wordsByText.values())
    .filter(
      ({ text }) => text.startsWith(prefix) || text.startsWith(nounPrefix),
    )
    .sort(
      (first, second) =>
        second.keywordCount - first.keywordCount ||
        first.text.length - second.text.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Short words have many neighbors, so they tolerate fewer errors. */
function getMaxCost(word: string): number {
  if (word.length < 4) {
    return MINOR_TYPO_COST;
  }
  if (word.length < 6) {
    return 1;
  }
  return word.length < 8 ? 1 + MINOR_TYPO_COST : 2;
}

function capitalizeWords(text: string): string {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** Returns the vocabulary words and the locations that `typedWord` may misspell, the likeliest first. */
export function listCorrections(
  { lexicon, gazetteer }: SearchIndex,
  typedWord: string,
): SpellingCandidate[] {
  const candidates: (SpellingCandidate & { rank: number })[] = [];
  const isArabic = isArabicWord(typedWord);
  const forms = isArabic
    ? new Set([
        removeArticle(typedWord),
        ...listBaseForms(typedWord).slice(0, 1),
      ])
    : [typedWord];

  for (const form of forms) {
    const getCost = createTypoCostFunction(form);
    const maxCost = getMaxCost(removeArticle(form));
    const addCandidate = (
      text: string,
      spelling: string,
      useCount: number,
    ): void => {
      const cost = getCost(text);
      if (cost <= maxCost) {
        // People rarely mistype the first letter.
        const penalty = text[0] === form[0] ? 0 : 0.25;
        candidates.push({
          spelling,
          cost,
          rank: cost + penalty + 0.2 / (1 + useCount),
        });
      }
    };

    for (const {
      text,
      spelling,
      keywordCount,
    } of lexicon.wordsByText.values()) {
      if (isArabicWord(text) === isArabic) {
        addCandidate(text, spelling, keywordCount);
      }
    }
    for (const names of [
      gazetteer.resourceCountByCity,
      gazetteer.stateCodeByName,
      gazetteer.nameByAlias,
    ]) {
      for (const name of names.keys()) {
        if (name[0] === form[0]) {
          const resourceCount = gazetteer.resourceCountByCity.get(name) ?? 0;
          addCandidate(name, capitalizeWords(name), resourceCount / 100);
        }
      }
    }
  }

  return candidates
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_CANDIDATE_COUNT);
}
