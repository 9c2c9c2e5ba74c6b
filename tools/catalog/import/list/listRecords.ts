import {
  type Field,
  type FieldColumn,
  isSameHeading,
  mapHeadings,
  type NamedColumn,
} from './headings';
import { findHoursSlots, formatSlots, type HoursSlot } from './hoursColumns';
import type { SourcePosition } from '../../problems';
import type { Table } from '../../spreadsheet/types';

/** What each column of a table holds. */
export interface ListLayout {
  fieldColumns: FieldColumn[];
  hoursSlots: HoursSlot[];
  unusedIndexes: number[];
}

const PLACEHOLDER_PATTERN =
  /^(?:\p{Pd}+|n\/?a|null|not (?:available|listed))$/iu;

export function createLayout(
  { header }: Table,
  namedColumns: NamedColumn[],
): ListLayout {
  const hoursSlots = findHoursSlots(
    header.cells.map((heading) =>
      namedColumns.some((column) => isSameHeading(column.heading, heading))
        ? ''
        : heading,
    ),
  );
  const hoursIndexes = hoursSlots.flatMap(({ columnIndexes }) =>
    Object.values(columnIndexes),
  );
  const fieldColumns = mapHeadings(header.cells, namedColumns).filter(
    ({ columnIndex }) => !hoursIndexes.includes(columnIndex),
  );
  const usedIndexes = [
    ...hoursIndexes,
    ...fieldColumns.map(({ columnIndex }) => columnIndex),
  ];
  const unusedIndexes = [...header.cells.keys()].filter(
    (index) => !usedIndexes.includes(index),
  );
  return { fieldColumns, hoursSlots, unusedIndexes };
}

/** Reads one row of a partner's table by field. */
export class ListRecord {
  private readonly cells: string[];

  constructor(
    readonly position: SourcePosition,
    cells: string[],
    private readonly layout: ListLayout,
  ) {
    this.cells = cells.map((cell) => cell.replace(PLACEHOLDER_PATTERN, ''));
  }

  /** Returns the filled cells of `field`, the preferred one first. */
  listTexts(field: Field): string[] {
    return this.layout.fieldColumns
      .filter((column) => column.field === field)
      .flatMap(({ columnIndex }) => this.cells[columnIndex] || []);
  }

  getText(field: Field): string {
    return this.listTexts(field)[0] ?? '';
  }

  /** Returns the filled cells of the columns that hold no field. */
  listRemarks(): string[] {
    return this.layout.unusedIndexes.flatMap(
      (index) => this.cells[index] || [],
    );
  }

  listSlotHours(): string[] {
    return formatSlots(this.layout.hoursSlots, this.cells);
  }
}
