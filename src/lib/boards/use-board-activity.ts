import { MINUTE_MS } from '@kkachi/contract/limits';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useBoardStatusesQuery } from '@/lib/relay/board-statuses';
import { useAppSelector } from '@/lib/store/hooks';

import { selectBoards, selectUserBoards } from './boards-slice';
import { hasUnread } from './unread';

export interface BoardActivity {
  unreadIds: string[];
  failingIds: string[];
}

/** Which of the person's boards have new posts, and which are failing. Kept fresh while `isWatched`. */
export function useBoardActivity(isWatched: boolean): BoardActivity {
  const boards = useAppSelector(selectBoards);
  // Sorted, so that reordering the boards asks for nothing new.
  const ids = useMemo(() => boards.map(({ id }) => id).sort(), [boards]);
  const { statuses } = useBoardStatusesQuery(ids, {
    skip: !isWatched || ids.length === 0,
    pollingInterval: MINUTE_MS / 2,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
    selectFromResult: ({ data }) => ({ statuses: data }),
  });

  const unreadIds = useAppSelector(
    (state) =>
      selectUserBoards(state)
        .filter(({ boardId, lastSeenPostId }) =>
          hasUnread(
            lastSeenPostId,
            statuses?.[boardId]?.latestPostId ?? null,
            state.feeds.byKey[boardId]?.items,
          ),
        )
        .map(({ boardId }) => boardId),
    shallowEqual,
  );
  const failingIds = useMemo(() => ids.filter((id) => statuses?.[id]?.failing), [ids, statuses]);
  return { unreadIds, failingIds };
}
