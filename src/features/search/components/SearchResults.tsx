import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceList } from '@/components/resource/ResourceList';
import { Button } from '@/components/ui/Button';
import type { SectionListHandle } from '@/components/ui/SectionList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createRowFilter } from '@/lib/search/results/rowFilter';
import {
  listSectionIds,
  type SearchSectionId,
} from '@/lib/search/results/searchSections';

import { SearchAdvice } from './SearchAdvice';
import { SearchSummary } from './SearchSummary';
import type { Search } from '../hooks/useSearch';
import { formatAnnouncement, formatSectionTitle } from '../searchText';

export function SearchResults({
  query,
  result,
  selectLocation,
  loadNextPage,
}: Search): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<SectionListHandle>(null);
  const filter = useMemo(() => createRowFilter(result.plan), [result.plan]);
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  useAnnouncement(formatAnnouncement(result));

  const footers: Partial<Record<SearchSectionId, ReactNode>> = {
    // Only a hotline and the name that the user typed come before the guide.
    top: <SearchAdvice result={result} />,
    local: result.localCount > result.sections.local.length && (
      <Button
        variant="outline"
        label={t('sections.showMore')}
        onPress={loadNextPage}
      />
    ),
  };
  const sections = listSectionIds(result.area).map((sectionId) => ({
    title: formatSectionTitle(sectionId, result),
    items: result.sections[sectionId],
    footer: footers[sectionId],
  }));

  return (
    <ResourceList
      ref={listRef}
      header={
        <SearchSummary result={result} onSelectLocation={selectLocation} />
      }
      sections={sections}
      filter={filter}
    />
  );
}
