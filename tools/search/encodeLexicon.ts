import { groupBy, mapValues, orderBy } from 'es-toolkit';

import type {
  Lexicon,
  LexiconWord,
  Phrase,
} from '@/lib/search/vocabulary/lexicon';

function encodeBucket(rows: string[][]): string {
  const rowTexts = rows.map((fields) => fields.join('|'));
  return ['', ...rowTexts, ''].join(';');
}

function listWordFields({
  text,
  soundKey,
  stem,
  spelling,
  role,
  useCount,
}: LexiconWord): string[] {
  const omitCopy = (field: string): string => (field === text ? '' : field);
  // Punctuation around a word could be one of the separators.
  const bareSpelling = spelling.replace(
    /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu,
    '',
  );
  return [
    text,
    `~${soundKey}~`,
    omitCopy(stem),
    omitCopy(bareSpelling),
    role,
    String(useCount),
  ];
}

function listStemFields([stem, phrases]: [string, Phrase[]]): string[] {
  const phraseFields = phrases.map(({ kind, id, lastStem, texts }) =>
    [kind, id, lastStem, ...texts].join(' '),
  );
  return [stem, ...phraseFields, ''];
}

export function encodeLexicon(
  words: LexiconWord[],
  phrasesByStem: Map<string, Phrase[]>,
): Lexicon {
  const wordsByLength = groupBy(
    orderBy(words, ['useCount', 'text'], ['desc', 'asc']),
    ({ text }) => text.length,
  );
  const maxLength = Math.max(...words.map(({ text }) => text.length));
  return {
    wordsByLength: Array.from({ length: maxLength + 1 }, (_, length) =>
      encodeBucket((wordsByLength[length] ?? []).map(listWordFields)),
    ),
    stems: mapValues(
      groupBy([...phrasesByStem], ([stem]) => stem.slice(0, 2)),
      (entries) => encodeBucket(entries.map(listStemFields).sort()),
    ),
  };
}
