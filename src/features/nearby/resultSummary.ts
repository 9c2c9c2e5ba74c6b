import type { QueryContext } from '@/lib/catalog/queryTypes';
import { getTranslator } from '@/lib/i18n/i18n';

/** Returns "18 places within 25 miles", or the empty state's title if `localCount` is 0. */
export function formatResultSummary(
  localCount: number,
  { origin, radiusMiles, language }: QueryContext,
): string {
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
