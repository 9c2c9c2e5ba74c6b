import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { FONT_FAMILIES } from '@/lib/theme/typography';
import { useSessionStore, useStores } from '@/stores/hooks';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: ReadexPro_400Regular,
  [FONT_FAMILIES.medium]: ReadexPro_500Medium,
  [FONT_FAMILIES.semibold]: ReadexPro_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Returns true once the first screen can render. The catalog loads after that screen is drawn. */
export function useLaunch(): boolean {
  const { appLifecycle } = useAdapters();
  const { catalogStore, crashLog } = useStores();
  const isUserDataLoaded = useSessionStore((state) => state.isUserDataLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isUserDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (fontError !== null) {
      crashLog.recordError('font_load_failed', fontError);
    }
  }, [crashLog, fontError]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }

    appLifecycle.hideSplashScreen();
    // A frame callback runs before the frame is drawn, so yield once more.
    const frameId = requestAnimationFrame(() => {
      setTimeout(() => void catalogStore.getState().loadCatalog(), 0);
    });
    return () => cancelAnimationFrame(frameId);
  }, [appLifecycle, catalogStore, isReady]);

  return isReady;
}
