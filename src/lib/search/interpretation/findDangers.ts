import type { PhraseMatch } from './matchPhrases';
import {
  type ConceptMatch,
  hasConcept,
  type KeywordMatch,
  matchRule,
  type QueryTerms,
  sharesWord,
} from './queryTerms';
import { COMMON_WORD_USE_COUNT } from '../spelling/candidates';
import type { SpelledQuery, Token } from '../spelling/correctSpelling';
import {
  DANGER_RELATED_TOPIC_IDS,
  DANGER_RULES,
} from '../vocabulary/dangerRules';
import { getTopic, isNeed } from '../vocabulary/topics';

/** "Er" and "sui" begin too many words to mean danger. */
const MIN_UNFINISHED_KEYWORD_LENGTH = 3;
const MIN_COMPLETED_PREFIX_LENGTH = 4;

/** A shorter word is often one letter from a word of danger: "tire". */
const MIN_MISSPELLED_LENGTH = 5;

/** Returns false if `match` needs a word to be another than it most likely is. */
function hasLikelySpelling(match: PhraseMatch, tokens: Token[]): boolean {
  return [...match.candidates].every(([word, candidate]) => {
    const rivals =
      tokens.find(({ candidates }) => candidates.includes(candidate))
        ?.candidates ?? [];
    if (candidate.kind !== 'completion') {
      // "Traff" is on the way to "traffic", so it is no typo.
      const isLikeliest = rivals[0]?.kind === candidate.kind;
      const isDistinct =
        candidate.kind === 'minorTypo' ||
        (candidate.kind === 'likelyTypo' &&
          word.text.length >= MIN_MISSPELLED_LENGTH);
      return !match.isGuess || (isLikeliest && isDistinct);
    }
    const shortestLength = Math.min(
      ...rivals.flatMap(({ kind, word }) =>
        kind === 'completion' ? word.text.length : [],
      ),
    );
    return (
      word.role === null &&
      word.text.length >= MIN_COMPLETED_PREFIX_LENGTH &&
      candidate.word.text.length === shortestLength
    );
  });
}

/** Returns true if `match` is one unfinished word that more likely begins another: "اطفا" of "اطفال". */
function beginsOtherWord(
  { words, isGuess }: PhraseMatch,
  tokens: Token[],
): boolean {
  const [word] = words;
  if (words.length > 1 || isGuess || !word?.isPrefix) {
    return false;
  }
  return (
    word.text.length < MIN_UNFINISHED_KEYWORD_LENGTH ||
    tokens.some(
      ({ word: tokenWord, entry, candidates: [completion] }) =>
        tokenWord === word &&
        completion !== undefined &&
        completion.word.useCount >=
          (entry?.useCount ?? 0) + COMMON_WORD_USE_COUNT,
    )
  );
}

function matchDangerRule(
  concepts: ConceptMatch[],
  keywords: KeywordMatch[],
): KeywordMatch | null {
  const needs = keywords.filter(({ id, isGuess }) => isNeed(id) && !isGuess);
  // "Kicked me out", "hit by a car" and "heart attack" are not violence.
  const phrases = keywords.filter(
    ({ id }) => isNeed(id) || id === 'medical_emergency',
  );
  const terms = concepts.filter(
    (term) =>
      !phrases.some(
        ({ words }) =>
          words.length > term.words.length &&
          term.words.every((word) => words.includes(word)),
      ),
  );

  for (const rule of DANGER_RULES) {
    const match = hasConcept(concepts, rule.unless ?? [])
      ? null
      : matchRule(rule, terms);
    const hasOtherNeed = needs.some(
      (need) =>
        !DANGER_RELATED_TOPIC_IDS.includes(need.id) &&
        !sharesWord(need, match?.words ?? []),
    );
    if (match !== null && !(rule.isWeak && hasOtherNeed)) {
      return match;
    }
  }
  return null;
}

/** Returns the keywords of danger in the query, and the first of DANGER_RULES that it satisfies. */
export function findDangers(
  { readings }: SpelledQuery,
  terms: QueryTerms,
): KeywordMatch[] {
  const tokens = readings.flatMap((reading) => reading.tokens);
  const idiomWords = terms.concepts
    .filter(({ id, candidates }) => id === 'idiom' && candidates.size === 0)
    .flatMap(({ contentWords }) => contentWords);
  const isLiteral = (match: PhraseMatch): boolean =>
    hasLikelySpelling(match, tokens) &&
    !(
      sharesWord(match, idiomWords) &&
      match.contentWords.every((word) => idiomWords.includes(word))
    );

  const keywords = terms.keywords.filter(isLiteral);
  const hasNeed = keywords.some(({ id, isGuess }) => isNeed(id) && !isGuess);
  const dangers = keywords.filter(
    (match) =>
      getTopic(match.id).isDanger &&
      !(getTopic(match.id).isContext && hasNeed) &&
      !beginsOtherWord(match, tokens),
  );
  const ruleMatch = matchDangerRule(terms.concepts.filter(isLiteral), keywords);
  return ruleMatch === null ? dangers : [...dangers, ruleMatch];
}
