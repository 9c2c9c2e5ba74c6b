import { formatProblemCount, InputError } from './problems';

/** Prints the lines that `command` returns, or the problems of its InputError with exit code 1. */
export async function runCommand(
  command: () => Promise<string[]>,
  failureNote = 'Nothing was written.',
): Promise<void> {
  try {
    console.log((await command()).join('\n'));
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    const problemCount = formatProblemCount(error.problems);
    console.error(`${error.message}\n\nFound ${problemCount}. ${failureNote}`);
    process.exitCode = 1;
  }
}
