import type { RowCells } from '../rows/rowReader';
import { createBuildingKey } from '../rows/streetWords';
import { createLookupKey } from '../text';
import { cleanRow } from './cleanRow';
import type {
  ImportedRow,
  ImportResult,
  SkippedRow,
  SkipReason,
  SourceRow,
} from './types';

const SHELTER_REASON: SkipReason = 'domestic-violence site or shelter';

function createAddressKey({ street = '', city = '', state }: RowCells): string {
  return [createBuildingKey(street), createLookupKey(city), state].join('|');
}

/** The lowest id comes first, then the shortest name, whatever order the publisher's file has. */
function compareRows(
  { cells: left }: ImportedRow,
  { cells: right }: ImportedRow,
): number {
  if (left.id !== right.id) {
    return (left.id ?? '') < (right.id ?? '') ? -1 : 1;
  }
  return (left.name?.length ?? 0) - (right.name?.length ?? 0);
}

function uniteLists(...lists: (string | undefined)[]): string {
  const items = lists.flatMap((list) => (list ? list.split(';') : []));
  return [...new Set(items)].join(';');
}

function mergeRepeat(cells: RowCells, repeat: RowCells): RowCells {
  return {
    ...cells,
    alias_ids: uniteLists(
      cells.alias_ids,
      repeat.id === cells.id ? '' : repeat.id,
    ),
    service_types: uniteLists(cells.service_types, repeat.service_types),
    languages: uniteLists(cells.languages, repeat.languages),
    phone: cells.phone ?? repeat.phone,
    website: cells.website ?? repeat.website,
  };
}

/** Merges the rows that have the same id, or the same name and address. */
function mergeRepeats(
  rows: ImportedRow[],
): Pick<ImportResult, 'rows' | 'skippedRows'> {
  const firstRowsByKey = new Map<string, ImportedRow>();
  const skippedRows: SkippedRow[] = [];
  for (const { position, cells } of [...rows].sort(compareRows)) {
    const idKey = `id|${cells.id}`;
    const siteKey = `${createLookupKey(cells.name ?? '')}|${createAddressKey(cells)}`;
    const firstRow = firstRowsByKey.get(idKey) ?? firstRowsByKey.get(siteKey);
    if (firstRow) {
      firstRow.cells = mergeRepeat(firstRow.cells, cells);
      skippedRows.push({
        position,
        reason: 'repeats another row',
        problems: [],
      });
    }
    const row = firstRow ?? { position, cells };
    firstRowsByKey.set(idKey, row).set(siteKey, row);
  }
  return { rows: [...new Set(firstRowsByKey.values())], skippedRows };
}

/** Cleans an importer's rows, merges their repeats, and records everything that it leaves out. */
export function collectRows(sourceRows: SourceRow[]): ImportResult {
  const shelterAddressKeys = new Set(
    sourceRows
      .filter(
        ({ cells, skipReason }) =>
          skipReason === SHELTER_REASON && cells.street,
      )
      .map(({ cells }) => createAddressKey(cells)),
  );

  const result: ImportResult = { rows: [], skippedRows: [], emptiedCells: [] };
  for (const row of sourceRows) {
    const { position, skipReason } = row;
    if (skipReason || shelterAddressKeys.has(createAddressKey(row.cells))) {
      const reason = skipReason ?? SHELTER_REASON;
      result.skippedRows.push({ position, reason, problems: [] });
      continue;
    }
    const { cells, problems } = cleanRow(row);
    if (cells) {
      result.rows.push({ position, cells });
      result.emptiedCells.push(...problems);
    } else {
      const reason = 'unreadable id, name or address';
      result.skippedRows.push({ position, reason, problems });
    }
  }

  const { rows, skippedRows } = mergeRepeats(result.rows);
  return {
    ...result,
    rows,
    skippedRows: result.skippedRows.concat(skippedRows),
  };
}
