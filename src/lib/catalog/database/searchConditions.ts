import { uniq } from 'es-toolkit/array';
import sql, { type Sql } from 'sql-template-tag';

import { matchAll, matchAny } from '@/lib/database/statements';
import { isSearchable } from '@/lib/search/normalizeQuery';

import { getShownName, matchList } from './conditions';
import type { Need, ResourceQuery, TextWord } from '../queryTypes';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '../serviceTypes';

/** Returns `text` as an FTS5 string, in which no character is syntax. */
function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** True for the records that have all `words` in the `columns` of `text_index`. */
function matchText(columns: string, words: TextWord[]): Sql {
  const terms = words.filter(isSearchable).map((word) => {
    const typedForm = quoteText(word.text) + (word.isPrefix ? '*' : '');
    return `(${[typedForm, ...(word.stems ?? []).map(quoteText)].join(' OR ')})`;
  });
  // FTS5 reads the index again for each repeat of a term.
  const textQuery = `{${columns}}: (${uniq(terms).join(' AND ')})`;
  return terms.length === 0
    ? sql`FALSE`
    : sql`resource_key IN (SELECT rowid FROM text_index(${textQuery}))`;
}

function matchNeed(need: Need, textColumns: string): Sql {
  const { serviceTypeIds, topicIds, categoryIds = [], words } = need;
  const parentIds = serviceTypeIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]);
  const offersService = matchAny([
    matchList(sql`service_type_ids`, serviceTypeIds),
    matchList(sql`category_ids`, categoryIds),
    words &&
      sql`${matchList(sql`category_ids`, uniq(parentIds))}
        AND (service_type_ids = '[]' OR ${matchText(textColumns, words)})`,
  ]);
  return sql`${matchList(sql`topic_ids`, topicIds)}
    OR (${offersService} AND (scope = 'local' OR topic_ids = '[]'))`;
}

/** Text counts in the language of `context` and in English. */
export function matchCriteria({ criteria = {}, context }: ResourceQuery): Sql {
  const { need, words, nameWords, wholeName, namePart, acronym } = criteria;
  const nameColumns = `name_${context.language} name_en`;
  const textColumns = `${nameColumns} description_${context.language} description_en city`;
  return matchAll([
    need && matchNeed(need, textColumns),
    words && matchText(textColumns, words),
    nameWords && matchText(nameColumns, nameWords),
    acronym !== undefined && matchText('acronyms', [{ text: acronym }]),
    wholeName !== undefined &&
      sql`resource_key IN (SELECT resource_key FROM names WHERE name = ${wholeName})`,
    namePart !== undefined &&
      sql`instr(name_en, ${namePart}) OR instr(${getShownName(context.language)}, ${namePart})`,
  ]);
}
