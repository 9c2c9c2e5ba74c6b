import { hashKey } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ResourceList } from '@/components/resource/ResourceList';
import { ShowMoreButton } from '@/components/resource/ShowMoreButton';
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
  const filter = useMemo(() => createRowFilter(result.plan), [result.plan]);
  useAnnouncement(formatAnnouncement(result));

  const footers: Partial<Record<SearchSectionId, ReactNode>> = {
    // Only a hotline and the name that the user typed come before the guide.
    top: <SearchAdvice result={result} />,
    local: result.localCount > result.sections.local.length && (
      <ShowMoreButton
        sectionTitle={formatSectionTitle('local', result)}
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
      contentKey={hashKey([query, result.location])}
      header={
        <SearchSummary result={result} onSelectLocation={selectLocation} />
      }
      sections={sections}
      filter={filter}
    />
  );
}
