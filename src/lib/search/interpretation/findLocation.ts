import { compact, isSubset, sortBy } from 'es-toolkit/array';

import type { Town, ZipLookup } from '@/lib/geo/types';

import { isGuess, listWords, sharesWord } from './matchPhrases';
import { findConcept, isSentence, type Terms } from './queryTerms';
import { hasCue, listTownNames, type TownName } from './townNames';
import { isSearchable } from '../normalizeQuery';
import type { SearchLocation } from '../searchPlan';
import type { Word } from '../spelling/correctSpelling';
import { isStopWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

const VILLAGE_POPULATION = 5_000;
const WELL_KNOWN_POPULATION = 25_000;
const CITY_POPULATION = 100_000;

interface LocationMatch {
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
    words[0] === terms.words.at(-1) && /[a-z] [A-Z]{2}$/.test(ending.join(' '));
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
  const isPerson = isSubset(
    listWords(findConcept(terms, 'person_name')),
    words,
  );
  // "Dent" is on the way to "dentist".
  return isWellKnown
    ? isTermList || !isPerson
    : isTermList && !isPerson && keywords.length === 0;
}

/**
 * Orders the towns of one name: the user's state first, then by size. Even in
 * Illinois "San Jose" is not the village there, and "Wyoming" is the state.
 */
function listLocations(
  towns: Town[],
  userState?: string | null,
): SearchLocation[] {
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

export function findZip(
  terms: Terms,
  zipLookup: ZipLookup,
): LocationMatch | null {
  const word = terms.words.findLast(
    ({ text, spelling }) => /^\d{5}$/.test(text) && !spelling.includes('$'),
  );
  if (word === undefined) {
    return null;
  }
  const nextWord = terms.words[word.index + 1];
  const hasPlusFour = nextWord !== undefined && /^\d{4}$/.test(nextWord.text);
  const words = hasPlusFour ? [word, nextWord] : [word];
  const locations = compact([zipLookup.findByZip(word.text)]);
  const isCertain = locations.length > 0;
  // In a sentence, five digits that are no ZIP code are an amount.
  const isAmount =
    !isCertain && isSentence(terms.words) && !hasCue(words, terms);
  return isAmount ? null : { locations, words, isCertain };
}

/** Returns the last town or state that the query names. */
export function findTown(
  terms: Terms,
  userState?: string | null,
): LocationMatch | null {
  const names = sortBy(listTownNames(terms), [
    ({ words }) => words.at(-1)?.index,
    ({ words }) => words.length,
  ]);
  const name = names.findLast(
    (name) => name.hasState || isLocation(name, terms),
  );
  if (name === undefined) {
    return null;
  }
  const { towns, words, hasState = false } = name;
  const isCertain =
    hasState ||
    hasCue(words, terms) ||
    hasPopulation(towns, WELL_KNOWN_POPULATION) ||
    towns.some(({ state }) => state === userState);
  return { locations: listLocations(towns, userState), words, isCertain };
}
