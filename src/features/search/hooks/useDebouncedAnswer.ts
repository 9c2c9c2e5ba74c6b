import { useEffect, useState } from 'react';

import {
  listSearchResults,
  type SearchResult,
} from '@/lib/search/searchCatalog';

/** Longer than the interval between the keystrokes of a slow typist. */
export const ANSWER_DELAY_MS = 1000;

export interface SearchAnswer {
  /** The text that `result` answers, which lags behind the typing. */
  query: string;
  result: SearchResult;
}

/** Returns true if `answer` would empty the list, or remove the 911 card of `previousAnswer`. */
function removesContent(
  { query, result }: SearchAnswer,
  previousAnswer?: SearchAnswer,
): boolean {
  const { topicIds, isDanger } = result.plan;
  const isEmpty =
    topicIds.length === 0 && listSearchResults(result).length === 0;
  const wasDanger = previousAnswer?.result.plan.isDanger ?? false;
  return query.trim() !== '' && (isEmpty || (wasDanger && !isDanger));
}

/**
 * Returns `answer` at once, or after ANSWER_DELAY_MS if it removes content:
 * half a word often matches less than the letters before and after it.
 */
export function useDebouncedAnswer(
  answer: SearchAnswer | undefined,
): SearchAnswer | undefined {
  const [visibleAnswer, setVisibleAnswer] = useState<SearchAnswer>();

  if (
    answer !== undefined &&
    answer !== visibleAnswer &&
    !removesContent(answer, visibleAnswer)
  ) {
    setVisibleAnswer(answer);
  }

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setVisibleAnswer(answer),
      ANSWER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [answer]);

  return visibleAnswer;
}
