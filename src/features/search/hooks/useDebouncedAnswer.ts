import { useEffect, useState } from 'react';

import {
  listSearchResults,
  type SearchResult,
} from '@/lib/search/searchCatalog';

/** Longer than the interval between the keystrokes of a slow typist. */
export const EMPTY_ANSWER_DELAY_MS = 1000;

export interface SearchAnswer {
  /** The text that `result` answers, which lags behind the typing. */
  query: string;
  result: SearchResult;
}

function isEmptyAnswer({ query, result }: SearchAnswer): boolean {
  return (
    query.trim() !== '' &&
    result.plan.topicIds.length === 0 &&
    listSearchResults(result).length === 0
  );
}

/**
 * Returns `answer` at once unless it is empty. Half a word often matches nothing,
 * so an empty answer replaces the previous one only after EMPTY_ANSWER_DELAY_MS.
 */
export function useDebouncedAnswer(
  answer: SearchAnswer | undefined,
): SearchAnswer | undefined {
  const [visibleAnswer, setVisibleAnswer] = useState<SearchAnswer>();

  if (
    answer !== undefined &&
    answer !== visibleAnswer &&
    !isEmptyAnswer(answer)
  ) {
    setVisibleAnswer(answer);
  }

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setVisibleAnswer(answer),
      EMPTY_ANSWER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [answer]);

  return visibleAnswer;
}
