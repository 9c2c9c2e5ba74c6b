import path from 'node:path';

import { type Column, COLUMNS } from './columns';
import { getCellText, type RowCells } from './rowReader';
import type { SourceRow } from './types';
import { splitIds } from '../cells/list';

/** Empties a cell. An empty cell of a correction changes nothing. */
const CLEAR_PATTERN = /^\(clear\)$/i;

/** The cells that describe the old address once a column is corrected. */
const OUTDATED_COLUMNS_BY_COLUMN: Partial<Record<Column, Column[]>> = {
  street: ['lat', 'lon'],
  zip: ['city', 'lat', 'lon'],
};

export function isCorrectionsFile(filePath: string): boolean {
  return /^corrections/i.test(path.basename(filePath));
}

/** Returns a function that finds the `corrections` that name a row's id or one of its alias ids. */
export function indexCorrections(
  corrections: SourceRow[],
): (row: SourceRow) => SourceRow[] {
  const correctionsById = new Map(
    corrections.map((row) => [row.cells.id?.toLowerCase(), row]),
  );
  // The correction of the main id comes last, so that it wins.
  return ({ cells }) =>
    [...splitIds(cells.alias_ids ?? ''), cells.id].flatMap(
      (id) => (id && correctionsById.get(id.toLowerCase())) || [],
    );
}

/** Returns `row` with the cells of `correction`, and at its position: the editor can change only that file. */
export function applyCorrection(
  row: SourceRow,
  correction: SourceRow,
): SourceRow {
  const outdatedCells: RowCells = {};
  const newCells: RowCells = {};
  for (const column of COLUMNS) {
    const text = getCellText(correction.cells, column);
    if (text === undefined || column === 'id') {
      continue;
    }
    newCells[column] = CLEAR_PATTERN.test(text) ? '' : text;
    if (text !== row.cells[column]) {
      for (const outdatedColumn of OUTDATED_COLUMNS_BY_COLUMN[column] ?? []) {
        outdatedCells[outdatedColumn] = '';
      }
    }
  }
  return {
    position: correction.position,
    cells: { ...row.cells, ...outdatedCells, ...newCells },
    parseSourceDate: (newCells.source_date ? correction : row).parseSourceDate,
  };
}
