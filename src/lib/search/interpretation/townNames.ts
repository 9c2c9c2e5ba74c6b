import { sortBy, uniq, windowed } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { findTownsByKey } from '@/lib/geo/townTable';
import { createTownKey } from '@/lib/geo/townTableFormat';
import type { Town } from '@/lib/geo/types';

import { isExact, type Match } from './matchPhrases';
import { findConcept, type Terms } from './queryTerms';
import type { Word } from '../normalizeQuery';
import { isStopWord } from '../vocabulary/lexicon';

export interface TownName {
  /** The towns and states that `words` name, then those that they misspell. */
  towns: Town[];
  words: Word[];
  /** True if the query's language reads `words` as stop words: "in", "me", "la". */
  isStopPhrase: boolean;
  hasState?: boolean;
}

/** Returns true if a cue such as "in" or "near" precedes `words`. */
export function hasCue([firstWord]: Word[], terms: Terms): boolean {
  const cueWords = findConcept(terms, 'location_cue');
  return cueWords.some(({ index }) => index + 1 === firstWord?.index);
}

/** Large towns are in the vocabulary, which finds them with a typo or an attached preposition. */
function isLargeTown(match: Match, terms: Terms): boolean {
  const hasLikelyTypo = match.repairs.some(({ word, kind }) =>
    kind === 'possibleTypo'
      ? hasCue(match.words, terms) && word.text.length > 4
      : kind !== 'completion',
  );
  return match.kind === 'town' && (isExact(match) || hasLikelyTypo);
}

/** Returns `name` joined with the state that follows it, if that state has such a town. */
function addState(name: TownName, names: TownName[], terms: Terms): TownName {
  const [lastWord, word] = terms.words.slice(name.words.at(-1)?.index);
  const suffix = names.find(({ words }) => words[0] === word);
  const state = suffix?.towns.find(({ kind }) => kind === 'state')?.state;
  const towns = name.towns.filter((town) => town.state === state);
  const isAddress =
    lastWord?.spelling.endsWith(',') ||
    (word === terms.words.at(-1) && lastWord?.role !== 'content');
  return suffix && towns.length > 0 && (!suffix.isStopPhrase || isAddress)
    ? { ...name, towns, words: name.words.concat(suffix.words), hasState: true }
    : name;
}

/** Returns every run of up to four words that names a town or a state, by its end and then by its length. */
export function listTownNames(terms: Terms): TownName[] {
  const largeTowns = terms.concepts.filter((term) => isLargeTown(term, terms));
  const names = [4, 3, 2, 1]
    .flatMap((size) => windowed(terms.readings[0]?.tokens ?? [], size))
    .map((tokens): TownName => {
      const words = tokens.map(({ word }) => word);
      const typedKey = createTownKey(words.map(({ text }) => text).join(' '));
      const matches = largeTowns.filter((match) => isEqual(match.words, words));
      const keys = uniq([typedKey, ...matches.map(({ id }) => id)]);
      const towns = keys.flatMap(findTownsByKey);
      return { towns, words, isStopPhrase: tokens.every(isStopWord) };
    })
    .filter(({ towns }) => towns.length > 0);
  return sortBy(
    names.map((name) => addState(name, names, terms)),
    [({ words }) => words.at(-1)?.index, ({ words }) => words.length],
  );
}
