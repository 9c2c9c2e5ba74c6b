import type { SourcePosition } from '../../problems';
import type { RowCells } from '../../rows/rowReader';
import type { ImportOrigin, SkipReason } from '../types';

/** One of the files that a publisher offers. */
export interface FileLayout<Heading extends string = string> {
  /** Names the file in a message. */
  description: string;
  downloadUrl: string;
  /** The first one identifies the file: no other layout or spreadsheet has it. */
  headings: readonly [Heading, ...Heading[]];
  /** These read as empty if the file lacks them. */
  optionalHeadings?: readonly Heading[];
  /** A download with far fewer rows is incomplete. */
  typicalRowCount: number;
}

export type SourceRecord<Heading extends string = string> = Record<
  Heading,
  string
>;

/** Maps every known value of a column to the reason to skip its row, or to null to keep it. */
type CodeTable = Record<string, SkipReason | null>;

/** Declares how one federal list becomes rows. `idPrefix` also names its `import` command. */
export interface FederalSource<
  Heading extends string = string,
> extends ImportOrigin {
  title: string;
  mainFile: FileLayout<Heading>;
  /** Adds columns to the record of `mainFile` that has the same number in `keyHeading`. */
  joinedFile?: FileLayout<Heading> & { keyHeading: NoInfer<Heading> };
  /** After this long, the publisher normally has a newer edition. */
  maxAgeMonths: number;
  /** The columns that classify a site. A value that its table lacks stops the import. */
  codeTables?: Partial<Record<NoInfer<Heading>, CodeTable>>;
  /** Returns the text of a date, or undefined if neither the record nor the file's name gives one. */
  getEditionDate?(
    record: SourceRecord<NoInfer<Heading>>,
    fileName: string,
  ): string | undefined;
  findSkipReason?(
    record: SourceRecord<NoInfer<Heading>>,
  ): SkipReason | undefined;
  /** Returns `id` without `idPrefix`, and no `sources` or `source_date`. */
  convertRecord(record: SourceRecord<NoInfer<Heading>>): RowCells;
}

/** Infers the headings of `source`, so that its rules can read no other column. */
export function defineSource<const Heading extends string>(
  source: FederalSource<Heading>,
): FederalSource {
  return source;
}

/** A downloaded file that has one of the layouts. */
export interface FederalFile {
  filePath: string;
  layout: FileLayout;
  records: { position: SourcePosition; record: SourceRecord }[];
}
