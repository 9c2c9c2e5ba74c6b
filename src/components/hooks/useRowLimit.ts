import { useState } from 'react';

/** Returns how many rows to read, and a function that adds a page. A new `contentKey` starts at one page. */
export function useRowLimit(
  contentKey: string,
  pageSize: number,
): [number, () => void] {
  const [state, setState] = useState({ contentKey, limit: pageSize });
  const limit = state.contentKey === contentKey ? state.limit : pageSize;
  return [limit, () => setState({ contentKey, limit: limit + pageSize })];
}
