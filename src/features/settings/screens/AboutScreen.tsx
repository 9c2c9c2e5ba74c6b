import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { BackHeader } from '@/components/BackHeader';
import { Brand } from '@/components/Brand';
import { Gradient } from '@/components/ui/Gradient';
import { Hint } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { formatList } from '@/lib/format/list';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { getLanguageName } from '@/lib/i18n/languageNames';
import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';
import { SPACING } from '@/lib/theme/metrics';

import { OrganizationRow } from '../components/OrganizationRow';

const CREDITS = [
  {
    captionKey: 'about.listingCredit',
    icon: 'database-outline',
    sources: [
      'SUCCURRO (CC BY-NC 4.0)',
      'Polar Star Project (CC BY 4.0)',
      'OhioMom.org (CC BY 4.0)',
      '313 Help (CC BY 4.0)',
    ],
  },
  {
    captionKey: 'about.governmentCredit',
    icon: 'bank-outline',
    sources: [
      'Department of Justice',
      'Department of Housing and Urban Development',
      'Health Resources and Services Administration',
      'Institute of Museum and Library Services',
      'National Center for Education Statistics',
      'Office of Head Start',
      'Substance Abuse and Mental Health Services Administration',
      'CareerOneStop (Department of Labor ETA, Minnesota DEED)',
      'LIHEAP Clearinghouse',
    ],
  },
  {
    captionKey: 'about.zipCredit',
    icon: 'mailbox-outline',
    sources: ['GeoNames (CC BY 4.0)'],
  },
  {
    captionKey: 'about.designCredit',
    icon: 'format-font',
    sources: [
      'Readex Pro, Vazirmatn (OFL 1.1)',
      'Material Design Icons (Apache 2.0)',
    ],
  },
] as const;

function Mission(): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useContentLayout();
  const { appVersion } = useAdapters().appConfig;

  return (
    <Gradient style={[styles.mission, { paddingHorizontal: gutter }]}>
      <Brand logoSize={72} />
      <Text color="onFill" isCentered>
        {t('about.mission')}
      </Text>
      <Text size="small" color="onFill" isCentered>
        {t('about.appVersion', { version: appVersion })}
      </Text>
    </Gradient>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { publisher, partner } = useAdapters().appConfig;
  const unreviewedLanguageNames = LANGUAGES.filter(
    (code) => !LOCALES[code].isReviewed,
  ).map((code) => getLanguageName(code, language));

  return (
    <Screen>
      <BackHeader title={t('about.title')} />
      <ScrollContent hero={<Mission />}>
        <RowGroup title={t('about.whoWeAre')}>
          <Row icon="hand-heart-outline" label={t('about.partnership')} />
          {publisher && (
            <OrganizationRow
              caption={t('about.publisher')}
              organization={publisher}
            />
          )}
          {partner && (
            <OrganizationRow
              caption={t('about.partner')}
              organization={partner}
            />
          )}
          <Row icon="bank-off-outline" label={t('about.notGovernment')} />
          <Row icon="scale-balance" label={t('about.notLegalAdvice')} />
          {unreviewedLanguageNames.length > 0 && (
            <Row
              icon="translate"
              label={t('about.machineTranslations', {
                languages: formatList(unreviewedLanguageNames, language),
              })}
            />
          )}
        </RowGroup>
        <RowGroup title={t('settings.privacy')}>
          <Row icon="account-off-outline" label={t('about.noTracking')} />
          <Row icon="cellphone-lock" label={t('about.localData')} />
          <Row icon="wifi" label={t('about.network')} />
          <Row icon="volume-high" label={t('about.voice')} />
          <Row
            icon="bug-outline"
            label={t('crashLog.title')}
            hasChevron
            onPress={() => router.navigate('/crash-log')}
          />
        </RowGroup>
        <RowGroup title={t('privacy.title')}>
          <Row icon="eye-off-outline" label={t('privacy.appSwitcher')} />
          <Row icon="exit-run" label={t('privacy.quickExit')} />
          <Row icon="lock-outline" label={t('privacy.pin')} />
          <Row icon="eye-outline" label={t('privacy.limits')} />
        </RowGroup>
        <RowGroup title={t('about.credits')}>
          <Row icon="alert-outline" label={t('about.dataQuality')} />
        </RowGroup>
        {CREDITS.map(({ captionKey, icon, sources }) => (
          <Hint
            key={captionKey}
            icon={icon}
            text={`${t(captionKey)}\n${isolateLeftToRight(sources.join('; '), language)}`}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mission: { gap: SPACING.sm, paddingBottom: SPACING.xl },
});
