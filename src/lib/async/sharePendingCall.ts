/** Returns a function that starts `task`, or returns the promise of the call that is still pending. */
export function sharePendingCall<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let pendingCall: Promise<Result> | null = null;
  return () => {
    pendingCall ??= task().finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}
