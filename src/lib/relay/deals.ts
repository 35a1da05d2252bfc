import { dealsReplySchema, type FeedItem } from '@kkachi/contract/feed';

import { relayApi } from './relay-api';

export const dealsApi = relayApi.injectEndpoints({
  endpoints: (build) => ({
    /** The last 24 hours of these deal boards. */
    deals: build.query<FeedItem[], readonly string[]>({
      query: (boardIds) => ({
        method: 'GET',
        path: '/deals',
        params: { sources: boardIds.join(',') },
        reply: dealsReplySchema.transform(({ items }) => items),
      }),
    }),
  }),
});

export const { useDealsQuery } = dealsApi;
