import type { FeedItem } from '@kkachi/contract/feed';
import { useEffect, useState } from 'react';

import { boardSeen, selectUserBoard } from '@/lib/boards/boards-slice';
import { useAppStore } from '@/lib/store/hooks';

import type { Feed } from './feed';

/** Records this visit, which clears the board's dot, and returns the latest post of the visit before. */
export function useLastVisit(boardId: string, { items, latestId }: Feed): FeedItem | undefined {
  const { dispatch, getState } = useAppStore();
  const [lastSeenId] = useState(() => selectUserBoard(getState(), boardId)?.lastSeenPostId);
  const listed = items.find(({ id }) => id === lastSeenId);
  // The cached copy still tells its time if the post has since been deleted.
  const [cached] = useState(listed);

  useEffect(() => {
    if (latestId !== null) dispatch(boardSeen({ boardId, postId: latestId }));
  }, [dispatch, boardId, latestId]);

  return listed ?? cached;
}
