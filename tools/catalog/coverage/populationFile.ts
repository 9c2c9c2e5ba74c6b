import type { ZipRecord } from '@/lib/geo/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { createFileError, InputError, type Problem } from '../problems';
import { readTables } from '../spreadsheet/readTables';

const ZIP_HEADING_PATTERN = /^(?:zip|zcta)/i;

export interface Population {
  /** The headings of the groups of residents that the file counts. */
  groupNames: string[];
  areas: {
    /** Null if the app does not know the ZIP code. */
    zipRecord: ZipRecord | null;
    /** In the order of `groupNames`. */
    residentCounts: number[];
  }[];
}

/** Reads a spreadsheet whose first column holds ZIP codes and whose other columns count residents. */
export async function readPopulationFile(
  filePath: string,
): Promise<Population> {
  const {
    tables: [table],
  } = await readTables(
    filePath,
    ([firstCell = '', secondCell]) =>
      ZIP_HEADING_PATTERN.test(firstCell) && Boolean(secondCell),
  );
  if (!table || table.rows.length === 0) {
    throw createFileError(
      filePath,
      'No population was found. Head the first column "zip", and put a number of residents in each other column.',
    );
  }

  const groupNames = table.header.cells.slice(1).filter(Boolean);
  const problems: Problem[] = [];
  const areas = table.rows.map(({ rowNumber, cells }) => ({
    // Excel strips a ZIP code's leading zeros.
    zipRecord: bundledZipLookup.findByZip((cells[0] ?? '').padStart(5, '0')),
    residentCounts: groupNames.map((column) => {
      const text = cells[table.header.cells.indexOf(column)] ?? '';
      const count = Number(text.replace(/,(?=\d{3}\b)/g, ''));
      if (!Number.isFinite(count) || count < 0) {
        const message = `"${text}" is not a number of residents.`;
        problems.push({ file: table.file, rowNumber, column, message });
      }
      return count;
    }),
  }));
  if (problems.length > 0) {
    throw new InputError(problems);
  }
  return { groupNames, areas };
}
