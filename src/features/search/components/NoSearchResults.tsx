import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/links/LinkProvider';
import { createPhoneLink } from '@/components/links/links';
import { openNearby } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { CATEGORY_IDS } from '@/lib/catalog/categories';

import { CategoryRow } from './CategoryRow';

const HELP_LINE_NUMBER = '211';

export function NoSearchResults({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        icon="text-search"
        title={title}
        message={t('search.noResultsMessage')}
      >
        <Button
          icon="phone"
          label={t('search.callHelpLine')}
          onPress={() => openLink(createPhoneLink(HELP_LINE_NUMBER))}
        />
      </EmptyState>
      <RowGroup title={t('search.categories')}>
        {CATEGORY_IDS.map((categoryId) => (
          <CategoryRow
            key={categoryId}
            categoryId={categoryId}
            onPress={() => openNearby(categoryId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
