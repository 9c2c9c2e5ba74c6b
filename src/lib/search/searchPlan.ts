import type { CategoriesById } from '@/lib/catalog/categories';
import type { TextWord } from '@/lib/catalog/queryTypes';
import type { Origin, ZipLookup } from '@/lib/geo/types';

import type { TopicId } from './vocabulary/topics';

export interface PlanContext {
  /** Its state chooses among the towns of one name. */
  origin: Origin | null;
  zipLookup: ZipLookup;
  /** The feed's labels are keywords too. */
  categories: CategoriesById;
}

export interface SearchLocation extends Origin {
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
  /** True if the whole query is one keyword or one location, whose meaning outranks its words. */
  isOneTerm: boolean;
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
  /** False if `locations` is empty, or if an organization's name outranks it. */
  isLocationCertain: boolean;
  hasUnknownZip: boolean;
  filters: { isFree: boolean; spokenLanguageCode: string | null };
  text: TextPlan;
  /** What was searched, if a typo was corrected. */
  correctedQuery: string | null;
  /** True if the query names nothing yet, so that no results is no failure. */
  isUnfinished: boolean;
}
