import { CellError } from '../cells/cellError';
import { assertUndamagedText } from '../cells/damagedText';
import { redactCellText } from '../confidential/redactCellText';
import type { Problem, SourcePosition } from '../problems';
import { formatNumber } from '../text';
import type { Column } from './columns';

/** The text of one spreadsheet row. An absent column is the same as an empty cell. */
export type RowCells = Partial<Record<Column, string>>;

const MAX_CELL_LENGTH = 5000;

/** What people type in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\/a|null)$/i;

/** Returns the text of a cell, or undefined if it has no value. */
export function getCellText(
  cells: RowCells,
  column: Column,
): string | undefined {
  const text = cells[column];
  return text && !PLACEHOLDER_PATTERN.test(text) ? text : undefined;
}

/** Parses the cells of one row and collects every problem instead of stopping at the first. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    readonly position: SourcePosition,
    private readonly cells: RowCells,
  ) {}

  getText(column: Column): string | undefined {
    return getCellText(this.cells, column);
  }

  /** Returns true if any of `columns` has a value, valid or not. */
  hasValue(...columns: Column[]): boolean {
    return columns.some((column) => this.getText(column) !== undefined);
  }

  /** Returns the parsed cell, or undefined if it is empty or has a problem. */
  readCell<Value>(
    column: Column,
    parseCell: (text: string) => Value,
  ): Value | undefined {
    const text = this.getText(column);
    if (text === undefined) {
      return undefined;
    }
    if (text.length > MAX_CELL_LENGTH) {
      this.reportProblem(
        column,
        `The cell has ${formatNumber(text.length)} characters. Shorten it to ${formatNumber(MAX_CELL_LENGTH)} or fewer.`,
      );
      return undefined;
    }
    try {
      assertUndamagedText(text);
      return parseCell(text);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      this.reportProblem(column, error.message);
      return undefined;
    }
  }

  readText(column: Column): string | undefined {
    return this.readCell(column, (text) => text);
  }

  /** Pass `redactedMessage` if `message` gives part of the address other than by quoting the cell. */
  reportProblem(
    column: Column,
    message: string,
    redactedMessage = redactCellText(message, this.cells[column] ?? ''),
  ): void {
    this.problems.push({ ...this.position, column, message, redactedMessage });
  }
}
