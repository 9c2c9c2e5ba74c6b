import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '@/lib/userData/types';

export function setNativeAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(
    appearance === 'system' ? 'unspecified' : appearance,
  );
}
