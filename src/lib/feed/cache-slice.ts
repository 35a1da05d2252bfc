import { feedItemSchema, type FeedItem, type FeedPage } from '@kkachi/contract/feed';
import { LIMITS } from '@kkachi/contract/limits';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { historyCleared } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { unlisted } from './feed';

/** Android stores 6 MB in all, and cannot read back a value above 2 MB. */
export const CACHE_BYTES = 1_000_000;

// Every board and All deals has a share of its own, so that reading one never empties another.
const SHARE_BYTES = Math.floor(CACHE_BYTES / (LIMITS.boardsPerUser + 1));
const LABEL_BYTES = 120;

const stateSchema = z.object({
  /** First pages, by `listIdOf`. */
  feeds: z.record(z.string(), z.object({ items: z.array(feedItemSchema), fetchedAt: z.string().nullable() })),
});
type CacheState = z.infer<typeof stateSchema>;

const initialState: CacheState = { feeds: {} };

function withinShare(posts: FeedItem[]): FeedItem[] {
  const encoder = new TextEncoder();
  let bytes = LABEL_BYTES;
  const firstOver = posts.findIndex((post) => {
    bytes += encoder.encode(`${JSON.stringify(post)},`).length;
    return bytes > SHARE_BYTES;
  });
  return firstOver < 0 ? posts : posts.slice(0, firstOver);
}

const slice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    /** `keptIds` are the lists that the person follows. Any other gives up its share. */
    pageCached(state, { payload }: PayloadAction<{ listId: string; page: FeedPage; keptIds: string[] }>) {
      const { listId, page, keptIds } = payload;
      state.feeds[listId] = { items: withinShare(unlisted(page.items)), fetchedAt: page.fetchedAt };
      for (const id of Object.keys(state.feeds)) {
        if (!keptIds.includes(id)) delete state.feeds[id];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(historyCleared, () => initialState),
});

export const { pageCached } = slice.actions;

export const storedCache: StoredSlice<CacheState> = {
  reducer: slice.reducer,
  kind: 'cache',
  version: 1,
  schema: stateSchema,
};
