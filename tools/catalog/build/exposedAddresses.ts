import type { Resource } from '@/lib/catalog/types';

import { formatPosition, type Problem } from '../problems';
import { createSiteIndex } from './siteIndex';
import type { ParsedRow } from '../rows/parseRow';

const CORRECTION_MESSAGE =
  'Write yes in is_confidential to hide the address, or no to publish it.';

/**
 * Reports each row that would publish an address that another row or the
 * previous feed hides, unless the editor marked it as not confidential.
 */
export function findExposedAddresses(
  rows: ParsedRow[],
  previousResources: Resource[],
): Problem[] {
  const confidentialSites = createSiteIndex();
  rows.filter((row) => row.isConfidential).forEach(confidentialSites.addRow);
  const previouslyHiddenIds = new Set(
    previousResources
      .filter(({ lat }) => lat === undefined)
      .map(({ id }) => id),
  );

  function findCause(row: ParsedRow): string | null {
    const confidentialRow = confidentialSites.findSameSite(row);
    if (confidentialRow) {
      return `This row gives the address of the confidential resource in ${formatPosition(confidentialRow.position)}.`;
    }
    return previouslyHiddenIds.has(row.resource.id)
      ? 'The previous feed has no address for this resource.'
      : null;
  }

  return rows
    .filter(
      (row) =>
        row.isConfidential === undefined && row.resource.lat !== undefined,
    )
    .flatMap((row) => {
      const cause = findCause(row);
      return cause
        ? {
            ...row.position,
            column: 'is_confidential',
            message: `${cause} ${CORRECTION_MESSAGE}`,
          }
        : [];
    });
}
