import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/components/ui/LanguageScope';
import { isolateUserText } from '@/lib/i18n/bidi';
import { useLocationStore } from '@/stores/hooks';

/** Returns the display name of the current location, or null if there is none. */
export function useCurrentLocationName(): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const location = useLocationStore((state) => state.currentLocation);

  return (
    location &&
    isolateUserText(location.name ?? t('location.myLocation'), language)
  );
}
