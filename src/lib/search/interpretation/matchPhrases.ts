import { type Candidate, CANDIDATE_KINDS } from '../spelling/candidates';
import type {
  QueryReading,
  SpelledQuery,
  SpelledWord,
  Token,
} from '../spelling/correctSpelling';
import { findPhrases, findWord } from '../vocabulary/lexicon';
import {
  isStopRole,
  type LexiconWord,
  listRequiredWords,
  type Phrase,
  type PhraseKind,
} from '../vocabulary/lexiconFile';

/** How many stop words may stand between two words of a phrase. */
const MAX_STOP_WORD_GAP = 4;

interface MatchedWord {
  token: Token;
  phraseWord: LexiconWord;
  /** Null if the word matched as typed. */
  candidate: Candidate | null;
}

export interface PhraseMatch<Id extends string = string> {
  kind: PhraseKind;
  id: Id;
  /** The query words that the phrase covers. */
  words: SpelledWord[];
  /** `words` without the stop words. */
  contentWords: SpelledWord[];
  /** The candidate that each completed or corrected word matched through. */
  candidates: Map<SpelledWord, Candidate>;
  /** True if `candidates` stand for all of the content words. */
  isGuess: boolean;
  /** Higher when the query has the phrase's own word forms and stop words. */
  exactness: number;
  /** True if the phrase is of the app's language or English. */
  isPrimary: boolean;
}

function matchesAsTyped(token: Token, phraseWord: LexiconWord): boolean {
  if (!token.stems.includes(phraseWord.stem)) {
    return false;
  }
  // Stemming must not turn "aid" into "AIDS", or the stop word "new" into "news".
  const needsExactForm =
    /^[A-Z]+S$/.test(phraseWord.spelling) ||
    (isStopRole(token.role) && !isStopRole(phraseWord.role));
  return !needsExactForm || token.word.text === phraseWord.text;
}

function matchWord(token: Token, phraseWord: LexiconWord): MatchedWord | null {
  if (matchesAsTyped(token, phraseWord)) {
    return { token, phraseWord, candidate: null };
  }
  const candidate = token.candidates.find(
    ({ word }) => word.stem === phraseWord.stem,
  );
  return candidate === undefined ? null : { token, phraseWord, candidate };
}

/** Matches `phraseWords` in order, from the token at `startIndex`. */
function matchWords(
  phraseWords: LexiconWord[],
  tokens: Token[],
  startIndex: number,
): MatchedWord[] | null {
  const hasContent = phraseWords.some(({ role }) => !isStopRole(role));
  const maxGap = hasContent ? MAX_STOP_WORD_GAP : 0;
  const matchedWords: MatchedWord[] = [];
  let gap = 0;

  for (let index = startIndex; index < tokens.length; index += 1) {
    const token = tokens[index];
    const phraseWord = phraseWords[matchedWords.length];
    if (token === undefined || phraseWord === undefined) {
      break;
    }
    const matchedWord = matchWord(token, phraseWord);
    if (matchedWord !== null) {
      matchedWords.push(matchedWord);
      gap = 0;
    } else if (index > startIndex && isStopRole(token.role) && gap < maxGap) {
      gap += 1;
    } else {
      return null;
    }
  }
  return matchedWords.length === phraseWords.length ? matchedWords : null;
}

function getExactness({ token, phraseWord, candidate }: MatchedWord): number {
  if (candidate !== null) {
    return -CANDIDATE_KINDS.indexOf(candidate.kind);
  }
  // The word may have an attached article.
  const hasSameForm = token.word.text.endsWith(phraseWord.text);
  return Number(hasSameForm) + Number(token.stems[0] === phraseWord.stem);
}

function matchPhrase(
  { kind, id, texts }: Phrase,
  { lexicon, tokens, isPrimary }: QueryReading,
  startIndex: number,
): PhraseMatch | null {
  const phraseWords = texts.flatMap((text) => findWord(lexicon, text) ?? []);
  const matched = matchWords(
    listRequiredWords(phraseWords),
    tokens,
    startIndex,
  );
  if (matched === null) {
    return null;
  }

  const words = matched.map(({ token }) => token.word);
  const content = matched.filter(
    ({ phraseWord }) => !isStopRole(phraseWord.role),
  );
  const candidates = new Map(
    matched.flatMap(({ token, candidate }) =>
      candidate === null ? [] : [[token.word, candidate] as const],
    ),
  );
  const endIndex = tokens.findIndex(({ word }) => word === words.at(-1));
  const optionalWordCount = tokens
    .slice(startIndex, endIndex)
    .filter(
      ({ word }) => !words.includes(word) && texts.includes(word.text),
    ).length;

  return {
    kind,
    id,
    words,
    contentWords: content.map(({ token }) => token.word),
    candidates,
    isGuess:
      candidates.size > 0 &&
      content.every(({ candidate }) => candidate !== null),
    exactness: matched.reduce(
      (sum, word) => sum + getExactness(word),
      optionalWordCount,
    ),
    isPrimary,
  };
}

function matchReading(reading: QueryReading): PhraseMatch[] {
  const stemsByToken = reading.tokens.map(({ stems, candidates }) => [
    ...new Set([...stems, ...candidates.map(({ word }) => word.stem)]),
  ]);
  const queryStems = new Set(stemsByToken.flat());
  return stemsByToken.flatMap((stems, index) =>
    stems
      .flatMap((stem) => findPhrases(reading.lexicon, stem))
      .filter(({ lastStem }) => queryStems.has(lastStem))
      .flatMap((phrase) => matchPhrase(phrase, reading, index) ?? []),
  );
}

/**
 * Returns every vocabulary phrase in the query. In a query in a primary language,
 * its words keep their meaning, so French "pain" does not match in "I have pain".
 */
export function matchPhrases({ readings }: SpelledQuery): PhraseMatch[] {
  const primaryWords = readings
    .flatMap(({ isPrimary, tokens }) =>
      isPrimary && readings[0]?.isPrimary ? tokens : [],
    )
    .flatMap(({ role, word }) => (role === null ? [] : [word]));
  return readings
    .flatMap(matchReading)
    .filter(
      ({ isPrimary, words }) =>
        isPrimary || words.some((word) => !primaryWords.includes(word)),
    );
}
