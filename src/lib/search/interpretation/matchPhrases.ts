import { isSubset, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Word } from '../normalizeQuery';
import { type Candidate, SCORE_BY_KIND } from '../spelling/candidates';
import type { Reading, Token } from '../spelling/correctSpelling';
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
const TYPED_KINDS: Candidate['kind'][] = ['exact', 'inflection'];

/** A vocabulary phrase in a query. */
export interface Match<Id extends string = string> {
  kind: Phrase['kind'];
  id: Id;
  reading: Reading;
  words: Word[];
  /** `words` without the stop words. */
  contentWords: Word[];
  /** The completions and corrections that the match needs. */
  repairs: Candidate[];
  /** True if no content word is as the user typed it. */
  isGuess: boolean;
  /** The sum of SCORE_BY_KIND over `words`. */
  score: number;
}

export type Keyword = Match<TopicId>;

export function listWords(matches: Match[]): Word[] {
  return matches.flatMap(({ words }) => words);
}

export function sharesWord(match: Match, words: Word[]): boolean {
  return match.words.some((word) => words.includes(word));
}

/** Returns true if `words` include all that carries the meaning of `match`. */
export function isCoveredBy(match: Match, words: Word[]): boolean {
  return sharesWord(match, words) && isSubset(words, match.contentWords);
}

/** Returns the way in which `token` can be `entry`, if it has one. */
function matchWord(token: Token, entry: LexiconWord): Candidate | undefined {
  const { word, stems, candidates } = token;
  // Stemming must not turn "aid" into "AIDS", or the stop word "new" into "news".
  const isTyped =
    /^[A-Z]+S$/.test(entry.spelling) ||
    (isStopWord(token) && !isStopWord(entry))
      ? word.text === entry.text.replace('*', '')
      : stems.includes(entry.stem);
  const kind = word.text.endsWith(entry.text) ? 'exact' : 'inflection';
  return isTyped
    ? { ...entry, word, kind }
    : candidates.find(({ stem }) => stem === entry.stem);
}

/** Returns the match of `phrase` that begins at the token at `index`, or else nothing. */
function matchPhrase(phrase: Phrase, reading: Reading, index: number): Match[] {
  const { kind, id, texts } = phrase;
  const { lexicon, tokens } = reading;
  const entries = texts.flatMap((text) => findWord(lexicon, text) ?? []);
  // An idiom hides danger, so "kill time" must not match "kill me this time".
  const isFixed = id === 'idiom' || entries.every(isStopWord);
  const isVictim = (stem: string): boolean =>
    findPhrases(lexicon, stem).some((term) => term.id === 'victim');
  const isSkippable = (token: Token): boolean =>
    isStopWord(token) || (kind !== 'need' && token.stems.some(isVictim));

  const parts: Candidate[] = [];
  let allowedGap = 0;
  for (const token of tokens.slice(index)) {
    const entry = entries[parts.length];
    const part = entry && matchWord(token, entry);
    if (part !== undefined) {
      parts.push(part);
      allowedGap = isFixed ? 0 : MAX_STOP_WORD_GAP;
    } else if (allowedGap > 0 && isSkippable(token)) {
      allowedGap -= 1;
    } else {
      break;
    }
  }
  // The name of a language has one form: "Somalis" is not "Somali".
  const isInexact =
    kind === 'language' && parts.some((part) => part.kind !== 'exact');
  if (parts.length < entries.length || isInexact) {
    return [];
  }

  const words = parts.map(({ word }) => word);
  const contentWords = parts.flatMap((part) =>
    isStopWord(part) ? [] : part.word,
  );
  const repairs = parts.filter((part) => !TYPED_KINDS.includes(part.kind));
  const repairedWords = repairs.map(({ word }) => word);
  const isGuess = repairs.length > 0 && isSubset(repairedWords, contentWords);
  const score = sumBy(parts, (part) => SCORE_BY_KIND[part.kind]);
  return [{ kind, id, reading, words, contentWords, repairs, isGuess, score }];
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
      .flatMap((phrase) => matchPhrase(phrase, reading, index)),
  );
}
