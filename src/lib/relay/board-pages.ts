import { feedPageSchema, type FeedPage } from '@kkachi/contract/feed';

import { relayApi } from './relay-api';

interface PageRequest {
  boardId: string;
  page: number;
  /** Makes it a page of search results. */
  query?: string;
}

export const boardPagesApi = relayApi.injectEndpoints({
  endpoints: (build) => ({
    boardPage: build.query<FeedPage, PageRequest>({
      query: ({ boardId, page, query }) => ({
        method: 'GET',
        path: `/boards/${boardId}/${query === undefined ? 'posts' : 'search'}`,
        params: { q: query, page },
        reply: feedPageSchema,
      }),
      // Pages are kept by the feed that they join.
      keepUnusedDataFor: 0,
    }),
  }),
});
