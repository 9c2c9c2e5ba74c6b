import { parse as parseStack, type StackFrame } from 'stacktrace-parser';

const MAX_FRAME_COUNT = 12;
const MAX_FRAME_LENGTH = 500;

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}Error$/;
/** Hermes replaces the middle of a deep stack with "... skipping N frames". */
const FRAME_LINE_PATTERN = /^ {4}(?:at |\.{3} skipping \d+ frames$)/;
const SCRIPT_NAME_PATTERN = /[\w.-]+\.(?:bundle|jsbundle|hbc|[jt]sx?)\b/;

interface ErrorFields {
  name?: unknown;
  message?: unknown;
  stack?: unknown;
}

/** Returns the lines of `stack` that follow the message, or none if its end is uncertain. */
function getFrameLines({ message, stack }: ErrorFields): string[] {
  if (typeof stack !== 'string' || typeof message !== 'string') {
    return [];
  }

  // A message can span lines that look like frames, so it is removed by length.
  const lines = stack.trimEnd().split('\n');
  const headerLineCount = message.split('\n').length;
  const header = lines.slice(0, headerLineCount).join('\n');
  const frameLines = lines.slice(headerLineCount);

  // `stack` keeps the original message if `message` is reassigned.
  const hasSameMessage =
    message === '' ? /^\w*:? ?$/.test(header) : header.endsWith(`: ${message}`);
  const hasOnlyFrames = frameLines.every((line) =>
    FRAME_LINE_PATTERN.test(line),
  );
  return hasSameMessage && hasOnlyFrames ? frameLines : [];
}

/** Omits the script's directory. Returns null for a native frame. */
function formatFrame({
  methodName,
  file,
  lineNumber,
  column,
}: StackFrame): string | null {
  const scriptName = file?.match(SCRIPT_NAME_PATTERN)?.[0];
  return scriptName === undefined
    ? null
    : `at ${methodName} (${scriptName}:${lineNumber}:${column})`;
}

/**
 * Returns the class name and stack frames of `error`, one per line. Never
 * returns any of its message, which can hold a location, a ZIP code or a note.
 */
export function describeError(error: unknown): string[] {
  if (typeof error !== 'object' || error === null) {
    return [];
  }

  const { name }: ErrorFields = error;
  const frames = getFrameLines(error)
    .slice(0, MAX_FRAME_COUNT)
    .filter((line) => line.length <= MAX_FRAME_LENGTH)
    // The parser takes this prefix of a Hermes bytecode position for part of the function name.
    .flatMap((line) => parseStack(line.replace('(address at ', '(')))
    .flatMap((frame) => formatFrame(frame) ?? []);
  return typeof name === 'string' && ERROR_NAME_PATTERN.test(name)
    ? [name, ...frames]
    : frames;
}
