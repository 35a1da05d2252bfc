import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { bookmarkSchema, withBookmark, type Bookmark } from './bookmark';

const stateSchema = z.object({
  /** Newest first, each post once. */
  items: z.array(bookmarkSchema),
});
type BookmarksState = z.infer<typeof stateSchema>;

const initialState: BookmarksState = { items: [] };

// The reducers read `original`, since searching a draft makes a proxy of every bookmark.
const slice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    bookmarkAdded: (state, { payload }: PayloadAction<Bookmark>) => ({
      items: withBookmark(original(state)!.items, payload),
    }),
    bookmarkRemoved: (state, { payload }: PayloadAction<Pick<Bookmark, 'postId'>>) => ({
      items: original(state)!.items.filter(({ postId }) => postId !== payload.postId),
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(userDataReplaced, (_state, { payload }) => ({ items: payload.bookmarks })),
  selectors: { selectBookmarks: (state) => state.items },
});

export const { bookmarkAdded, bookmarkRemoved } = slice.actions;
export const { selectBookmarks } = slice.selectors;

export const selectBookmarkedIds = createSelector(
  [selectBookmarks],
  (bookmarks): ReadonlySet<string> => new Set(bookmarks.map(({ postId }) => postId)),
);

export const storedBookmarks: StoredSlice<BookmarksState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
