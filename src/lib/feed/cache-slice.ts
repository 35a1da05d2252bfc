import type { FeedPage } from '@kkachi/contract/feed';
import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { report } from '@/lib/report';
import { historyCleared } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { decodePage, encodePage } from './cached-page';
import { unlisted } from './feed';

/** First pages, by `listIdOf`. */
const stateSchema = z.object({ feeds: z.record(z.string(), z.object({ text: z.string() })) });
type CacheState = z.infer<typeof stateSchema>;

const initialState: CacheState = { feeds: {} };

const readEntry = weakMapMemoize((entry?: { text: string }) => {
  try {
    return entry && decodePage(entry.text);
  } catch (error) {
    report('Could not read a cached feed', error);
    return undefined;
  }
});

const slice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    /** `keptIds` are the lists that the person follows. Any other gives up its share. */
    pageCached(state, { payload }: PayloadAction<{ listId: string; page: FeedPage; keptIds: string[] }>) {
      const { listId, page, keptIds } = payload;
      state.feeds[listId] = { text: encodePage({ ...page, items: unlisted(page.items) }) };
      for (const id of Object.keys(state.feeds)) {
        if (!keptIds.includes(id)) delete state.feeds[id];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(historyCleared, () => initialState),
  selectors: { selectCachedPage: (state, listId: string) => readEntry(state.feeds[listId]) },
});

export const { pageCached } = slice.actions;
export const { selectCachedPage } = slice.selectors;

export const storedCache: StoredSlice<CacheState> = {
  reducer: slice.reducer,
  kind: 'cache',
  version: 1,
  schema: stateSchema,
};
