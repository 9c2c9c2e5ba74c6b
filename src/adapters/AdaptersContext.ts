import { createContext } from 'react';

import type { Adapters } from './adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(
    AdaptersContext,
    'useAdapters requires an AdaptersContext provider',
  );
}
