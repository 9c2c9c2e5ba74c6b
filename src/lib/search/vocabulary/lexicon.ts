/**
 * A vocabulary as `npm run generate:lexicons` compiles it. A bucket of rows stays
 * one string, so that search builds no index and decodes only the rows it finds.
 */
export interface Lexicon {
  /** A row is `;text|~soundKey|stem|spelling|role|useCount;`. An empty field repeats `text`. */
  wordsByLength: string[];
  /** By the first two letters. A row is `;stem|`, then `kind id lastStem texts|` for each phrase that it begins. */
  stems: Partial<Record<string, string>>;
}

/** `negation` and `request` are kinds of stop word. A `name` is that of a person or a large town. */
export type WordRole = 'content' | 'stop' | 'negation' | 'request' | 'name';

export interface LexiconWord {
  text: string;
  soundKey: string;
  stem: string;
  /** The unfolded form, to show in a corrected query. */
  spelling: string;
  role: WordRole;
  /** The number of keywords that have the word. */
  useCount: number;
}

export interface Phrase {
  kind: 'need' | 'danger' | 'context' | 'concept' | 'language';
  id: string;
  /** Most queries lack the stem of the last word, which rules the phrase out. */
  lastStem: string;
  /** The words that a query must have, in this order. */
  texts: string[];
}

export function isStopWord({ role }: { role: WordRole | null }): boolean {
  return role === 'stop' || role === 'negation' || role === 'request';
}

function findRows(text: string, bucket = ''): string[] {
  const rows: string[] = [];
  let index = bucket.indexOf(text);
  while (index !== -1) {
    const endIndex = bucket.indexOf(';', index + 1);
    rows.push(bucket.slice(bucket.lastIndexOf(';', index) + 1, endIndex));
    index = bucket.indexOf(text, endIndex);
  }
  return rows;
}

function decodeWord(row: string): LexiconWord {
  const [text = '', sound = '', stem, spelling, role, count] = row.split('|');
  return {
    text,
    soundKey: sound.slice(1),
    stem: stem || text,
    spelling: spelling || text,
    role: role as WordRole,
    useCount: Number(count),
  };
}

export function findWord(lexicon: Lexicon, text: string): LexiconWord | null {
  const [row] = findRows(`;${text}|`, lexicon.wordsByLength[text.length]);
  return row === undefined ? null : decodeWord(row);
}

export function listLongerWords(lexicon: Lexicon, text: string): LexiconWord[] {
  const buckets = lexicon.wordsByLength.slice(text.length + 1);
  return buckets.flatMap((rows) => findRows(`;${text}`, rows)).map(decodeWord);
}

/** Returns the words about as long as `text` that share its first sound or its last two letters. */
export function listComparableWords(
  lexicon: Lexicon,
  text: string,
  soundKey: string,
): LexiconWord[] {
  const buckets = lexicon.wordsByLength.slice(text.length - 2, text.length + 3);
  return [`~${soundKey.charAt(0)}`, `${text.slice(-2)}|~`]
    .flatMap((part) => buckets.flatMap((rows) => findRows(part, rows)))
    .map(decodeWord);
}

export function hasStem(lexicon: Lexicon, stem: string): boolean {
  return lexicon.stems[stem.slice(0, 2)]?.includes(`;${stem}|`) ?? false;
}

export function findPhrases(lexicon: Lexicon, firstStem: string): Phrase[] {
  const bucket = lexicon.stems[firstStem.slice(0, 2)];
  const fields = findRows(`;${firstStem}|`, bucket)[0]?.split('|') ?? [];
  return fields.slice(1, -1).map((field) => {
    const [kind, id = '', lastStem = '', ...texts] = field.split(' ');
    return { kind: kind as Phrase['kind'], id, lastStem, texts };
  });
}
