import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { bookmarkSchema } from './bookmark';

const stateSchema = z.object({ items: z.array(bookmarkSchema) });
type BookmarksState = z.infer<typeof stateSchema>;

const initialState: BookmarksState = { items: [] };

const slice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(userDataReplaced, (_state, { payload }) => ({ items: payload.bookmarks })),
});

export const storedBookmarks: StoredSlice<BookmarksState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
