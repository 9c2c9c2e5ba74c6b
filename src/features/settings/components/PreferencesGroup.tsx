import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasVoice } from '@/components/hooks/useSpeech';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { Hint } from '@/components/ui/Hint';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { listRadiusOptions } from '@/features/location/radiusOptions';
import { getLanguageName } from '@/lib/i18n/languageNames';
import { APPEARANCES } from '@/lib/userData/types';
import { useLocationStore, useSettingsStore } from '@/stores/hooks';

import { AppLanguageRow } from './AppLanguageRow';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();
  const setRadius = useLocationStore((state) => state.setRadius);
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const hasVoice = useHasVoice(settings.language);

  return (
    <>
      <RowGroup title={t('settings.preferences')}>
        <AppLanguageRow />
        <OptionRow
          icon="radius-outline"
          title={t('location.defaultRadius')}
          options={listRadiusOptions(t, 'long')}
          selectedValue={settings.radiusMiles}
          onSelect={(radiusMiles) => {
            setRadius(radiusMiles);
            reportWrite(updateSettings({ radiusMiles }));
          }}
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          options={APPEARANCES.map((appearance) => ({
            value: appearance,
            label: t(`settings.appearances.${appearance}`),
          }))}
          selectedValue={settings.appearance}
          onSelect={(appearance) => reportWrite(updateSettings({ appearance }))}
        />
      </RowGroup>
      {!hasVoice && (
        <Hint
          icon="volume-off"
          text={t('speech.noVoice', {
            language: getLanguageName(settings.language, settings.language),
          })}
        />
      )}
    </>
  );
}
