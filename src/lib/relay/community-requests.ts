import type { CommunityRequest } from '@kkachi/contract/community-request';
import { z } from 'zod';

import { relayApi } from './relay-api';

export const { useRequestCommunityMutation } = relayApi.injectEndpoints({
  endpoints: (build) => ({
    requestCommunity: build.mutation<unknown, CommunityRequest>({
      query: (body) => ({ method: 'POST', path: '/requests', body, reply: z.unknown() }),
    }),
  }),
});
