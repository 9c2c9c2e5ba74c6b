import { partition } from 'es-toolkit';

import { parseStatus } from '../cells/status';
import {
  formatPosition,
  MAX_LISTED_PROBLEM_COUNT,
  type Problem,
  type SourcePosition,
} from '../problems';
import {
  applyCorrection,
  indexCorrections,
  isCorrectionsFile,
} from './corrections';
import { type ParsedRow, parseRow } from './parseRow';
import { getCellText, RowReader } from './rowReader';
import type { ParsedFile, SourceFile, SourceRow } from './types';

export interface ParsedFiles {
  /** Only the open rows that have no problem. */
  files: ParsedFile[];
  /** The ids of all closed rows, valid or not. */
  closedIds: Set<string>;
  closedRows: ParsedRow[];
  correctedRows: Set<ParsedRow>;
  /** Includes closed rows and rows before their correction: neither change makes an address public. */
  confidentialRows: ParsedRow[];
  unusedCorrections: Set<SourceRow>;
  problems: Problem[];
}

function findRepeatedIds(rows: SourceRow[]): Problem[] {
  const positionsById = new Map<string, SourcePosition>();
  const problems: Problem[] = [];
  for (const { position, cells } of rows) {
    const id = getCellText(cells, 'id')?.toLowerCase();
    const firstPosition = id && positionsById.get(id);
    if (firstPosition) {
      problems.push({
        ...position,
        column: 'id',
        message: `This id is already used in ${formatPosition(firstPosition)}. Give the newer row its own id, or make the two rows one.`,
      });
    } else if (id) {
      positionsById.set(id, position);
    }
  }
  return problems;
}

function parseSourceRow({ position, cells, parseSourceDate }: SourceRow): {
  row: ParsedRow | null;
  isClosed: boolean;
  problems: Problem[];
} {
  const reader = new RowReader(position, cells);
  const isClosed = reader.readCell('status', parseStatus) === 'closed';
  const row = parseRow(reader, parseSourceDate);
  return { row, isClosed, problems: isClosed ? [] : reader.problems };
}

/** Applies the corrections among `sourceFiles` to the rows of the others, and parses those rows. */
export function parseFiles(sourceFiles: SourceFile[]): ParsedFiles {
  const [correctionFiles, listFiles] = partition(sourceFiles, ({ title }) =>
    isCorrectionsFile(title),
  );
  const allCorrections = correctionFiles.flatMap(({ rows }) => rows);
  const findCorrections = indexCorrections(allCorrections);
  const result: ParsedFiles = {
    files: [],
    closedIds: new Set(),
    closedRows: [],
    correctedRows: new Set(),
    confidentialRows: [],
    unusedCorrections: new Set(allCorrections),
    problems: [
      ...findRepeatedIds(allCorrections),
      ...findRepeatedIds(listFiles.flatMap(({ rows }) => rows)),
    ],
  };

  function recordIfConfidential(row: ParsedRow | null): void {
    if (row?.isConfidential) {
      result.confidentialRows.push(row);
    }
  }

  /** Returns the corrected row if it is open and valid. */
  function processRow(sourceRow: SourceRow): ParsedRow | null {
    if (result.problems.length > MAX_LISTED_PROBLEM_COUNT) {
      return null;
    }
    const corrections = findCorrections(sourceRow);
    const { row, isClosed, problems } = parseSourceRow(
      corrections.reduce(applyCorrection, sourceRow),
    );
    result.problems.push(...problems);
    recordIfConfidential(row);
    corrections.forEach((used) => result.unusedCorrections.delete(used));
    if (row && corrections.length > 0) {
      result.correctedRows.add(row);
    }
    if (corrections.length > 0 && row?.isConfidential !== false) {
      recordIfConfidential(parseSourceRow(sourceRow).row);
    }
    if (!isClosed) {
      return row;
    }
    result.closedIds.add(sourceRow.cells.id ?? '');
    if (row) {
      result.closedRows.push(row);
    }
    return null;
  }

  result.files = listFiles.map((file) => ({
    ...file,
    rows: file.rows.flatMap((row) => processRow(row) ?? []),
  }));
  return result;
}
