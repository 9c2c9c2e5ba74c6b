import { useState } from 'react';

interface ScrollReset {
  /** The list's React key. */
  mountCount: number;
  handleScroll: () => void;
}

/**
 * Remounts a scrolled list when `contentKey` changes, so that its first frame
 * shows the top rows. Scrolling to the top would leave it blank until the scroll
 * event arrives. A list that has not scrolled keeps its cells, which is faster.
 */
export function useScrollReset(contentKey: string): ScrollReset {
  const [mountCount, setMountCount] = useState(0);
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);

  if (scrolledKey !== null && scrolledKey !== contentKey) {
    setScrolledKey(null);
    setMountCount(mountCount + 1);
  }

  return { mountCount, handleScroll: () => setScrolledKey(contentKey) };
}
