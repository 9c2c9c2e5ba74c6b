import type { Coordinates } from '@/lib/geo/distance';
import type { Town, ZipLookup } from '@/lib/geo/types';

import { isSentence, type QueryTerms, sharesWord } from './queryTerms';
import {
  listSpellings,
  listTownNames,
  matchState,
  type TownName,
} from './townNames';
import type { SpelledQuery, SpelledWord } from '../spelling/correctSpelling';
import type { ConceptId } from '../vocabulary/concepts';
import { isStopRole } from '../vocabulary/lexiconFile';
import { getTopic } from '../vocabulary/topics';

/** A town this large is known beyond its state, and its name is rarely meant otherwise. */
const WELL_KNOWN_POPULATION = 25_000;

/** "New York" and "Washington" mean the city, whereas "Wyoming" means the state. */
const METROPOLIS_POPULATION = 500_000;

/** Even in Illinois, "San Jose" means the metropolis, and not the village there. */
const VILLAGE_POPULATION = 2_500;

export interface SearchLocation extends Coordinates {
  /** Null for a whole state. */
  city: string | null;
  state: string;
  /** Null unless the query gives a ZIP code. */
  zip: string | null;
}

export interface LocationMatch {
  /** Every location that `words` may mean, the likeliest first. Empty for an unknown ZIP code. */
  locations: SearchLocation[];
  words: SpelledWord[];
  /** `possible` is the bare name of a small town in another state, which may be an organization's. */
  certainty: 'stated' | 'likely' | 'possible';
}

function endsTerm(
  { concepts }: QueryTerms,
  conceptId: ConceptId,
  word: SpelledWord | undefined,
): boolean {
  return concepts.some(
    (term) =>
      term.id === conceptId && !term.isGuess && term.words.at(-1) === word,
  );
}

/** Returns how surely the query means `name` as a location, or null if it does not. */
function getCertainty(
  { towns, words }: TownName,
  previousWord: SpelledWord | undefined,
  terms: QueryTerms,
  userState: string | null,
): LocationMatch['certainty'] | null {
  const isStopWord = ({ role }: SpelledWord): boolean => isStopRole(role);
  const keywords = terms.keywords.filter((match) => sharesWord(match, words));
  const isCountry = words.every((word) =>
    keywords.some(
      (match) =>
        getTopic(match.id).isProperNoun &&
        !match.isGuess &&
        match.words.includes(word),
    ),
  );
  if (isCountry || words.every(isStopWord)) {
    return null;
  }

  const isWellKnown = towns.some(
    ({ population }) => population >= WELL_KNOWN_POPULATION,
  );
  const isOneWord = words.length === 1;
  const isOrdinary = words.every(
    ({ role }) => role !== null && role !== 'name',
  );
  if (endsTerm(terms, 'location_cue', previousWord)) {
    // "In Mobile" and "in Red Oak" are towns. "In pain" and "en la casa" are not.
    const isDistinct =
      isWellKnown || (!isOneWord && !words.slice(0, 1).some(isStopWord));
    return !isOrdinary || isDistinct ? 'stated' : null;
  }
  if (isOrdinary) {
    return isWellKnown && !isOneWord ? 'likely' : null;
  }
  if (isOneWord && endsTerm(terms, 'person_name', words[0])) {
    return isWellKnown && !terms.words.some(isStopWord) ? 'likely' : null;
  }
  if (isWellKnown) {
    return 'likely';
  }

  // "Dent" is on the way to "dentist".
  const isOtherWord = keywords.some(({ candidates }) =>
    [...candidates.values()].some(({ kind }) => kind !== 'possibleTypo'),
  );
  if (
    isOtherWord ||
    isSentence(terms.words) ||
    isStopRole(previousWord?.role ?? null)
  ) {
    return null;
  }
  return towns.some(({ state }) => state === userState) ? 'likely' : 'possible';
}

/** Orders the towns of one name: the user's state first, then by size. */
function listLocations(
  towns: Town[],
  userState: string | null,
): SearchLocation[] {
  const hasState = towns.some(({ kind }) => kind === 'state');
  const hasMetropolis = towns.some(
    ({ population }) => population >= METROPOLIS_POPULATION,
  );
  const minPopulation = hasState ? METROPOLIS_POPULATION : VILLAGE_POPULATION;

  function getRank({ kind, state, population }: Town): number {
    if (
      kind === 'town' &&
      population < minPopulation &&
      (hasState || hasMetropolis)
    ) {
      return 2;
    }
    return state === userState ? 0 : 1;
  }

  return [...towns]
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        Number(left.kind === 'state') - Number(right.kind === 'state'),
    )
    .map(({ kind, name, state, lat, lon }) => ({
      city: kind === 'town' ? name : null,
      state,
      zip: null,
      lat,
      lon,
    }));
}

function findZip(
  terms: QueryTerms,
  zipLookup: ZipLookup,
): LocationMatch | null {
  for (const [index, word] of terms.words.entries()) {
    if (!/^\d{5}$/.test(word.text) || word.spelling.includes('$')) {
      continue;
    }
    const hasPlusFour = /^\d{4}$/.test(terms.words[index + 1]?.text ?? '');
    const words = terms.words.slice(index, index + (hasPlusFour ? 2 : 1));
    const zipRecord = zipLookup.findByZip(word.text);
    // In a sentence, five digits that are no ZIP code are an amount.
    const isAmount =
      isSentence(terms.words) &&
      !endsTerm(terms, 'location_cue', terms.words[index - 1]);
    if (zipRecord !== null || !isAmount) {
      return {
        locations: zipRecord ? [zipRecord] : [],
        words,
        certainty: 'stated',
      };
    }
  }
  return null;
}

function findTown(
  query: SpelledQuery,
  terms: QueryTerms,
  userState: string | null,
): LocationMatch | null {
  const { words } = query;
  const spellings = words.map((word) => listSpellings(query, word));

  function matchName(name: TownName, index: number): LocationMatch | [] {
    const state = matchState(words, spellings, index + name.words.length);
    const townsInState = name.towns.filter(
      (town) => town.state === state?.code,
    );
    if (state !== null && townsInState.length > 0) {
      const locations = listLocations(townsInState, userState);
      return {
        locations,
        words: [...name.words, ...state.words],
        certainty: 'stated',
      };
    }

    const certainty = getCertainty(name, words[index - 1], terms, userState);
    return certainty === null
      ? []
      : {
          locations: listLocations(name.towns, userState),
          words: name.words,
          certainty,
        };
  }

  const matches: LocationMatch[] = [];
  let index = 0;
  while (index < words.length) {
    const startIndex = index;
    const [match] = listTownNames(words, spellings, index).flatMap((name) =>
      matchName(name, startIndex),
    );
    matches.push(...(match ? [match] : []));
    index += match?.words.length ?? 1;
  }
  return (
    matches.findLast(({ certainty }) => certainty === 'stated') ??
    matches.at(-1) ??
    null
  );
}

/** Returns the query's ZIP code or, if it has none, its last town or state. */
export function findLocation(
  query: SpelledQuery,
  terms: QueryTerms,
  { userState, zipLookup }: { userState: string | null; zipLookup: ZipLookup },
): LocationMatch | null {
  return findZip(terms, zipLookup) ?? findTown(query, terms, userState);
}
