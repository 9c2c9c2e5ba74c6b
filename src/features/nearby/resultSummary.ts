import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import { getTranslator } from '@/lib/i18n/i18n';

import { describeEmptyCause } from './emptyCause';

/** Returns "18 places within 25 miles", or the empty state's title if there is no local result. */
export function formatResultSummary(results: NearbyResources): string {
  const emptyCause = describeEmptyCause(results);
  if (emptyCause) {
    return emptyCause.title;
  }

  const { origin, radiusMiles, language } = results.context;
  const localCount = results.local.totalCount;
  const t = getTranslator(language);
  const radius = t('radius.long', { count: radiusMiles });
  const resourceCount = t('nearby.resourceCount', { count: localCount });

  if (localCount === 0) {
    return origin
      ? t('nearby.emptyRadius', { radius })
      : t('nearby.emptyCountry');
  }
  return origin
    ? t('nearby.countInRadius', { resourceCount, radius })
    : t('nearby.countInCountry', { resourceCount });
}
