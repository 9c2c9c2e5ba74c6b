import sql, { type Sql } from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';
import { listAcronyms } from '@/lib/search/text/acronyms';
import { foldText } from '@/lib/search/text/foldText';

import type { Resource } from '../types';

// The text is folded before it is indexed, so the tokenizer only splits at spaces.
export const TEXT_INDEX_SCHEMA = `
  CREATE VIRTUAL TABLE text_index USING fts5(
    ${LANGUAGES.map((code) => `name_${code}, description_${code}`).join()},
    city, acronyms, content = '', tokenize = 'ascii', detail = column, columnsize = 0
  );
  CREATE VIRTUAL TABLE text_index_terms USING fts5vocab(text_index, row);
  CREATE TABLE words (word TEXT PRIMARY KEY, resource_count INTEGER) WITHOUT ROWID;
  CREATE TABLE names (name TEXT, resource_key INTEGER, PRIMARY KEY (name, resource_key)) WITHOUT ROWID;`;

/** Runs after the last record. `text_index_terms` would count a word's records on each read. */
export const FILL_LOOKUP_TABLES = `
  INSERT INTO words SELECT term, doc FROM text_index_terms;
  INSERT OR IGNORE INTO names SELECT value, resource_key FROM listings, json_each(sort_names) ORDER BY value;`;

export function createTextIndexRow(resource: Resource, key: number): object {
  const row: Record<string, string | number> = {
    rowid: key,
    city: foldText(resource.city ?? ''),
    acronyms: listAcronyms(resource.name.en).join(' '),
  };
  for (const language of LANGUAGES) {
    row[`name_${language}`] = foldText(resource.name[language] ?? '');
    row[`description_${language}`] = foldText(
      resource.description?.[language] ?? '',
    );
  }
  return row;
}

/** A record has the word if it has `text`, one of `forms` or, if `isPrefix`, a word that begins with `text`. */
export interface TextWord {
  text: string;
  forms: string[];
  isPrefix: boolean;
}

/** A shorter prefix begins too many words to narrow a search, and is slow. */
const MIN_PREFIX_LENGTH = 3;

export function isSearchable({ text, isPrefix }: TextWord): boolean {
  return !isPrefix || text.length >= MIN_PREFIX_LENGTH;
}

/** Returns `text` as an FTS5 string, in which no character is syntax. */
function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** True for the records that have all `words` in `field`, in `language` or in English. */
export function matchText(
  field: 'name' | 'acronyms' | 'any',
  words: TextWord[],
  language: Language,
): Sql {
  const wordQueries = words
    .filter(isSearchable)
    .map(({ text, forms, isPrefix }) =>
      [quoteText(text) + (isPrefix ? '*' : ''), ...forms.map(quoteText)].join(
        ' OR ',
      ),
    );
  const name = `name_${language} name_en`;
  const any = `${name} description_${language} description_en city`;
  const columns = { name, any, acronyms: 'acronyms' }[field];
  const textQuery = `{${columns}}: ((${wordQueries.join(') AND (')}))`;
  return wordQueries.length === 0
    ? sql`FALSE`
    : sql`resource_key IN (SELECT rowid FROM text_index(${textQuery}))`;
}

const MAX_SIMILAR_WORD_COUNT = 100;

/**
 * Resolves with the indexed words that begin with `text`, then with those that
 * may be one edit from it, each the most frequent first. One edit leaves one half of a word intact.
 */
export async function listSimilarWords(
  database: Database,
  text: string,
): Promise<string[]> {
  const halfLength = Math.floor((text.length - 1) / 2);
  const ending = text.slice(halfLength + 1);
  const initial = text.slice(0, 1);
  const isCompletion = sql`substr(word, 1, ${text.length}) = ${text}`;
  const rows = await database.selectRows<{ word: string }>(sql`
    SELECT word FROM words
    WHERE word BETWEEN ${initial} AND ${`${initial}\uffff`} AND (${isCompletion} OR (
      abs(length(word) - ${text.length}) <= 1 AND (
        substr(word, 1, ${halfLength}) = ${text.slice(0, halfLength)} OR
        substr(word, ${-ending.length}) = ${ending})))
    ORDER BY word = ${text} DESC, ${isCompletion} DESC, resource_count DESC
    LIMIT ${MAX_SIMILAR_WORD_COUNT}`);
  return rows.map(({ word }) => word);
}
