import type { Database } from '@/lib/database/database';
import { insertRows } from '@/lib/database/statements';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import { listAcronyms } from '@/lib/search/text/acronyms';
import { foldText, splitFoldedWords } from '@/lib/search/text/foldText';
import { listStemTerms } from '@/lib/search/text/grammar';

import { getLonBand } from './conditions';
import { getAbundantServiceTypeId } from '../abundantServiceTypes';
import { serializeSchedule } from '../openSchedules';
import { getResourceScope } from '../resourceScope';
import type { Resource } from '../types';

type Row = Record<string, unknown>;

/** Returns the row of `resource` in each table. */
function createRows(resource: Resource, key: number): Record<string, Row> {
  const listing: Row = {
    scope: getResourceScope(resource),
    lon_band: getLonBand(resource.lon ?? 0),
    lat: resource.lat ?? 0,
    lon: resource.lon ?? 0,
    resource_key: key,
    category_ids: resource.categoryIds,
    service_type_ids: resource.serviceTypeIds ?? [],
    topic_ids: resource.topicIds ?? [],
    service_states: resource.serviceStates ?? [],
    language_codes: resource.languagesSpoken,
    state: resource.state,
    cost_type: resource.costType,
    has_phone: resource.phone !== undefined,
    abundant_service_type_id: getAbundantServiceTypeId(resource),
    schedule: serializeSchedule(resource),
  };
  const texts: Row = {
    rowid: key,
    city: foldText(resource.city ?? ''),
    acronyms: listAcronyms(resource.name.en).join(' '),
  };
  for (const field of ['name', 'description'] as const) {
    for (const [language, text] of Object.entries(resource[field] ?? {})) {
      const { grammar } = LOCALES[language as Language];
      const words = splitFoldedWords(text);
      const terms = [...words, ...listStemTerms(grammar, words)];
      texts[`${field}_${language}`] = terms.join(' ');
      if (field === 'name') {
        listing[`name_${language}`] = words.join(' ');
      }
    }
  }
  const record = { resource_key: key, json: resource };
  return { resources: record, listings: listing, text_index: texts };
}

/** Writes `resources` to every table, under consecutive keys from `firstKey`. */
export async function insertResources(
  database: Database,
  resources: readonly Resource[],
  firstKey: number,
): Promise<void> {
  const batch = resources.map((item, index) =>
    createRows(item, firstKey + index),
  );
  for (const tableName of ['resources', 'listings', 'text_index']) {
    const rows = batch.map((rowByTable) => rowByTable[tableName] ?? {});
    await insertRows(database, tableName, rows);
  }
}
