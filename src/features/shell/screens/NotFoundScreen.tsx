import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { NotFoundState } from '../components/NotFoundState';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('common.appName')} />
      <ScrollContent>
        <NotFoundState />
      </ScrollContent>
    </Screen>
  );
}
