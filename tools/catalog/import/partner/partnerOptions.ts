import { type Command, InvalidArgumentError } from 'commander';

import { CellError } from '../../cells/cellError';
import { parseState } from '../../cells/geography';
import { splitWords } from '../../rows/nameWords';
import { cleanCell } from '../../spreadsheet/cleanCell';

/** Adapts `parseCell` to commander, which prints an InvalidArgumentError without a stack trace. */
export function createOptionParser<Value>(
  parseCell: (text: string) => Value,
): (text: string) => Value {
  return (text) => {
    try {
      return parseCell(cleanCell(text));
    } catch (error) {
      throw error instanceof CellError
        ? new InvalidArgumentError(error.message)
        : error;
    }
  };
}

function parseSource(text: string): string {
  if (splitWords(text).length === 0) {
    throw new CellError("Write the name of the list's publisher.");
  }
  return text;
}

/** Adds the options of `PartnerOptions` to `command`. */
export function addPartnerOptions(command: Command): Command {
  return command
    .requiredOption(
      '--source <name>',
      'the publisher that the app shows; use the same name for every edition',
      createOptionParser(parseSource),
    )
    .requiredOption('--output <file>', 'the .csv file to write')
    .option(
      '--state <code>',
      'the state of the rows that do not show theirs',
      createOptionParser(parseState),
    );
}
