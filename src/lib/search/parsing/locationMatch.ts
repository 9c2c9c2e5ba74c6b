import { STATE_NAME_BY_CODE } from '@/lib/geo/states';

import type { KeywordMatch } from './keywordMatches';
import { isSentence, type QueryWord } from './queryWords';
import { getTopic } from './selectTopics';
import type { Gazetteer } from '../indexing/gazetteer';
import { isArabicWord, listBaseForms } from '../text/stemming';

const MAX_NAME_WORD_COUNT = 4;

/** Small towns have names such as Hope, Friend and Cuba. A city with this many resources is unambiguous. */
const MAJOR_CITY_RESOURCE_COUNT = 10;

const LOCATIVE_WORDS = ['in', 'near', 'en', 'في', 'قرب', 'مدينه', 'ولايه'];

export interface LocationMatch {
  /** The folded name of the city or state, as the catalog spells it. */
  name: string;
  isCity: boolean;
  stateCode: string | null;
  words: QueryWord[];
}

function isMajorCity(gazetteer: Gazetteer, name: string): boolean {
  const resourceCount = gazetteer.resourceCountByCity.get(name) ?? 0;
  return resourceCount >= MAJOR_CITY_RESOURCE_COUNT;
}

/** Matches the longest city or state name at the start of `queryWords`. */
function matchName(
  gazetteer: Gazetteer,
  queryWords: readonly QueryWord[],
): LocationMatch | null {
  const maxWordCount = Math.min(MAX_NAME_WORD_COUNT, queryWords.length);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const words = queryWords.slice(0, wordCount);
    const phrase = words.map((word) => word.text).join(' ');
    for (const form of isArabicWord(phrase)
      ? listBaseForms(phrase)
      : [phrase]) {
      const name = gazetteer.nameByAlias.get(form) ?? form;
      const stateCode = gazetteer.stateCodeByName.get(name);
      if (stateCode !== undefined) {
        return { name, isCity: false, stateCode, words };
      }
      if (gazetteer.resourceCountByCity.has(name)) {
        return { name, isCity: true, stateCode: null, words };
      }
    }
  }
  return null;
}

/** Matches a state, or a city with an optional state name or code, at the start of `queryWords`. */
function matchLocation(
  gazetteer: Gazetteer,
  queryWords: readonly QueryWord[],
): LocationMatch | null {
  const match = matchName(gazetteer, queryWords);
  if (match === null || !gazetteer.resourceCountByCity.has(match.name)) {
    return match;
  }

  const nextWords = queryWords.slice(match.words.length);
  const state = matchName(gazetteer, nextWords);
  if (state?.stateCode) {
    const words = [...match.words, ...state.words];
    return {
      name: match.name,
      isCity: true,
      stateCode: state.stateCode,
      words,
    };
  }

  // "IN", "ME" and "OR" are also words, so a code counts only at the end.
  const stateCode = nextWords.map((word) => word.text.toUpperCase()).join(' ');
  return STATE_NAME_BY_CODE.has(stateCode)
    ? { name: match.name, isCity: true, stateCode, words: [...queryWords] }
    : match;
}

/** Returns false if the words of `match` more likely mean something else. */
function isLikelyLocation(
  gazetteer: Gazetteer,
  match: LocationMatch,
  queryWords: readonly QueryWord[],
  keywordMatches: readonly KeywordMatch[],
): boolean {
  const startIndex = queryWords.findIndex((word) => match.words.includes(word));
  const hasLocative = LOCATIVE_WORDS.includes(
    queryWords[startIndex - 1]?.text ?? '',
  );
  // "En Socorro" and "Fall River" are cities, whereas "in English" is a language.
  const outranksDanger = hasLocative || match.words.length > 1;
  const keywordWords = keywordMatches
    .filter((keyword) => !(outranksDanger && getTopic(keyword).isDanger))
    .flatMap((keyword) => keyword.words);
  if (
    match.words.every((word) => word.isFiller || keywordWords.includes(word))
  ) {
    return false;
  }

  return (
    match.stateCode !== null ||
    hasLocative ||
    isMajorCity(gazetteer, match.name) ||
    !isSentence(queryWords)
  );
}

/** Returns the last city or state that `queryWords` name. */
export function findLocationMatch(
  gazetteer: Gazetteer,
  queryWords: readonly QueryWord[],
  keywordMatches: readonly KeywordMatch[],
): LocationMatch | null {
  let location: LocationMatch | null = null;
  let index = 0;
  while (index < queryWords.length) {
    const match = matchLocation(gazetteer, queryWords.slice(index));
    if (
      match !== null &&
      isLikelyLocation(gazetteer, match, queryWords, keywordMatches)
    ) {
      location = match;
      index += match.words.length;
    } else {
      index += 1;
    }
  }
  return location;
}
