import type { SourcePosition } from '../problems';
import type { ParsedRow } from './parseRow';
import type { RowCells } from './rowReader';

/** A row in the editor's columns whose cells are not yet parsed. */
export interface SourceRow {
  position: SourcePosition;
  cells: RowCells;
  /** Reads a date in the day and month order of the row's table. */
  parseSourceDate: (text: string) => string;
}

interface InputFile<Row> {
  /** A file path, or the name of a federal list. */
  title: string;
  /** True if the editor changes its rows through corrections. */
  isImported: boolean;
  rows: Row[];
  /** Tell the editor what was left out, and how an unclear part was read. */
  notices: string[];
}

export type SourceFile = InputFile<SourceRow>;

export type ParsedFile = InputFile<ParsedRow>;
