import { compact, uniq } from 'es-toolkit/array';

import { getStateName } from '@/lib/geo/states';
import { findTowns } from '@/lib/geo/townSearch';
import type { Town } from '@/lib/geo/types';

import { endsTerm, type Terms } from './queryTerms';
import type { Candidate } from '../spelling/candidates';
import type { Word } from '../spelling/correctSpelling';
import { listUnprefixedForms } from '../text/grammar';

export const VILLAGE_POPULATION = 5_000;

export interface TownName {
  /** The towns and states that `words` name, the largest first. */
  towns: Town[];
  /** The towns that `words` may misspell. A state can still select one: "Pittsburg PA". */
  similarTowns: Town[];
  words: Word[];
}

export function hasPopulation(towns: Town[], minPopulation: number): boolean {
  return towns.some(({ population }) => population >= minPopulation);
}

/** Returns the ways to read a word of a name: as typed, as a state code, corrected or, if `isFirst`, without an attached preposition. */
function listSpellings(
  query: Terms,
  index: number,
  isFirst: boolean,
): string[] {
  const { text = '', isPrefix } = query.words[index] ?? {};
  const role = query.readings[0]?.tokens[index]?.role;
  const hasCue = endsTerm(query, 'location_cue', index - 1);
  const stateName = getStateName(text.toUpperCase());
  // "Food pa" is on the way to "food pantry".
  if (stateName !== null && role === null && (hasCue || !isPrefix)) {
    return [text, stateName];
  }
  const isTownTypo = ({ role, kind }: Candidate): boolean =>
    role === 'name' &&
    kind !== 'completion' &&
    (kind !== 'possibleTypo' || (hasCue && text.length > 4));
  const spellings = query.readings.flatMap(({ grammar, tokens }) => [
    ...(isFirst ? listUnprefixedForms(grammar, text) : [text]),
    tokens[index]?.candidates.find(isTownTypo)?.text,
  ]);
  return uniq(compact(spellings));
}

/** Returns the names of up to four words that begin at `index`, the longest first. */
export function listTownNames(query: Terms, index: number): TownName[] {
  const townNames: TownName[] = [];
  let texts = [''];
  for (const offset of [0, 1, 2, 3]) {
    const spellings = listSpellings(query, index + offset, offset === 0);
    texts = texts.flatMap((text) => spellings.map((word) => `${text} ${word}`));
    const [typed = [], ...others] = texts.map(findTowns);
    const similarTowns = others.flat();
    // "Huston" is a village, and more often a typo for Houston.
    const isVillage = !hasPopulation(typed, VILLAGE_POPULATION);
    const towns = typed.concat(isVillage ? similarTowns : []);
    towns.sort((first, second) => second.population - first.population);
    const words = query.words.slice(index, index + offset + 1);
    townNames.unshift({ towns, similarTowns, words });
  }
  return townNames.filter(({ towns }) => towns.length > 0);
}

/** Returns `name` narrowed by the state name or code at `index`, or null if no such state has that town. */
export function addState(
  name: TownName,
  query: Terms,
  index: number,
): TownName | null {
  const [lastWord, word] = query.words.slice(index - 1);
  const code = word?.text.toUpperCase() ?? '';
  // "In", "me" and "la" are also words.
  const isCode =
    getStateName(code) !== null &&
    (query.readings[0]?.tokens[index]?.role !== 'stop' ||
      lastWord?.spelling.endsWith(',') ||
      (word === query.words.at(-1) && lastWord?.role !== 'content'));
  const [stateName] = isCode ? [] : listTownNames(query, index);
  const state = isCode
    ? code
    : stateName?.towns.find(({ kind }) => kind === 'state')?.state;

  const towns = [name.towns, name.similarTowns]
    .map((options) => options.filter((town) => town.state === state))
    .find((options) => options.length > 0);
  const words = name.words.concat(stateName?.words ?? word ?? []);
  return towns ? { towns, similarTowns: [], words } : null;
}
