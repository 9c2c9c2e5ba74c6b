import { useEffect, useRef, useState } from 'react';

interface CancelableRequest {
  isPending: boolean;
  startRequest: () => Promise<void>;
  cancelRequest: () => void;
}

/**
 * Passes the result of `sendRequest`, which must not reject, to `onResult`.
 * Discards a result that arrives after `cancelRequest` or after unmounting.
 */
export function useCancelableRequest<Result>(
  sendRequest: () => Promise<Result>,
  onResult: (result: Result) => void,
): CancelableRequest {
  const [isPending, setIsPending] = useState(false);
  const latestRequestRef = useRef<Promise<Result> | null>(null);

  useEffect(
    () => () => {
      latestRequestRef.current = null;
    },
    [],
  );

  async function startRequest(): Promise<void> {
    const request = sendRequest();
    latestRequestRef.current = request;
    setIsPending(true);
    const result = await request;
    if (latestRequestRef.current === request) {
      setIsPending(false);
      onResult(result);
    }
  }

  function cancelRequest(): void {
    latestRequestRef.current = null;
    setIsPending(false);
  }

  return { isPending, startRequest, cancelRequest };
}
