import type { Database } from '@/lib/database/database';
import { insertRows } from '@/lib/database/statements';
import { listAcronyms } from '@/lib/search/text/acronyms';
import { foldText } from '@/lib/search/text/foldText';

import { getLonBand } from './conditions';
import { getAbundantServiceTypeId } from '../abundantServiceTypes';
import { serializeSchedule } from '../openSchedules';
import { getResourceScope } from '../resourceScope';
import type { Resource } from '../types';

const TABLE_NAMES = ['resources', 'listings', 'text_index'] as const;

type RowByTable = Record<(typeof TABLE_NAMES)[number], object>;

/** Returns the folded `field` of `resource`, with one column for each language that it has. */
function foldField(resource: Resource, field: 'name' | 'description'): object {
  const texts = Object.entries(resource[field] ?? {});
  return Object.fromEntries(
    texts.map(([language, text]) => [`${field}_${language}`, foldText(text)]),
  );
}

function createRows(resource: Resource, key: number): RowByTable {
  const names = foldField(resource, 'name');
  return {
    resources: { resource_key: key, json: resource },
    listings: {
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
      ...names,
    },
    text_index: {
      rowid: key,
      city: foldText(resource.city ?? ''),
      acronyms: listAcronyms(resource.name.en).join(' '),
      ...names,
      ...foldField(resource, 'description'),
    },
  };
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
