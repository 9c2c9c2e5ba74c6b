import { compact, isSubset, sortBy } from 'es-toolkit/array';

import type { Town, ZipLookup } from '@/lib/geo/types';

import { isGuess } from './matchPhrases';
import {
  endsTerm,
  isSentence,
  listWords,
  sharesWord,
  type Terms,
} from './queryTerms';
import {
  addState,
  hasPopulation,
  listTownNames,
  type TownName,
  VILLAGE_POPULATION,
} from './townNames';
import type { SearchLocation } from '../searchPlan';
import type { Word } from '../spelling/correctSpelling';
import { isStopWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

const WELL_KNOWN_POPULATION = 25_000;
const CITY_POPULATION = 100_000;

interface LocationMatch {
  /** The likeliest first. Empty for an unknown ZIP code. */
  locations: SearchLocation[];
  words: Word[];
  isCertain: boolean;
}

/** Returns true if `name`, which begins at `index` and has no state, is meant as a location. */
function isLocation(name: TownName, terms: Terms, index: number): boolean {
  const { towns, words } = name;
  const keywords = terms.keywords.filter((match) => sharesWord(match, words));
  const countries = keywords.filter(
    (match) => TOPICS[match.id].isProperNoun && !isGuess(match),
  );
  // "LA" is a city, and "la" an article.
  const isCapitalized =
    /^[A-Z]{2}$/.test(words[0]?.spelling ?? '') &&
    words[0] === terms.words.at(-1);
  const tokens = terms.readings[0]?.tokens.slice(index, index + words.length);
  const isStopPhrase = tokens?.every(isStopWord) && !isCapitalized;
  if (isStopPhrase || isSubset(listWords(countries), words)) {
    return false;
  }

  const isTermList = !terms.words.some(isStopWord);
  const isWellKnown = hasPopulation(towns, WELL_KNOWN_POPULATION);
  const isOrdinary = words.every(({ role }) => role && role !== 'name');
  if (endsTerm(terms, 'location_cue', index - 1)) {
    // "In Mobile" and "in Red Oak" are towns. "In pain" and "en la casa" are not.
    const isCompound = words.length > 1 && !words.some(isStopWord);
    return !isOrdinary || isWellKnown || isCompound;
  }
  if (words.length === 1 && endsTerm(terms, 'person_name', index)) {
    return isWellKnown && !isOrdinary && isTermList;
  }
  if (isOrdinary || isWellKnown) {
    return isWellKnown && (!isOrdinary || words.length > 1);
  }
  // "Dent" is on the way to "dentist".
  return keywords.length === 0 && isTermList;
}

/**
 * Orders the towns of one name: the user's state first, then by size. Even in
 * Illinois "San Jose" is not the village there, and "Wyoming" is the state.
 */
function listLocations(
  towns: Town[],
  userState: string | null,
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
  const index = terms.words.findLastIndex(
    ({ text, spelling }) => /^\d{5}$/.test(text) && !spelling.includes('$'),
  );
  const [word, nextWord] = terms.words.slice(index);
  if (index === -1 || word === undefined) {
    return null;
  }
  const hasPlusFour = nextWord !== undefined && /^\d{4}$/.test(nextWord.text);
  const words = hasPlusFour ? [word, nextWord] : [word];
  const locations = compact([zipLookup.findByZip(word.text)]);
  const isCertain = locations.length > 0;
  // In a sentence, five digits that are no ZIP code are an amount.
  const hasCue = endsTerm(terms, 'location_cue', index - 1);
  const isAmount = !isCertain && isSentence(terms.words) && !hasCue;
  return isAmount ? null : { locations, words, isCertain };
}

/** Returns the last town or state that the query names. */
export function findTown(
  terms: Terms,
  userState: string | null,
): LocationMatch | null {
  let match: LocationMatch | null = null;
  for (let index = 0; index < terms.words.length; index += 1) {
    for (const name of listTownNames(terms, index)) {
      const nameWithState = addState(name, terms, index + name.words.length);
      if (nameWithState !== null || isLocation(name, terms, index)) {
        const { towns, words } = nameWithState ?? name;
        const isCertain =
          nameWithState !== null ||
          endsTerm(terms, 'location_cue', index - 1) ||
          hasPopulation(towns, WELL_KNOWN_POPULATION) ||
          towns.some(({ state }) => state === userState);
        const locations = listLocations(towns, userState);
        match = { locations, words, isCertain };
        index += words.length - 1;
        break;
      }
    }
  }
  return match;
}
