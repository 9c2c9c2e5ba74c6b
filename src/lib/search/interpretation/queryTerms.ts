import { matchPhrases, type PhraseMatch } from './matchPhrases';
import type { SpelledQuery, SpelledWord } from '../spelling/correctSpelling';
import type { ConceptId, ConceptRule } from '../vocabulary/concepts';
import { isStopRole, type PhraseKind } from '../vocabulary/lexiconFile';
import type { TopicId } from '../vocabulary/topics';

export type KeywordMatch = PhraseMatch<TopicId>;

export type ConceptMatch = PhraseMatch<ConceptId>;

/** The vocabulary phrases that a query has. */
export interface QueryTerms {
  words: SpelledWord[];
  keywords: KeywordMatch[];
  concepts: ConceptMatch[];
  /** Each `id` is a language code. */
  languages: PhraseMatch[];
}

/** A shorter start of a word can complete a phrase, but names nothing by itself. */
const MIN_GUESSED_PREFIX_LENGTH = 3;

/** A sentence has incidental words, whereas every word of a list of terms is deliberate. */
export function isSentence(words: readonly SpelledWord[]): boolean {
  return words.filter(({ role }) => isStopRole(role)).length >= 2;
}

export function sharesWord(
  match: PhraseMatch,
  words: readonly SpelledWord[],
): boolean {
  return match.words.some((word) => words.includes(word));
}

/** The vocabulary is not a dictionary, and an unknown word in a sentence is often spelled right. */
function isPlausible(match: PhraseMatch, words: SpelledWord[]): boolean {
  const unknownWordCount = words.filter(({ role }) => role === null).length;
  return (
    !match.isGuess ||
    [...match.candidates].every(([{ text, role }, { kind }]) =>
      kind === 'completion'
        ? role === null && text.length >= MIN_GUESSED_PREFIX_LENGTH
        : kind === 'minorTypo' ||
          (unknownWordCount === 1 &&
            (kind === 'likelyTypo' || !isSentence(words))),
    )
  );
}

function isSupersededBy(match: KeywordMatch, other: KeywordMatch): boolean {
  const { contentWords, words } = match;
  const isCovered = (contentWords.length > 0 ? contentWords : words).every(
    (word) => other.words.includes(word),
  );
  return (
    isCovered &&
    !other.isGuess &&
    (match.isGuess ||
      (other.contentWords.length - contentWords.length ||
        match.candidates.size - other.candidates.size ||
        other.words.length - words.length ||
        other.exactness - match.exactness) > 0)
  );
}

function filterByKind<Id extends string>(
  matches: PhraseMatch[],
  kind: PhraseKind,
): PhraseMatch<Id>[] {
  // The lexicon compiler checks each id against its kind.
  return matches.filter(
    (match): match is PhraseMatch<Id> => match.kind === kind,
  );
}

/** Returns the phrases of `query`, except the keywords inside a longer or more exact one. */
export function findQueryTerms(query: SpelledQuery): QueryTerms {
  const matches = matchPhrases(query).filter((match) =>
    isPlausible(match, query.words),
  );
  const keywords = filterByKind<TopicId>(matches, 'topic');
  return {
    words: query.words,
    keywords: keywords.filter(
      (match) => !keywords.some((other) => isSupersededBy(match, other)),
    ),
    concepts: filterByKind<ConceptId>(matches, 'concept'),
    languages: filterByKind(matches, 'language'),
  };
}

export function hasConcept(
  concepts: readonly ConceptMatch[],
  conceptIds: readonly ConceptId[],
): boolean {
  return concepts.some(({ id }) => conceptIds.includes(id));
}

/** Returns the terms of `concepts` that satisfy `rule`, joined as the match of a keyword; otherwise null. */
export function matchRule(
  { topicId, conceptIds }: ConceptRule,
  concepts: readonly ConceptMatch[],
): KeywordMatch | null {
  const terms: ConceptMatch[] = [];
  for (const conceptId of conceptIds) {
    const term = concepts.find(
      (match) =>
        match.id === conceptId &&
        !terms.some(({ words }) => sharesWord(match, words)),
    );
    if (term === undefined) {
      return null;
    }
    terms.push(term);
  }

  return {
    kind: 'topic',
    id: topicId,
    words: terms.flatMap(({ words }) => words),
    contentWords: terms.flatMap(({ contentWords }) => contentWords),
    candidates: new Map(terms.flatMap(({ candidates }) => [...candidates])),
    isGuess: false,
    exactness: 0,
    isPrimary: true,
  };
}
