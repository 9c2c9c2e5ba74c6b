import { type ReactElement, useDeferredValue, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchBox } from '@/components/ui/SearchBox';
import { normalizeUserText } from '@/lib/format/userText';

import { CommonNeeds } from '../components/CommonNeeds';
import { SearchResults } from '../components/SearchResults';
import { useSearchIndex } from '../hooks/useSearchIndex';

/** The query lives only in this screen's state, so leaving the screen erases it. */
export function SearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const query = normalizeUserText(useDeferredValue(typedText));
  const searchIndex = useSearchIndex();

  return (
    <Screen>
      <BackHeader>
        <SearchBox query={typedText} onChangeQuery={setTypedText} />
      </BackHeader>
      {query !== '' && searchIndex ? (
        <SearchResults searchIndex={searchIndex} query={query} />
      ) : (
        <ScrollContent>
          {query === '' ? (
            <CommonNeeds onSelect={setTypedText} />
          ) : (
            <LoadingState />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
