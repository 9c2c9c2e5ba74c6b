import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { GUIDES_ICON } from '@/components/guides/guideIcon';
import { openGuides } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

/** Shown while the guides load, for a mistyped link, and after an update that removes the open guide. */
export function MissingGuideScreen({
  isLoading,
}: {
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('guides.title')} />
      <ScrollContent>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState icon={GUIDES_ICON} title={t('guides.missing')}>
            <Button
              icon={GUIDES_ICON}
              label={t('guides.showAll')}
              onPress={openGuides}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
