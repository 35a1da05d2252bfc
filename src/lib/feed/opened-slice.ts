import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { z } from 'zod';

import { postOpened } from '@/lib/post/post-opened';
import { historyCleared } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

export const OPENED_POSTS_KEPT = 3000;

/** Oldest first. Stored apart from the cached feeds, which opening a post would otherwise write out again. */
const stateSchema = z.object({ postIds: z.array(z.string()) });
type OpenedState = z.infer<typeof stateSchema>;

const initialState: OpenedState = { postIds: [] };

const slice = createSlice({
  name: 'opened',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(postOpened, (state, { payload: { postId } }) => ({
        postIds: [...original(state)!.postIds.filter((id) => id !== postId), postId].slice(
          -OPENED_POSTS_KEPT,
        ),
      }))
      .addCase(historyCleared, () => initialState),
});

export const selectOpenedIds = createSelector([slice.selectSlice], ({ postIds }) => new Set(postIds));

export const storedOpened: StoredSlice<OpenedState> = {
  reducer: slice.reducer,
  kind: 'cache',
  version: 1,
  schema: stateSchema,
};
