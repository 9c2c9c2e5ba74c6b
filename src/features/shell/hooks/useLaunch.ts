import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { BASE_FONT_SOURCES, useTypefaceStatus } from '@/components/ui/fonts';
import { LOCALES } from '@/lib/i18n/languages';
import { useSessionStore, useSettingsStore, useStores } from '@/stores/hooks';

const LAUNCH_FONT_SOURCES = {
  ...BASE_FONT_SOURCES,
  ...MaterialCommunityIcons.font,
};

/** Returns true once the first screen can render. The catalog loads after that screen is drawn. */
export function useLaunch(): boolean {
  const { appLifecycle } = useAdapters();
  const { catalogStore, crashLog } = useStores();
  const isUserDataLoaded = useSessionStore((state) => state.isUserDataLoaded);
  const [areFontsLoaded, fontError] = useFonts(LAUNCH_FONT_SOURCES);
  const language = useSettingsStore((state) => state.settings.language);
  const typefaceStatus = useTypefaceStatus(LOCALES[language].typeface);
  // State, so that a later change of typeface does not unmount the screens.
  const [isReady, setIsReady] = useState(false);

  if (
    !isReady &&
    isUserDataLoaded &&
    (areFontsLoaded || fontError !== null) &&
    typefaceStatus !== 'loading'
  ) {
    setIsReady(true);
  }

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
