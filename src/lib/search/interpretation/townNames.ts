import { compact, uniq } from 'es-toolkit/array';

import { getStateName } from '@/lib/geo/states';
import { findTownsAndStates } from '@/lib/geo/townSearch';
import type { Town } from '@/lib/geo/types';

import { listConceptWords, type Terms } from './queryTerms';
import type { Word } from '../normalizeQuery';
import type { Candidate } from '../spelling/candidates';
import { listUnprefixedForms } from '../text/grammar';

export const VILLAGE_POPULATION = 5_000;

export interface TownName {
  /** The towns and states that `words` name, the largest first. */
  towns: Town[];
  /** The towns that `words` may misspell. A state can still select one: "Pittsburg PA". */
  similarTowns: Town[];
  words: Word[];
  hasStateSuffix?: boolean;
}

export function hasPopulation(towns: Town[], minPopulation: number): boolean {
  return towns.some(({ population }) => population >= minPopulation);
}

/** Returns true if a cue such as "in" or "near" precedes `words`. */
export function hasCue([firstWord]: Word[], terms: Terms): boolean {
  const cueWords = listConceptWords(terms, 'location_cue');
  return cueWords.some(({ index }) => index + 1 === firstWord?.index);
}

/** Returns the ways to read a word of a name: as typed, as a state code, corrected or, if `isFirst`, without an attached preposition. */
function listSpellings(word: Word, terms: Terms, isFirst: boolean): string[] {
  const { index, text, isPrefix } = word;
  const role = terms.readings[0]?.tokens[index]?.role;
  const stateName = getStateName(text.toUpperCase());
  // "Food pa" is on the way to "food pantry".
  if (stateName !== null && !role && (hasCue([word], terms) || !isPrefix)) {
    return [text, stateName];
  }
  const isTownTypo = ({ role, kind }: Candidate): boolean =>
    role === 'name' &&
    kind !== 'completion' &&
    (kind !== 'possibleTypo' || (hasCue([word], terms) && text.length > 4));
  const spellings = terms.readings.flatMap(({ grammar, tokens }) => [
    ...(isFirst ? listUnprefixedForms(grammar, text) : [text]),
    tokens[index]?.candidates.find(isTownTypo)?.text,
  ]);
  return uniq(compact(spellings));
}

/** Returns the names of up to four words that begin at `index`, the longest first. */
export function listTownNames(terms: Terms, index: number): TownName[] {
  const townNames: TownName[] = [];
  let texts = [''];
  for (const word of terms.words.slice(index, index + 4)) {
    const spellings = listSpellings(word, terms, word.index === index);
    texts = texts.flatMap((text) => spellings.map((next) => `${text} ${next}`));
    const [typed = [], ...others] = texts.map(findTownsAndStates);
    // "WA" is not the Washington in DC.
    const code = word.text.toUpperCase();
    const similarTowns = others
      .flat()
      .filter(({ state }) => state === code || getStateName(code) === null);
    // "Huston" is a village, and more often a typo for Houston.
    const isVillage = !hasPopulation(typed, VILLAGE_POPULATION);
    const towns = typed.concat(isVillage ? similarTowns : []);
    towns.sort((first, second) => second.population - first.population);
    const words = terms.words.slice(index, word.index + 1);
    townNames.unshift({ towns, similarTowns, words });
  }
  return townNames.filter(({ towns }) => towns.length > 0);
}

/** Returns `name` narrowed by the state name or code after it, if that state has such a town. */
export function addState(name: TownName, terms: Terms): TownName {
  const index = (name.words.at(-1)?.index ?? 0) + 1;
  const [lastWord, word] = terms.words.slice(index - 1);
  const code = word?.text.toUpperCase() ?? '';
  // "In", "me" and "la" are also words.
  const isCode =
    getStateName(code) !== null &&
    (terms.readings[0]?.tokens[index]?.role !== 'stop' ||
      lastWord?.spelling.endsWith(',') ||
      (word === terms.words.at(-1) && lastWord?.role !== 'content'));
  const [stateName] = isCode ? [] : listTownNames(terms, index);
  const state = isCode
    ? code
    : stateName?.towns.find(({ kind }) => kind === 'state')?.state;

  const towns = [name.towns, name.similarTowns]
    .map((options) => options.filter((town) => town.state === state))
    .find((options) => options.length > 0);
  const words = name.words.concat(stateName?.words ?? word ?? []);
  return towns ? { ...name, towns, words, hasStateSuffix: true } : name;
}
