import type { CategoryId } from '@/lib/catalog/categories';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';

/** Something that a user asks for, and the kinds of resource that answer it. */
export interface Topic {
  /** A resource with any of these service types matches. */
  serviceTypeIds?: readonly ServiceTypeId[];
  /** A resource in any of these categories matches. */
  categoryIds?: readonly CategoryId[];
  /** Nationwide resources made for this topic. They match, and lead their section. */
  resourceIds?: readonly string[];
  /** Words of danger or self-harm: 911 and `resourceIds` come before every other result. */
  isDanger?: boolean;
  /** `resourceIds` answer the question itself, so they come before local results. */
  isAnsweredRemotely?: boolean;
  /**
   * Words that usually describe who asks or the setting ("my son", "at work").
   * The topic applies only if the query names no need. Of several, the first in TOPICS applies.
   */
  isContext?: boolean;
  /** Proper nouns such as "Somali". A name that has one is never an accidental match. */
  isProperNoun?: boolean;
}

/** One language's search words, in natural spelling. A word that ends in `*` is a root. */
export interface Vocabulary<TopicId extends string, ConceptId extends string> {
  /** Words that name no need. They may stand between the words of a keyword. */
  fillerWords: string[];
  /** Filler words that a query cannot omit from a keyword. */
  negationWords: string[];
  /** Filler words that introduce the main need of a sentence. */
  requestWords: string[];
  keywords: Partial<Record<TopicId, string[]>>;
  /** The words of each concept that DANGER_RULES combine. */
  dangerTerms: Record<ConceptId, string[]>;
  /** Maps another spelling of a city or state to the one in the catalog. */
  cityAliases: Record<string, string>;
}
