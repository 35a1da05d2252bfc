import { useEffect, useState } from 'react';

import { canPage } from './feed';
import type { FeedHandle } from './use-feed';

export interface Paging {
  /** True when paging has given up by itself, and goes on only through `carryOn`. */
  isPaused: boolean;
  onEndReached: () => void;
  carryOn: () => void;
}

// A keyword that hides everything must not make the relay read a site's whole archive.
const FRUITLESS_PAGES = 5;

/** Once the end is reached, loads pages until one adds a row: a page may be all hidden, or all repeats. */
export function usePaging({ feed, loadMore }: FeedHandle, rowCount: number): Paging {
  const [end, setEnd] = useState({ rowCount: 0, page: Math.max(feed.page, 1) });
  const isAtEnd = rowCount === 0 || rowCount === end.rowCount;
  const isPaused = isAtEnd && feed.page >= end.page + FRUITLESS_PAGES;
  const isDue = isAtEnd && !isPaused && canPage(feed) && feed.paging.trouble === null;

  useEffect(() => {
    if (isDue) void loadMore();
  }, [isDue, feed.page, loadMore]);

  const carryOn = (): void => setEnd({ rowCount, page: feed.page });
  return { isPaused, carryOn, onEndReached: () => (isAtEnd ? undefined : carryOn()) };
}
