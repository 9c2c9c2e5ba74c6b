import { type ReactElement, useDeferredValue, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';

import { SearchContent } from '../components/SearchContent';

/** The query lives only in this screen's state, so leaving the screen erases it. */
export function SearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText);

  return (
    <Screen>
      <BackHeader>
        <SearchBox query={typedText} onChangeQuery={setTypedText} />
        <EmergencyCallButton size="pill" />
      </BackHeader>
      <SearchContent query={query} onSelectSuggestion={setTypedText} />
    </Screen>
  );
}
