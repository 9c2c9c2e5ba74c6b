import { memo, type ReactElement } from 'react';

import { useGuides } from '@/components/guides/useGuides';
import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { CommonNeeds } from './CommonNeeds';
import { SearchResults } from './SearchResults';
import { useSearch } from '../hooks/useSearch';

interface SearchContentProps {
  query: string;
  onSelectSuggestion: (query: string) => void;
}

/** Memoized, so that a keystroke updates the input before the deferred query updates the list. */
export const SearchContent = memo(function SearchContent({
  query,
  onSelectSuggestion,
}: SearchContentProps): ReactElement {
  const isCatalogLoaded = useIsCatalogLoaded();
  // A guide's card that arrived after the rows would move them.
  const guides = useGuides();
  const search = useSearch(query);

  if (!isCatalogLoaded && query.trim() !== '') {
    return (
      <ScrollContent>
        <LoadingState />
      </ScrollContent>
    );
  }

  const hasResults =
    search !== undefined &&
    guides !== undefined &&
    search.query.trim() !== '' &&
    !search.result.plan.isUnfinished;
  return hasResults ? (
    <SearchResults {...search} />
  ) : (
    <CommonNeeds onSelect={onSelectSuggestion} />
  );
});
