/** A long computation that yields between short steps and returns `Result`. */
export type Steps<Result> = Generator<void, Result, void>;

/** One frame at 60 Hz. */
const TIME_SLICE_MS = 16;

/** Lets pending input and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs the remaining `steps` without interruption. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` and releases the JS thread after each TIME_SLICE_MS of work. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
