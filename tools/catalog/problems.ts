import { formatCount } from './text';

/** Where in the editor's files something was found. */
export interface SourcePosition {
  /** A file path, followed by the sheet name if a workbook has several. */
  file: string;
  /** The one-based number that a spreadsheet program shows. */
  rowNumber?: number;
  column?: string;
  /** The one-based line of a text file. */
  lineNumber?: number;
}

/** A fault that the content editor can correct. `message` says how, in their words. */
export interface Problem extends SourcePosition {
  message: string;
  /** Replaces `message` in the report if `message` may quote a confidential address. */
  redactedMessage?: string;
}

/** A command stops looking beyond this, because a suggestion for each faulty cell takes time. */
export const MAX_LISTED_PROBLEM_COUNT = 500;

export function formatPosition({
  file,
  rowNumber,
  column,
  lineNumber,
}: SourcePosition): string {
  return [
    file,
    rowNumber && `row ${rowNumber}`,
    column && `column ${column}`,
    lineNumber && `line ${lineNumber}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatProblem(problem: Problem): string {
  return `${formatPosition(problem)}: ${problem.message}`;
}

export function formatProblemCount({ length }: Problem[]): string {
  return length > MAX_LISTED_PROBLEM_COUNT
    ? `over ${MAX_LISTED_PROBLEM_COUNT} problems`
    : formatCount(length, 'problem');
}

/** Stops a command before it writes a feed. The message lists the first problems, one a line. */
export class InputError extends Error {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(
      problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(formatProblem).join('\n'),
    );
    this.problems = problems;
  }
}

export function createFileError(file: string, message: string): InputError {
  return new InputError([{ file, message }]);
}

/** Returns the result of `task`, or null after adding the problems of its InputError to `problems`. */
export async function collectProblems<Result>(
  task: Promise<Result>,
  problems: Problem[],
): Promise<Result | null> {
  try {
    return await task;
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    problems.push(...error.problems);
    return null;
  }
}
