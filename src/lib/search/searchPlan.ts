import type { SearchFilters } from '@/lib/catalog/database/searchQueries';
import type { TextWord } from '@/lib/catalog/database/textIndex';
import type { Coordinates } from '@/lib/geo/distance';

import type { TopicId } from './vocabulary/topics';

export interface SearchLocation extends Coordinates {
  /** Null for a whole state. */
  city: string | null;
  state: string;
  zip: string | null;
}

/** The words to look for in the records' own text. */
export interface TextPlan {
  /** Every word, to compare with whole names. */
  allWords: TextWord[];
  /** `allWords` without stop words, the location and the filters. */
  contentWords: TextWord[];
  /** The content words that no keyword explains, and so may be an organization's name. */
  nameWords: TextWord[];
  /** The only content word, if it may stand for a name: "irc". */
  acronym: string | null;
  /** True if the whole query is one keyword, whose meaning outranks its words. */
  isKeyword: boolean;
}

/** What a query asks for, as plain data. */
export interface SearchPlan {
  /** True if 911 comes before everything else. */
  isDanger: boolean;
  /** The dangers, then the needs. */
  topicIds: TopicId[];
  /** False if `topicIds` rest on context or on a guessed spelling, so that an organization's name outranks them. */
  isNeedCertain: boolean;
  guideId: string | null;
  /** Every location that the query may name, the likeliest first. */
  locations: SearchLocation[];
  /** False if an organization's name outranks `locations`. */
  isLocationCertain: boolean;
  hasUnknownZip: boolean;
  filters: SearchFilters;
  text: TextPlan;
  /** What was searched, if a typo was corrected. */
  correctedQuery: string | null;
  /** True if the query names nothing yet, so that no results is no failure. */
  isUnfinished: boolean;
}

/** Returns the plan that reads every word of the query as a part of a name. */
export function createNamePlan(plan: SearchPlan): SearchPlan {
  return {
    ...plan,
    isDanger: false,
    topicIds: [],
    guideId: null,
    locations: [],
    correctedQuery: null,
    text: { ...plan.text, contentWords: plan.text.allWords },
  };
}
