import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { userBoardSchema } from './user-board';

const stateSchema = z.object({ items: z.array(userBoardSchema) });
type BoardsState = z.infer<typeof stateSchema>;

const initialState: BoardsState = { items: [] };

const slice = createSlice({
  name: 'boards',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(userDataReplaced, (_state, { payload }) => ({ items: payload.userBoards })),
});

export const storedBoards: StoredSlice<BoardsState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
