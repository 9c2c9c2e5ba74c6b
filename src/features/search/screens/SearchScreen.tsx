import { type ReactElement, useDeferredValue, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchBox } from '@/components/ui/SearchBox';

import { CommonNeeds } from '../components/CommonNeeds';
import { SearchResults } from '../components/SearchResults';
import { useSearchIndex } from '../hooks/useSearchIndex';

/** The query lives only in this screen's state, so leaving the screen erases it. */
export function SearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText);
  const searchIndex = useSearchIndex();

  function renderContent(): ReactElement {
    if (query.trim() === '') {
      return <CommonNeeds onSelect={setTypedText} />;
    }
    return searchIndex ? (
      <SearchResults
        searchIndex={searchIndex}
        query={query}
        onSelectSuggestion={setTypedText}
      />
    ) : (
      <ScrollContent>
        <LoadingState />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <BackHeader>
        <SearchBox query={typedText} onChangeQuery={setTypedText} />
      </BackHeader>
      {renderContent()}
    </Screen>
  );
}
