import { formatPosition, type Problem } from '../problems';
import { identifierRevealsLocation, revealsLocation } from './locationText';
import { createOrganizationIndex } from './organizationIndex';
import type { ParsedRow } from '../rows/parseRow';
import type { ParsedFile } from '../rows/types';

/** An imported row that is left out until a correction sets its `is_confidential`. */
export interface WithheldRow {
  row: ParsedRow;
  reason: string;
}

function publishesLocation({ resource, address }: ParsedRow): boolean {
  const {
    id,
    website = '',
    lat,
    name,
    description,
    hours,
    costNote,
  } = resource;
  return (
    lat !== undefined ||
    [id, website].some((text) => identifierRevealsLocation(text, address)) ||
    [name, description, hours, costNote]
      .flatMap((localizedText) => Object.values(localizedText ?? {}))
      .some((text) => revealsLocation(text, address))
  );
}

function createProblem({ position }: ParsedRow, reason: string): Problem {
  return {
    ...position,
    column: 'is_confidential',
    message: `${reason} In a column headed is_confidential, write yes to hide its address, or no to publish it.`,
  };
}

/**
 * Finds the rows that may be shelters and would publish a location, although
 * their `is_confidential` does not say no.
 */
export function findExposedRows(
  files: ParsedFile[],
  confidentialRows: ParsedRow[],
  protectedIds: ReadonlySet<string>,
): { withheldRows: WithheldRow[]; problems: Problem[] } {
  const findConfidentialRow = createOrganizationIndex(confidentialRows);
  const withheldRows: WithheldRow[] = [];
  const problems: Problem[] = [];

  function findReason(row: ParsedRow): string | null {
    const confidentialRow = findConfidentialRow(row);
    // Saying what the two rows share could tell a reader the address.
    if (confidentialRow) {
      return `This may be the same organization as "${confidentialRow.resource.name.en}", which is confidential (${formatPosition(confidentialRow.position)}).`;
    }
    const { id, aliasIds = [], lat } = row.resource;
    const wasHidden = [id, ...aliasIds].some((anyId) =>
      protectedIds.has(anyId),
    );
    return wasHidden && lat !== undefined
      ? 'An earlier feed gave no address for this resource.'
      : null;
  }

  function checkRow(row: ParsedRow, isImported: boolean): void {
    if (row.isConfidential !== undefined || !publishesLocation(row)) {
      return;
    }
    if (row.resource.serviceTypeIds?.includes('emergency_shelter')) {
      problems.push(createProblem(row, "A shelter's address may be secret."));
      return;
    }
    const reason = findReason(row);
    if (reason && isImported) {
      withheldRows.push({ row, reason });
    } else if (reason) {
      problems.push(createProblem(row, reason));
    }
  }

  for (const { rows, isImported } of files) {
    rows.forEach((row) => checkRow(row, isImported));
  }
  return { withheldRows, problems };
}
