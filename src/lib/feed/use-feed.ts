import { useCallback, useEffect, useState } from 'react';

import { onForegroundChange, onReconnect, unsubscribeAll } from '@/lib/app-events';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/root-reducer';
import { useIsInView } from '@/lib/use-is-in-view';

import { selectCachedPage } from './cache-slice';
import { startFeed, type Feed } from './feed';
import { feedKey, listIdOf, type FeedSource } from './feed-source';
import { feedLeft, feedOpened, placeChanged, selectFeed } from './feeds-slice';
import { loadNextPage, refreshFeed } from './load-page';
import { useRetry } from './use-retry';

export interface FeedHandle {
  source: FeedSource;
  feed: Feed;
  refresh: () => Promise<void>;
  loadMore: () => Promise<void>;
  setPlace: (postId: string | null) => void;
}

function fromCache(state: RootState, source: FeedSource): Feed {
  const cached = source.kind === 'search' ? undefined : selectCachedPage(state, listIdOf(source));
  if (!cached || source.kind !== 'deals') return startFeed(cached);
  return startFeed({
    ...cached,
    items: cached.items.filter(({ boardId }) => source.boardIds.includes(boardId)),
  });
}

/**
 * A feed that shows what the phone has at once, then refreshes, and mends itself while it is in view.
 * It keeps its first source, so give the component a `key` to change it.
 */
export function useFeed(firstSource: FeedSource): FeedHandle {
  const { dispatch, getState } = useAppStore();
  const isInView = useIsInView();
  const [{ source, key, openedAt, atOpening }] = useState(() => {
    const opening = { source: firstSource, key: feedKey(firstSource), openedAt: Date.now() };
    const recent = selectFeed(getState(), opening.key, opening.openedAt);
    return { ...opening, atOpening: recent ?? fromCache(getState(), firstSource) };
  });
  const feed = useAppSelector((state) => selectFeed(state, key, openedAt) ?? atOpening);

  const refresh = useCallback(() => dispatch(refreshFeed(source)), [dispatch, source]);
  const loadMore = useCallback(() => dispatch(loadNextPage(source)), [dispatch, source]);
  const setPlace = useCallback(
    (place: string | null) => void dispatch(placeChanged({ key, place })),
    [dispatch, key],
  );

  useEffect(() => {
    dispatch(feedOpened({ key, feed: selectFeed(getState(), key, openedAt) ?? atOpening, now: openedAt }));
    void refresh();
    return () => void dispatch(feedLeft({ key, now: Date.now() }));
  }, [dispatch, getState, key, atOpening, openedAt, refresh]);

  useEffect(() => {
    if (!isInView) return undefined;
    return unsubscribeAll(
      onForegroundChange((isInFront) => isInFront && void refresh()),
      onReconnect(() => void refresh()),
    );
  }, [isInView, refresh]);

  useRetry(feed.refresh, refresh, isInView);
  useRetry(feed.paging, loadMore, isInView);

  return { source, feed, refresh, loadMore, setPlace };
}
