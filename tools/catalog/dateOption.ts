import { InvalidArgumentError } from 'commander';

import { CellError } from './cells/cellError';
import { inferDateOrder, parseDate } from './cells/date';

/** Parses a date on the command line into an ISO 8601 timestamp at midnight UTC. */
export function parseDateOption(text: string): string {
  try {
    return parseDate(text, inferDateOrder([text], false));
  } catch (error) {
    throw error instanceof CellError
      ? new InvalidArgumentError(error.message)
      : error;
  }
}
