import { useRef, useState } from 'react';

import type { CurrentLocation } from '@/lib/userData/currentLocation';
import type { LocateFailure } from '@/lib/userData/locationStatus';
import { useLocationStore } from '@/stores/hooks';
import type { FixResult } from '@/stores/locationState';

interface FixRequest {
  isLocating: boolean;
  failure: LocateFailure | null;
  startRequest: () => Promise<void>;
  /** Discards the result of a pending request. */
  cancelRequest: () => void;
}

/** Passes a GPS fix to `onLocated` without making it the current location. */
export function useFixRequest(
  onLocated: (location: CurrentLocation) => void,
): FixRequest {
  const requestFix = useLocationStore((state) => state.requestFix);
  const [status, setStatus] = useState<'locating' | LocateFailure | null>(null);
  const pendingRequestRef = useRef<Promise<FixResult> | null>(null);

  async function startRequest(): Promise<void> {
    const request = requestFix();
    pendingRequestRef.current = request;
    setStatus('locating');
    const fix = await request;
    if (pendingRequestRef.current !== request) {
      return;
    }

    if (fix.status === 'located') {
      setStatus(null);
      onLocated(fix.location);
    } else {
      setStatus(fix.status);
    }
  }

  function cancelRequest(): void {
    pendingRequestRef.current = null;
    setStatus(null);
  }

  const isLocating = status === 'locating';
  return {
    isLocating,
    failure: isLocating ? null : status,
    startRequest,
    cancelRequest,
  };
}
