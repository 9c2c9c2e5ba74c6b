import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import { foldText, splitFoldedWords } from '@/lib/search/text/foldText';

import { createListedResource } from '../listedResource';
import type { ListedResource, QueryContext } from '../queryTypes';
import type { Resource } from '../types';

// The text is folded before it is indexed, so the tokenizer only splits at spaces.
export const TEXT_INDEX_SCHEMA = `
  CREATE VIRTUAL TABLE text_index USING fts5(
    name, city, description, content = '', tokenize = 'ascii'
  );`;

export function createTextIndexRow(resource: Resource, key: number): object {
  return {
    rowid: key,
    name: foldText(Object.values(resource.name).join(' ')),
    city: foldText(resource.city ?? ''),
    description: foldText(Object.values(resource.description ?? {}).join(' ')),
  };
}

export interface TextQuery {
  text: string;
  context: QueryContext;
  limit: number;
}

/** Resolves with the resources that hold every word of `text`, best match first. */
export async function findByText(
  database: Database,
  { text, context, limit }: TextQuery,
): Promise<ListedResource[]> {
  // A folded word has no quotation mark, so it cannot end its FTS5 string.
  const matchText = `"${splitFoldedWords(text).join('" "')}"`;
  const rows = await database.selectRows<{ json: string }>(sql`
    SELECT json FROM text_index(${matchText})
    JOIN resources ON resource_key = text_index.rowid
    ORDER BY rank LIMIT ${limit}`);
  return rows.map(({ json }) =>
    createListedResource(JSON.parse(json), context.origin),
  );
}
