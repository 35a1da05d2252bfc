import type { FeedItem } from '@kkachi/contract/feed';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';

import { feedKey } from '@/lib/feed/feed-source';
import { placeRefined } from '@/lib/feed/feeds-slice';
import type { FeedHandle } from '@/lib/feed/use-feed';
import { useAppDispatch } from '@/lib/store/hooks';

/** The toolbar is a row so that, at the top, the list holds it still and new posts come into view below. */
export type FeedRow = FeedItem | 'toolbar';

type PlaceProps = Pick<
  FlashListProps<FeedRow>,
  'initialScrollIndex' | 'viewabilityConfig' | 'onViewableItemsChanged'
>;

const AT_ONCE = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

/** Starts a list where it was left, and tells the feed when the reader leaves the top or comes back. */
export function useListPlace({ source, feed, setPlace }: FeedHandle, rows: FeedRow[]): PlaceProps {
  const dispatch = useAppDispatch();
  const place = useRef(feed.place);
  const [startIndex] = useState(() => rows.findIndex((row) => row !== 'toolbar' && row.id === feed.place));

  // The exact place is told only on leaving, so that scrolling never touches the store.
  useEffect(
    () => () => {
      if (place.current !== null) dispatch(placeRefined({ key: feedKey(source), place: place.current }));
    },
    [dispatch, source],
  );

  const onViewableItemsChanged = useCallback(
    ({ viewableItems: [first] }: { viewableItems: { item: FeedRow }[] }) => {
      if (!first) return;
      const wasAtTop = place.current === null;
      place.current = first.item === 'toolbar' ? null : first.item.id;
      if (wasAtTop !== (place.current === null)) setPlace(place.current);
    },
    [setPlace],
  );

  return {
    initialScrollIndex: startIndex < 0 ? null : startIndex,
    viewabilityConfig: AT_ONCE,
    onViewableItemsChanged,
  };
}
