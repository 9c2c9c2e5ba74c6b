import type { Database } from '@/lib/database/database';
import { insertRows } from '@/lib/database/statements';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import { listAcronyms } from '@/lib/search/text/acronyms';
import { foldText, splitFoldedWords } from '@/lib/search/text/foldText';
import { getStemTerm } from '@/lib/search/text/grammar';

import { getLonBand } from './conditions';
import { getAbundantServiceTypeId } from '../abundantServiceTypes';
import { serializeSchedule } from '../openSchedules';
import { getResourceScope } from '../resourceScope';
import type { Resource } from '../types';

const TABLE_NAMES = ['resources', 'listings', 'text_index'] as const;

type RowByTable = Record<(typeof TABLE_NAMES)[number], object>;

function createRows(resource: Resource, key: number): RowByTable {
  const listing: Record<string, unknown> = {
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
  const texts: Record<string, unknown> = {
    rowid: key,
    city: foldText(resource.city ?? ''),
    acronyms: listAcronyms(resource.name.en).join(' '),
  };
  for (const field of ['name', 'description'] as const) {
    for (const [language, text] of Object.entries(resource[field] ?? {})) {
      const { grammar } = LOCALES[language as Language];
      const foldedText = foldText(text);
      // "L'hôpital" folds to one word, but has the stems of two.
      const words = splitFoldedWords(text.replace(/['’]/g, ' '));
      const stems = words.map((word) => getStemTerm(grammar, word));
      texts[`${field}_${language}`] = [foldedText, ...stems].join(' ');
      if (field === 'name') {
        listing[`name_${language}`] = foldedText;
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
  for (const tableName of TABLE_NAMES) {
    const rows = batch.map((rowByTable) => rowByTable[tableName]);
    await insertRows(database, tableName, rows);
  }
}
