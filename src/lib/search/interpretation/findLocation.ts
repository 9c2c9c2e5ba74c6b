import { compact, isSubset, sortBy } from 'es-toolkit/array';

import type { Town } from '@/lib/geo/types';

import { listWords, sharesWord } from './matchPhrases';
import { isSentence, listConceptWords, type Terms } from './queryTerms';
import {
  addState,
  hasCue,
  hasPopulation,
  listTownNames,
  type TownName,
  VILLAGE_POPULATION,
} from './townNames';
import type { Word } from '../normalizeQuery';
import type { PlanContext, SearchLocation } from '../searchPlan';
import { isStopWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

const WELL_KNOWN_POPULATION = 25_000;
const CITY_POPULATION = 100_000;

export interface LocationMatch {
  /** The likeliest first. Empty for an unknown ZIP code. */
  locations: SearchLocation[];
  words: Word[];
  isCertain: boolean;
}

/** Returns true if `name`, which has no state, is meant as a location. */
function isLocation({ towns, words }: TownName, terms: Terms): boolean {
  const keywords = terms.keywords.filter((match) => sharesWord(match, words));
  const countries = keywords.filter(
    (match) => TOPICS[match.id].isProperNoun && !match.isGuess,
  );
  const { index = 0, spelling = '' } = words[0] ?? {};
  // "LA" is a city, and "la" an article.
  const isCode = /^[A-Z]{2}$/.test(spelling) && !terms.words[index + 1];
  const tokens = terms.readings[0]?.tokens.slice(index, index + words.length);
  const isStopPhrase = tokens?.every(isStopWord) && !isCode;
  if (isStopPhrase || isSubset(listWords(countries), words)) {
    return false;
  }

  const isWellKnown = hasPopulation(towns, WELL_KNOWN_POPULATION);
  const isOrdinary = words.every(({ role }) => role && role !== 'name');
  if (hasCue(words, terms)) {
    // "In Mobile" and "in Red Oak" are towns. "In pain" and "en la casa" are not.
    const isCompound = words.length > 1 && !words.some(isStopWord);
    return !isOrdinary || isWellKnown || isCompound;
  }
  if (isOrdinary) {
    return isWellKnown && words.length > 1;
  }
  const isTermList = !terms.words.some(isStopWord);
  const isPerson = isSubset(listConceptWords(terms, 'person_name'), words);
  // "Dent" is on the way to "dentist".
  return isWellKnown
    ? isTermList || !isPerson
    : isTermList && !isPerson && keywords.length === 0;
}

/**
 * Orders the towns of one name: the user's state first, then by size. Even in
 * Illinois "San Jose" is not the village there, and "Wyoming" is the state.
 */
function sortTowns(towns: Town[], userState?: string | null): Town[] {
  const includesState = towns.some(({ kind }) => kind === 'state');
  const includesCity = hasPopulation(towns, CITY_POPULATION);
  const minPopulation = includesState ? CITY_POPULATION : VILLAGE_POPULATION;
  return sortBy(towns, [
    ({ population }) => includesCity && population < minPopulation,
    ({ state }) => state !== userState,
    ({ kind }) => kind === 'state',
  ]);
}

function createLocation({ kind, name, state, lat, lon }: Town): SearchLocation {
  return { city: kind === 'town' ? name : null, state, zip: null, lat, lon };
}

/** Reads from left to right, so "Green Bay city" is not Bay City. The result has no words if the query names no town. */
function findLastTown(terms: Terms): TownName {
  let lastName: TownName = { towns: [], similarTowns: [], words: [] };
  for (const word of terms.words) {
    if (lastName.words.includes(word)) {
      continue;
    }
    const name = listTownNames(terms, word.index)
      .map((name) => addState(name, terms))
      .find((name) => name.hasStateSuffix || isLocation(name, terms));
    lastName = name ?? lastName;
  }
  return lastName;
}

/** Returns the words of the last ZIP code or ZIP+4 code. */
function findZipWords(words: Word[]): Word[] {
  const index = words.findLastIndex(
    ({ text, spelling }) => /^\d{5}$/.test(text) && !spelling.includes('$'),
  );
  const wordCount = /^\d{4}$/.test(words[index + 1]?.text ?? '') ? 2 : 1;
  return index === -1 ? [] : words.slice(index, index + wordCount);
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

  const { towns, words, hasStateSuffix = false } = findLastTown(terms);
  const sortedTowns = sortTowns(towns, origin?.state);
  const { population = 0, state = '' } = sortedTowns[0] ?? {};
  const isCertain =
    hasStateSuffix ||
    hasCue(words, terms) ||
    population >= WELL_KNOWN_POPULATION ||
    (words.length === terms.words.length && state === origin?.state);
  return { locations: sortedTowns.map(createLocation), words, isCertain };
}
