import { compact, isSubset, sortBy } from 'es-toolkit/array';

import type { Town } from '@/lib/geo/types';

import { isGuess, listWords, sharesWord } from './matchPhrases';
import { findConcept, isSentence, type Terms } from './queryTerms';
import { hasCue, listTownNames, type TownName } from './townNames';
import { isSearchable, type Word } from '../normalizeQuery';
import type { PlanContext, SearchLocation } from '../searchPlan';
import { isStopWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

const VILLAGE_POPULATION = 5_000;
const WELL_KNOWN_POPULATION = 25_000;
const CITY_POPULATION = 100_000;

export interface LocationMatch {
  /** The likeliest first. Empty for an unknown ZIP code. */
  locations: SearchLocation[];
  words: Word[];
  isCertain: boolean;
}

function hasPopulation(towns: Town[], minPopulation: number): boolean {
  return towns.some(({ population }) => population >= minPopulation);
}

/** Returns true if `name`, which has no state, is meant as a location. */
function isLocation(name: TownName, terms: Terms): boolean {
  const { towns, words } = name;
  const keywords = terms.keywords.filter((match) => sharesWord(match, words));
  const countries = keywords.filter(
    (match) => TOPICS[match.id].isProperNoun && !isGuess(match),
  );
  // "En LA" is a city, and "en la" and "EN LA" have an article.
  const ending = terms.words.slice(-2).map(({ spelling }) => spelling);
  const isCode =
    words[0] === terms.words.at(-1) &&
    /[^A-Z] [A-Z]{2}$/.test(ending.join(' '));
  if ((name.isStopPhrase && !isCode) || isSubset(listWords(countries), words)) {
    return false;
  }

  const isWellKnown = hasPopulation(towns, WELL_KNOWN_POPULATION);
  const isOrdinary = words.every(({ role }) => role && role !== 'name');
  if (hasCue(words, terms)) {
    // "In Mobile" and "in Red Oak" are towns. "In pain" and "en la casa" are not.
    const isCompound = words.length > 1 && !words.some(isStopWord);
    return !isOrdinary || isWellKnown || isCompound;
  }
  if (isOrdinary || !words.some((word) => word.role || isSearchable(word))) {
    return isWellKnown && words.length > 1;
  }
  const isTermList = !terms.words.some(isStopWord);
  const isPerson = isSubset(findConcept(terms, 'person_name'), words);
  // "Dent" is on the way to "dentist".
  return isWellKnown
    ? isTermList || !isPerson
    : isTermList && !isPerson && keywords.length === 0;
}

/**
 * Orders the towns of one name: the user's state first, then by size. Even in
 * Illinois "San Jose" is not the village there, and "Wyoming" is the state.
 */
function listLocations(towns: Town[], userState?: string): SearchLocation[] {
  const hasState = towns.some(({ kind }) => kind === 'state');
  const isFamous = hasPopulation(towns, CITY_POPULATION);
  const minPopulation = hasState ? CITY_POPULATION : VILLAGE_POPULATION;
  return sortBy(towns, [
    ({ population }) => isFamous && population < minPopulation,
    ({ state }) => state !== userState,
    ({ kind }) => kind === 'state',
  ]).map(({ kind, name, state, lat, lon }) => {
    return { city: kind === 'town' ? name : null, state, zip: null, lat, lon };
  });
}

/** Returns the words of the last ZIP code or ZIP+4 code. */
function findZipWords(words: Word[]): Word[] {
  const word = words.findLast(
    ({ text, spelling }) => /^\d{5}$/.test(text) && !spelling.includes('$'),
  );
  const isPlusFour = ({ index, text }: Word): boolean =>
    index - 1 === word?.index && /^\d{4}$/.test(text);
  return compact([word, words.find(isPlusFour)]);
}

/** Returns the query's last ZIP code, or else the last town or state that it names. */
export function findLocation(
  terms: Terms,
  { origin, zipLookup }: PlanContext,
): LocationMatch {
  const zipWords = findZipWords(terms.words);
  const locations = compact([
    zipWords[0] && zipLookup.findByZip(zipWords[0].text),
  ]);
  // In a sentence, five digits that are no ZIP code are an amount.
  const mayBeAmount = isSentence(terms.words) && !hasCue(zipWords, terms);
  if (locations.length > 0 || (zipWords.length > 0 && !mayBeAmount)) {
    return { locations, words: zipWords, isCertain: locations.length > 0 };
  }

  const userState = origin?.state ?? undefined;
  const name = listTownNames(terms).findLast(
    (name) => name.hasState || isLocation(name, terms),
  );
  const { towns = [], words = [], hasState = false } = name ?? {};
  const isCertain =
    hasState ||
    hasCue(words, terms) ||
    hasPopulation(towns, WELL_KNOWN_POPULATION) ||
    towns.some(({ state }) => state === userState);
  return { locations: listLocations(towns, userState), words, isCertain };
}
