import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/SegmentedControl';
import { RADIUS_OPTIONS_MILES, type RadiusMiles } from '@/lib/geo/radius';

export function listRadiusOptions(
  t: TFunction,
  style: 'short' | 'long',
): Option<RadiusMiles>[] {
  return RADIUS_OPTIONS_MILES.map((radiusMiles) => ({
    value: radiusMiles,
    label: t(`radius.${style}`, { count: radiusMiles }),
  }));
}
