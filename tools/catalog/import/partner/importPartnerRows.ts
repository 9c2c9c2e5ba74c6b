import { sortBy } from 'es-toolkit';

import { revealsLocation } from '../../confidential/locationText';
import {
  formatProblem,
  InputError,
  MAX_LISTED_PROBLEM_COUNT,
  type Problem,
} from '../../problems';
import { splitWords } from '../../rows/nameWords';
import { formatCount, formatNumber } from '../../text';
import { collectRows } from '../collectRows';
import type { ImportResult } from '../types';
import { writeImport } from '../writeImport';
import { protectShelters } from './confidentiality';
import { formatRow } from './formatRow';
import { completeState, completeZip, inferListState } from './locations';
import { assignIds } from './partnerIds';
import { uniteRepeatedHours } from './repeatedHours';
import { skipExposedRows } from './skipExposedRows';
import type { PartnerOptions, PartnerRow } from './types';

interface PartnerImport {
  /** Starts each id, so that none equals the id of a federal row. */
  format: 'list' | 'hsds';
  inputPath: string;
  rows: PartnerRow[];
  /** If true, a row with no location is help by phone or online. If false, it is incomplete. */
  allowsRemoteServices: boolean;
}

/** A confidential row cannot hold a name such as "211 Metro", which looks like a street. */
function addSource(row: PartnerRow, source: string): PartnerRow {
  return row.cells.is_confidential === 'yes' && revealsLocation(source)
    ? row
    : { ...row, cells: { ...row.cells, sources: source } };
}

function resolveMissingLocation(
  row: PartnerRow,
  allowsRemoteServices: boolean,
): PartnerRow {
  const { cells } = row;
  const { street, city, zip, lat, service_area: serviceArea } = cells;
  if (
    street ||
    city ||
    zip ||
    lat ||
    serviceArea ||
    cells.is_confidential === 'yes'
  ) {
    return row;
  }
  return allowsRemoteServices && cells.state
    ? { ...row, cells: { ...cells, service_area: cells.state } }
    : { ...row, skipReason: row.skipReason ?? 'no public address' };
}

/** Any cell of a faulty row may hold a secret address, so no message quotes one. */
function redactProblems(problems: Problem[]): Problem[] {
  return sortBy(problems, ['file', 'rowNumber']).map((problem) => ({
    ...problem,
    message: problem.redactedMessage ?? problem.message,
  }));
}

function listSkipProblems({ skippedRows }: ImportResult): Problem[] {
  return skippedRows
    .filter(({ reason }) => reason !== 'no service type in the mapping')
    .flatMap(({ position, reason, problems }) =>
      problems.length > 0 ? problems : { ...position, message: reason },
    );
}

function formatSection(heading: string, problems: Problem[]): string[] {
  const lines = redactProblems(problems)
    .slice(0, MAX_LISTED_PROBLEM_COUNT)
    .map((problem) => `  ${formatProblem(problem)}`);
  if (problems.length > lines.length) {
    lines.push(`  and ${formatNumber(problems.length - lines.length)} more`);
  }
  return lines.length > 0 ? [heading, ...lines, ''] : [];
}

function formatDetails(rows: PartnerRow[], result: ImportResult): string[] {
  const keptPositions = new Set(result.rows.map(({ position }) => position));
  const cellProblems = rows
    .filter(({ position }) => keptPositions.has(position))
    .flatMap(({ problems }) => problems);
  const confidentialRows = result.rows
    .filter(({ cells }) => cells.is_confidential === 'yes')
    .map(({ position, cells }) => ({
      ...position,
      message: `${cells.name} (${cells.id})`,
    }));
  const remoteRowCount = result.rows.filter(
    ({ cells }) => cells.service_area,
  ).length;
  return [
    ...formatSection('Rows that were skipped:', listSkipProblems(result)),
    ...formatSection('Cells that were left empty or replaced:', [
      ...cellProblems,
      ...result.emptiedCells,
    ]),
    ...formatSection(
      'Rows listed with no address, because they may be a shelter or belong to one:',
      confidentialRows,
    ),
    ...(remoteRowCount > 0
      ? [
          `Listed ${formatCount(remoteRowCount, 'row')} as help by phone or online`,
        ]
      : []),
  ];
}

/** Writes a partner's rows as an editor's spreadsheet, and returns the lines of its report. */
export async function importPartnerRows(
  { format, inputPath, rows, allowsRemoteServices }: PartnerImport,
  { source, output, state = inferListState(rows) }: PartnerOptions,
): Promise<string[]> {
  const idPrefix = `${format}-${splitWords(source).join('')}`;
  const protectedRows = protectShelters(
    rows.map((row) => completeState(row, state)),
  );
  // Ids come from the partner's own text, so that a change to formatRow changes none.
  const preparedRows = assignIds(uniteRepeatedHours(protectedRows), idPrefix)
    .map((row) => addSource(row, source))
    .map(formatRow)
    .map((row) => resolveMissingLocation(row, allowsRemoteServices))
    .map(completeZip);

  const result = skipExposedRows(collectRows(preparedRows));
  if (result.rows.length === 0) {
    throw new InputError([
      { file: inputPath, message: 'This list has no row that can be listed.' },
      ...redactProblems(listSkipProblems(result)),
    ]);
  }
  const summary = await writeImport(output, { idPrefix, source }, result);
  return [...formatDetails(preparedRows, result), ...summary];
}
