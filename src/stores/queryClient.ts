import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Every query reads the catalog on the device.
        networkMode: 'always',
        // A catalog never changes, and each query key holds its revision.
        staleTime: Infinity,
        // No search text or location outlives the screen that asked for it.
        gcTime: 0,
        // `readCatalog` has already tried twice, so the crash screen takes over.
        retry: false,
        throwOnError: true,
      },
    },
  });
}
