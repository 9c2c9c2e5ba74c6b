import { formatPosition, type Problem } from '../problems';
import type { Duplicate } from './duplicates';
import type { ParsedFiles } from '../rows/parseFiles';

/** Reports the corrections that have no effect, or may have less than the editor expects. */
export function findCorrectionWarnings(
  { unusedCorrections, correctedRows }: ParsedFiles,
  duplicates: Duplicate[],
): Problem[] {
  return [
    ...Array.from(unusedCorrections, ({ position }) => ({
      ...position,
      message:
        'No row has this id, so the correction changes nothing. Check the id. If its list dropped the row, keep the correction in case the row returns.',
    })),
    ...duplicates
      .filter(({ skippedRow }) => correctedRows.has(skippedRow))
      .map(({ skippedRow, keptRow }) => ({
        ...skippedRow.position,
        message: `This row is published as part of "${keptRow.resource.id}" (${formatPosition(keptRow.position)}), whose facts come first. To change those, correct that id.`,
      })),
  ];
}
