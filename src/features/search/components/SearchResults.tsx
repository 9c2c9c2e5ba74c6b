import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import { ResourceList } from '@/components/resource/ResourceList';
import { createScopeSections } from '@/components/resource/resourceSections';
import type { Section, SectionListHandle } from '@/components/ui/SectionList';
import { getTranslator } from '@/lib/i18n/i18n';
import type { ListedResource, QueryContext } from '@/lib/query/types';
import type { SearchIndex } from '@/lib/search/searchIndex';
import {
  searchResources,
  type SearchResult,
} from '@/lib/search/searchResources';

import { CommonNeeds } from './CommonNeeds';
import { SearchSummary } from './SearchSummary';

function createSections(
  { sections, isDanger }: SearchResult,
  context: QueryContext,
): Section<ListedResource>[] {
  const t = getTranslator(context.language);
  const { local, statewide, nationwide } = createScopeSections(
    sections,
    context,
  );
  return [
    {
      title: isDanger ? t('sections.hotlines') : t('sections.top'),
      items: sections.top,
    },
    local,
    statewide,
    nationwide,
    { title: t('sections.farther'), items: sections.farther },
  ];
}

interface SearchResultsProps {
  searchIndex: SearchIndex;
  query: string;
  onSelectSuggestion: (query: string) => void;
}

/** Memoized, so that a keystroke updates the input before the deferred query updates the list. */
export const SearchResults = memo(function SearchResults({
  searchIndex,
  query,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const context = useQueryContext();
  const listRef = useRef<SectionListHandle>(null);
  const result = useMemo(
    () => searchResources(searchIndex, query),
    [searchIndex, query],
  );
  const sections = useMemo(
    () => createSections(result, context),
    [result, context],
  );
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  if (result.resultCount === 0 && result.isUnfinished) {
    return <CommonNeeds onSelect={onSelectSuggestion} />;
  }

  return (
    <ResourceList
      ref={listRef}
      header={<SearchSummary query={query} result={result} />}
      sections={sections}
      filter={result.emphasis}
    />
  );
});
