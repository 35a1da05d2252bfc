import { boardsReplySchema, type BoardStatus } from '@kkachi/contract/feed';

import { relayApi } from './relay-api';

export type BoardStatuses = Partial<Record<string, BoardStatus>>;

export const boardStatusesApi = relayApi.injectEndpoints({
  endpoints: (build) => ({
    /** Naming boards asks the relay to keep them fresh; `'all'` only reads what it knows. */
    boardStatuses: build.query<BoardStatuses, readonly string[] | 'all'>({
      query: (boardIds) => ({
        method: 'GET',
        path: '/boards',
        params: { ids: boardIds === 'all' ? undefined : boardIds.join(',') },
        reply: boardsReplySchema.transform(({ boards }) =>
          Object.fromEntries(boards.map((board) => [board.id, board])),
        ),
      }),
    }),
  }),
});

export const { useBoardStatusesQuery } = boardStatusesApi;
