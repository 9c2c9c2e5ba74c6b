import type { Problem, SourcePosition } from '../problems';
import type { RowCells } from '../rows/rowReader';

/** Labels a count in the import report. */
export type SkipReason =
  | 'administrative or storage site'
  | 'closed'
  | 'domestic-violence site or shelter'
  | 'for-profit or private'
  | 'hidden, struck through or not calculated'
  | 'jail or prison'
  | 'mobile, online or by mail'
  | 'more cells than headings'
  | 'no help with the cost'
  | 'no public address'
  | 'no service that the app lists'
  | 'no service type in the mapping'
  | 'not open to everyone'
  | 'nursing home'
  | 'pharmacy or other single service'
  | 'possible shelter or residence'
  | 'possibly part of a shelter'
  | 'private home or person'
  | 'repeats another row'
  | 'school'
  | 'seasonal'
  | 'type or status not reported'
  | 'unreadable id, name or address';

/** A row in the editor's columns, with its position in the publisher's file. */
export interface ImportedRow {
  position: SourcePosition;
  cells: RowCells;
}

/** A converted row that is not yet validated. */
export interface SourceRow extends ImportedRow {
  /** Set if the importer's own rules exclude the row. */
  skipReason?: SkipReason;
}

export interface SkippedRow {
  position: SourcePosition;
  reason: SkipReason;
  /** The faults in required cells, if those are the reason. */
  problems: Problem[];
}

export interface ImportResult {
  /** In the order of their ids. Each passes the checks of `build`. */
  rows: ImportedRow[];
  skippedRows: SkippedRow[];
  /** The fault of each optional cell that was left empty. */
  emptiedCells: Problem[];
}

/** What every row of one import has in common. */
export interface ImportOrigin {
  /** Each id starts with this and a hyphen. */
  idPrefix: string;
  /** The text of the `sources` cell. */
  source: string;
}
