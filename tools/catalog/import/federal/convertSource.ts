import path from 'node:path';

import { createDateParser } from '../../cells/date';
import { createFileError, InputError, type Problem } from '../../problems';
import { RowReader } from '../../rows/rowReader';
import { collectRows } from '../collectRows';
import type { ImportResult, SkipReason, SourceRow } from '../types';
import type {
  FederalFile,
  FederalSource,
  FileLayout,
  SourceRecord,
} from './types';

type Records = FederalFile['records'];

/** What a publisher writes in place of a street that it keeps secret. */
const WITHHELD_STREET_PATTERN = /confidential|undisclosed|withheld|suppressed/i;

export interface Conversion extends ImportResult {
  /** `YYYY-MM-DD`, or undefined if the files do not say. */
  editionDate: string | undefined;
}

/** Returns the one of `files` that has `layout`. Throws an InputError if none or several do. */
function selectFile(files: FederalFile[], layout: FileLayout): FederalFile {
  const [file, secondFile] = files.filter((item) => item.layout === layout);
  if (!file) {
    throw createFileError(
      files.map(({ filePath }) => filePath).join(', '),
      `This list also needs ${layout.description}. Download it from ${layout.downloadUrl}`,
    );
  }
  if (secondFile) {
    throw createFileError(
      secondFile.filePath,
      `This file and ${file.filePath} are both ${layout.description}. Keep only the newer one.`,
    );
  }
  return file;
}

function joinRecords(
  records: Records,
  { layout, records: joinedRecords }: FederalFile,
  keyHeading: string,
): Records {
  // As numbers, keys match even if Excel has stripped their leading zeros.
  const joinedRecordsByKey = new Map(
    joinedRecords.map(({ record }) => [Number(record[keyHeading]), record]),
  );
  const emptyRecord = Object.fromEntries(
    layout.headings.map((heading) => [heading, '']),
  );
  return records.map(({ position, record }) => ({
    position,
    record: {
      ...(joinedRecordsByKey.get(Number(record[keyHeading])) ?? emptyRecord),
      ...record,
    },
  }));
}

/** Throws an InputError that names each unknown code at its first row. */
function assertKnownCodes(
  { codeTables = {} }: FederalSource,
  records: Records,
): void {
  const problems: Problem[] = [];
  for (const [heading, codeTable = {}] of Object.entries(codeTables)) {
    const seenCodes = new Set(['', ...Object.keys(codeTable)]);
    for (const { position, record } of records) {
      const code = record[heading] ?? '';
      if (!seenCodes.has(code)) {
        seenCodes.add(code);
        problems.push({
          ...position,
          column: heading,
          message: `The importer does not know the type "${code}", so it cannot tell whether such sites are open to the public. Keep the previous edition, and ask a developer to add the type.`,
        });
      }
    }
  }
  if (problems.length > 0) {
    throw new InputError(problems);
  }
}

function findSkipReasonByCode(
  { codeTables = {}, mainFile }: FederalSource,
  record: SourceRecord,
): SkipReason | undefined {
  const reasons = Object.entries(codeTables).map(([heading, codeTable]) =>
    record[heading] === '' && mainFile.headings.includes(heading)
      ? 'type or status not reported'
      : codeTable?.[record[heading] ?? ''],
  );
  return reasons.find(Boolean) ?? undefined;
}

function convertRecord(
  source: FederalSource,
  { position, record }: Records[number],
  editionDate: string | undefined,
): SourceRow {
  const cells = source.convertRecord(record);
  const hasAddress =
    cells.street && !WITHHELD_STREET_PATTERN.test(cells.street);
  return {
    position,
    cells: {
      ...cells,
      id: cells.id && `${source.idPrefix}-${cells.id.toLowerCase()}`,
      sources: source.source,
      source_date: editionDate,
    },
    skipReason:
      findSkipReasonByCode(source, record) ??
      source.findSkipReason?.(record) ??
      (hasAddress || cells.is_confidential ? undefined : 'no public address'),
  };
}

function readEditionDate(
  source: FederalSource,
  { filePath, records: [firstRecord] }: FederalFile,
): string | undefined {
  const text =
    firstRecord &&
    source.getEditionDate?.(firstRecord.record, path.basename(filePath));
  return new RowReader({ file: filePath }, { source_date: text })
    .readCell('source_date', createDateParser('monthFirst'))
    ?.slice(0, 10);
}

/** Converts the downloaded `files` of `source`. Throws an InputError if they cannot be trusted. */
export function convertSource(
  source: FederalSource,
  files: FederalFile[],
): Conversion {
  const { mainFile, joinedFile } = source;
  const file = selectFile(files, mainFile);
  const records = joinedFile
    ? joinRecords(
        file.records,
        selectFile(files, joinedFile),
        joinedFile.keyHeading,
      )
    : file.records;
  assertKnownCodes(source, records);

  const editionDate = readEditionDate(source, file);
  const result = collectRows(
    records.map((record) => convertRecord(source, record, editionDate)),
  );
  if (result.rows.length === 0) {
    throw createFileError(
      file.filePath,
      `This file has no site that can be listed. Download it again from ${mainFile.downloadUrl}`,
    );
  }
  return { ...result, editionDate };
}
