export interface Sheet {
  /** The file path, followed by the sheet name if the file has several. */
  file: string;
  rows: string[][];
}

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  file: Sheet['file'];
  header: TableRow;
  /** The rows below the header, without empty rows and repeats of the header. */
  rows: TableRow[];
}

export interface Spreadsheet {
  tables: Table[];
  /** The `file` of each sheet that has content but no header. */
  ignoredSheets: string[];
}

export type HeaderPredicate = (cells: string[]) => boolean;
