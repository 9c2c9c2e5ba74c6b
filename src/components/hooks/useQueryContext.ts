import { useMemo } from 'react';

import { useLanguage } from '@/components/ui/LanguageScope';
import type { QueryContext } from '@/lib/catalog/queryTypes';
import { useLocationStore } from '@/stores/hooks';

export function useQueryContext(): QueryContext {
  const origin = useLocationStore((state) => state.currentLocation);
  const radiusMiles = useLocationStore((state) => state.radiusMiles);
  const language = useLanguage();

  return useMemo(
    () => ({ origin, radiusMiles, language }),
    [origin, radiusMiles, language],
  );
}
