import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpLineButton } from '@/components/links/HelpLineButton';
import { openNearby } from '@/components/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { CATEGORY_IDS } from '@/lib/catalog/categories';

import { CategoryRow } from './CategoryRow';

/** No word list is complete, so a query that is not understood may be an emergency. */
export function NoSearchResults({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        icon="text-search"
        title={title}
        message={t('search.noResultsMessage')}
      >
        <EmergencyCallButton />
        <HelpLineButton variant="primary" />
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
