import type { Problem } from '../problems';

export interface TableRow {
  rowNumber: number;
  /** Passed through `cleanCell`. A row may have fewer cells than the header. */
  cells: string[];
}

export interface Sheet {
  /** The file path, followed by the sheet name if the file has several. */
  file: string;
  /** Only the rows that are not empty. */
  rows: TableRow[];
  /** What the text of the cells does not show, such as a hidden row. */
  problems: Problem[];
}

/** `rows` are those below the header, without repeats of the header. */
export interface Table extends Sheet {
  header: TableRow;
}

export interface Spreadsheet {
  tables: Table[];
  /** The `file` of each sheet that has content but no header. */
  ignoredSheets: string[];
}

export type HeaderPredicate = (cells: string[]) => boolean;
