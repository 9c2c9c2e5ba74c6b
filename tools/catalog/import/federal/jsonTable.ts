import { z } from 'zod';

import { decodeText } from '../../decodeText';
import { createFileError } from '../../problems';
import { cleanCell } from '../../spreadsheet/cleanCell';
import type { Table } from '../../spreadsheet/types';

const cellSchema = z
  .union([z.string(), z.number().transform(String)])
  .catch('');

const recordListSchema = z.array(z.record(z.string(), cellSchema));

function parseRecords(file: string, bytes: Buffer): Record<string, string>[] {
  try {
    return recordListSchema.parse(JSON.parse(decodeText(bytes)));
  } catch {
    throw createFileError(
      file,
      'This JSON list is damaged, or its download was cut short. Download it again.',
    );
  }
}

/** Converts a JSON list of flat records to a table. A row's number is its position in the list. */
export function parseJsonTable(file: string, bytes: Buffer): Table {
  const records = parseRecords(file, bytes);
  const headings = Object.keys(records[0] ?? {});
  return {
    file,
    header: { rowNumber: 0, cells: headings },
    rows: records.map((record, index) => ({
      rowNumber: index + 1,
      cells: headings.map((heading) => cleanCell(record[heading] ?? '')),
    })),
    problems: [],
  };
}
