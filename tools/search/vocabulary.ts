import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Language } from '@/lib/i18n/languages';
import concepts from '@/lib/search/tables/concepts.json';
import { TOPIC_IDS } from '@/lib/search/vocabulary/topics';

/** Returns each phrase that `pattern` stands for: "{a|b} c" gives "a c" and "b c". */
export function expandAlternatives(pattern: string): string[] {
  const group = /\{([^{}]*)\}/.exec(pattern);
  if (group === null) {
    return [pattern.replace(/ +/g, ' ').trim()];
  }
  return (group[1] ?? '')
    .split('|')
    .flatMap((alternative) =>
      expandAlternatives(pattern.replace(group[0], alternative)),
    );
}

const phrasesSchema = z
  .array(z.string())
  .transform((patterns) => patterns.flatMap(expandAlternatives))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[^{|}]+$/, 'A phrase is empty or has an unpaired brace'),
    ),
  );

const vocabularySchema = z.strictObject({
  stopWords: phrasesSchema,
  requestWords: phrasesSchema,
  negationWords: phrasesSchema,
  ordinaryWords: phrasesSchema,
  keywords: z.partialRecord(z.enum(TOPIC_IDS), phrasesSchema),
  concepts: z.record(z.enum(Object.keys(concepts)), phrasesSchema),
});

/** One language's search words in natural spelling. docs/search.md describes each field. */
export type Vocabulary = z.infer<typeof vocabularySchema>;

export function getLocaleFilePath(
  language: Language,
  fileName: string,
): string {
  return path.join(__dirname, '../../src/lib/i18n/locales', language, fileName);
}

export function readVocabulary(language: Language): Vocabulary {
  const filePath = getLocaleFilePath(language, 'vocabulary.json');
  const result = vocabularySchema.safeParse(
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  if (!result.success) {
    throw new Error(
      `${filePath} is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
