import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { listRadiusOptions } from '@/features/location/radiusOptions';
import { useLocationStore } from '@/stores/hooks';

export function RadiusChip(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const radiusMiles = useLocationStore((state) => state.radiusMiles);
  const setRadius = useLocationStore((state) => state.setRadius);
  const radiusText = t('radius.long', { count: radiusMiles });

  return (
    <>
      <Chip
        kind="menu"
        label={t('radius.short', { count: radiusMiles })}
        accessibilityLabel={`${t('radius.title')}, ${radiusText}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('radius.title')}
          options={listRadiusOptions(t, 'long')}
          selectedValue={radiusMiles}
          onSelect={setRadius}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
