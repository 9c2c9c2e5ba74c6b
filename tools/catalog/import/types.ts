import type { RowCells } from '../rows/rowReader';

/** Labels a count in the import report. */
export type SkipReason =
  | 'administrative or storage site'
  | 'closed'
  | 'coordinates far from the ZIP code'
  | 'domestic-violence site or shelter'
  | 'jail or prison'
  | 'mobile or by mail'
  | 'no public address or coordinates'
  | 'nursing home'
  | 'pharmacy or other single service'
  | 'possible shelter or residence'
  | 'repeats a name and address'
  | 'school'
  | 'seasonal'
  | 'unreadable id, name or address';

/** Converts one publisher's file. */
export interface Importer<Heading extends string = string> {
  /** Names the file in an error message. */
  fileDescription: string;
  /** Any other column that the file lacks reads as empty. */
  requiredHeadings: readonly Heading[];
  findSkipReason(getCell: (heading: Heading) => string): SkipReason | undefined;
  convertRow(getCell: (heading: Heading) => string): RowCells;
}
