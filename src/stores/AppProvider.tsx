import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/adapters/AdaptersContext';

import { createStores } from './createStores';
import { StoresContext } from './hooks';
import { restoreSession, subscribeToDevice } from './launch';
import { createQueryClient } from './queryClient';

interface AppProviderProps {
  /** Read once, on mount. */
  adapters: Adapters;
  children: ReactNode;
}

/** Provides the adapters and the stores, and renders `children` before any data has loaded. */
export function AppProvider(props: AppProviderProps): ReactElement {
  const [adapters] = useState(props.adapters);
  const [stores] = useState(() => createStores(adapters));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = subscribeToDevice(adapters, stores);
    void restoreSession(stores);
    return unsubscribe;
  }, [adapters, stores]);

  return (
    <AdaptersContext value={adapters}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          {props.children}
        </QueryClientProvider>
      </StoresContext>
    </AdaptersContext>
  );
}
