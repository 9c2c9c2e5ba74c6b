import { memo, type ReactElement } from 'react';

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
  const search = useSearch(query);

  if (
    (search?.query ?? query).trim() === '' ||
    search?.result.plan.isUnfinished
  ) {
    return <CommonNeeds onSelect={onSelectSuggestion} />;
  }
  return search ? (
    <SearchResults {...search} />
  ) : (
    <ScrollContent>
      <LoadingState />
    </ScrollContent>
  );
});
