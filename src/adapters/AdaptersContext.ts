import { createContext, use } from 'react';

import type { Adapters } from './adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}
