export interface Sheet {
  /** The file path, followed by the sheet name if the file has several. */
  file: string;
  /** True for a semicolon-delimited file, which Excel writes only with non-US regional settings. */
  hasForeignLocale: boolean;
  rows: string[][];
}

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table extends Omit<Sheet, 'rows'> {
  header: TableRow;
  /** The rows below the header, without empty rows and repeats of the header. */
  rows: TableRow[];
}

export type HeaderPredicate = (cells: string[]) => boolean;
