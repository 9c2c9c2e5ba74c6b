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

function createListingRow(resource: Resource, key: number): object {
  const names = Object.entries(resource.name).map(([language, name]) => [
    `name_${language}`,
    foldText(name),
  ]);
  return {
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
    ...Object.fromEntries(names),
  };
}

function createTextRow(resource: Resource, key: number): object {
  const row: Record<string, unknown> = {
    rowid: key,
    city: foldText(resource.city ?? ''),
    acronyms: listAcronyms(resource.name.en).join(' '),
  };
  for (const field of ['name', 'description'] as const) {
    for (const [language, text] of Object.entries(resource[field] ?? {})) {
      const { grammar } = LOCALES[language as Language];
      // "L'hôpital" folds to one word, but has the stems of two.
      const words = splitFoldedWords(text.replace(/['’]/g, ' '));
      const stems = words.map((word) => getStemTerm(grammar, word));
      row[`${field}_${language}`] = [foldText(text), ...stems].join(' ');
    }
  }
  return row;
}

const ROW_FACTORY_BY_TABLE = {
  resources: (json: Resource, key: number) => ({ resource_key: key, json }),
  listings: createListingRow,
  text_index: createTextRow,
};

/** Writes `resources` to every table, under consecutive keys from `firstKey`. */
export async function insertResources(
  database: Database,
  resources: readonly Resource[],
  firstKey: number,
): Promise<void> {
  for (const [tableName, createRow] of Object.entries(ROW_FACTORY_BY_TABLE)) {
    const rows = resources.map((item, index) =>
      createRow(item, firstKey + index),
    );
    await insertRows(database, tableName, rows);
  }
}
