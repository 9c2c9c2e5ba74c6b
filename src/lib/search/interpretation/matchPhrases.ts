import { isSubset, uniq } from 'es-toolkit/array';

import { type Candidate, RANK_BY_KIND } from '../spelling/candidates';
import type { Reading, Token, Word } from '../spelling/correctSpelling';
import {
  findPhrases,
  findWord,
  isStopWord,
  type LexiconWord,
  type Phrase,
} from '../vocabulary/lexicon';
import type { TopicId } from '../vocabulary/topics';

/** How many stop words or terms of `victim` may stand between two words of a phrase. */
const MAX_STOP_WORD_GAP = 4;
const OWN_FORM_EXACTNESS = 2;

/** A vocabulary phrase in a query. */
export interface Match<Id extends string = string> {
  kind: Phrase['kind'];
  id: Id;
  reading: Reading;
  words: Word[];
  /** `words` without the stop words. */
  contentWords: Word[];
  /** The completions and corrections that the match needs. */
  repairs: { token: Token; candidate: Candidate }[];
  /** Higher when the query has the phrase's own word forms. */
  exactness: number;
}

export type Keyword = Match<TopicId>;

export function listWords(matches: { words: Word[] }[]): Word[] {
  return matches.flatMap(({ words }) => words);
}

export function sharesWord(match: Match, words: Word[]): boolean {
  return match.words.some((word) => words.includes(word));
}

export function listTypos({ repairs }: Match): Match['repairs'] {
  return repairs.filter(({ candidate }) => candidate.kind !== 'completion');
}

/** Returns true if no content word of `match` is as the user typed it. */
export function isGuess({ contentWords, repairs }: Match): boolean {
  const repairedWords = repairs.map(({ token }) => token.word);
  return repairs.length > 0 && isSubset(repairedWords, contentWords);
}

/** Returns true if every word of `match` has the phrase's own form. */
export function isExact({ exactness, words }: Match): boolean {
  return exactness === OWN_FORM_EXACTNESS * words.length;
}

function matchesAsTyped(token: Token, phraseWord: LexiconWord): boolean {
  // Stemming must not turn "aid" into "AIDS", or the stop word "new" into "news".
  const needsExactForm =
    /^[A-Z]+S$/.test(phraseWord.spelling) ||
    (isStopWord(token) && !isStopWord(phraseWord));
  return needsExactForm
    ? token.word.text === phraseWord.text.replace('*', '')
    : token.stems.includes(phraseWord.stem);
}

/** Adds `token` to `match` if it can be `phraseWord`, and returns true if so. */
function addToken(
  match: Match,
  token: Token,
  phraseWord: LexiconWord,
): boolean {
  const { stem, text } = phraseWord;
  const candidate = token.candidates.find((other) => other.stem === stem);
  if (matchesAsTyped(token, phraseWord)) {
    match.exactness += token.word.text.endsWith(text) ? OWN_FORM_EXACTNESS : 1;
  } else if (candidate !== undefined) {
    match.repairs.push({ token, candidate });
    match.exactness -= RANK_BY_KIND[candidate.kind];
  } else {
    return false;
  }
  match.words.push(token.word);
  match.contentWords.push(...(isStopWord(phraseWord) ? [] : [token.word]));
  return true;
}

function matchPhrase(
  { kind, id, texts }: Phrase,
  reading: Reading,
  startIndex: number,
): Match | null {
  const match: Match = {
    kind,
    id,
    reading,
    words: [],
    contentWords: [],
    repairs: [],
    exactness: 0,
  };
  const words = texts.flatMap((text) => findWord(reading.lexicon, text) ?? []);
  // An idiom hides danger, so "kill time" must not match "kill me this time".
  const isFixed = id === 'idiom' || words.every(isStopWord);
  const isVictim = (stem: string): boolean =>
    findPhrases(reading.lexicon, stem).some((term) => term.id === 'victim');
  const isSkippable = (token: Token): boolean =>
    isStopWord(token) || (kind !== 'need' && token.stems.some(isVictim));
  let allowedGap = 0;
  for (const token of reading.tokens.slice(startIndex)) {
    const phraseWord = words[match.words.length];
    if (phraseWord !== undefined && addToken(match, token, phraseWord)) {
      allowedGap = isFixed ? 0 : MAX_STOP_WORD_GAP;
    } else if (allowedGap > 0 && isSkippable(token)) {
      allowedGap -= 1;
    } else {
      break;
    }
  }
  return match.words.length === words.length ? match : null;
}

export function matchPhrases(reading: Reading): Match[] {
  const stemsByToken = reading.tokens.map(({ stems, candidates }) =>
    uniq([...stems, ...candidates.map(({ stem }) => stem)]),
  );
  const queryStems = new Set(stemsByToken.flat());
  return stemsByToken.flatMap((stems, index) =>
    stems
      .flatMap((stem) => findPhrases(reading.lexicon, stem))
      .filter(({ lastStem }) => queryStems.has(lastStem))
      .flatMap((phrase) => matchPhrase(phrase, reading, index) ?? []),
  );
}
