import { findBoard } from '@kkachi/contract/catalogue';
import { LIMITS } from '@kkachi/contract/limits';
import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { renumber, userBoardSchema, type UserBoard } from './user-board';

// A board that an update took out of the catalogue would hold a place that nobody can see or free.
const stateSchema = z.object({
  items: z
    .array(userBoardSchema)
    .overwrite((boards) => renumber(boards.filter(({ boardId }) => findBoard(boardId)))),
});
type BoardsState = z.infer<typeof stateSchema>;

const initialState: BoardsState = { items: [] };

function without(boards: UserBoard[], boardId: string): UserBoard[] {
  return boards.filter((board) => board.boardId !== boardId);
}

/** Puts a board at its `position`, unless it is there already or the list is full. */
function inserted(boards: UserBoard[], board: UserBoard): UserBoard[] {
  const isListed = boards.some(({ boardId }) => boardId === board.boardId);
  if (isListed || boards.length >= LIMITS.boardsPerUser) return boards;
  return renumber([...boards.slice(0, board.position), board, ...boards.slice(board.position)]);
}

const slice = createSlice({
  name: 'boards',
  initialState,
  reducers: {
    boardAdded: {
      prepare: (boardId: string) => ({ payload: { boardId, addedAt: new Date().toISOString() } }),
      reducer(state, { payload }: PayloadAction<Pick<UserBoard, 'boardId' | 'addedAt'>>) {
        state.items = inserted(state.items, {
          ...payload,
          position: state.items.length,
          lastSeenPostId: null,
        });
      },
    },
    boardRemoved(state, { payload: boardId }: PayloadAction<string>) {
      state.items = renumber(without(state.items, boardId));
    },
    removalUndone(state, { payload: board }: PayloadAction<UserBoard>) {
      state.items = inserted(state.items, board);
    },
    boardMoved(
      state,
      { payload: { boardId, position } }: PayloadAction<Pick<UserBoard, 'boardId' | 'position'>>,
    ) {
      const board = state.items.find((item) => item.boardId === boardId);
      if (board) state.items = inserted(without(state.items, boardId), { ...board, position });
    },
    boardSeen(state, { payload }: PayloadAction<{ boardId: string; postId: string }>) {
      const board = state.items.find((item) => item.boardId === payload.boardId);
      if (board) board.lastSeenPostId = payload.postId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userDataReplaced, (_state, { payload }) => ({ items: payload.userBoards })),
  selectors: {
    selectUserBoards: (state) => state.items,
    selectUserBoard: (state, boardId: string) => state.items.find((board) => board.boardId === boardId),
  },
});

export const { boardAdded, boardRemoved, removalUndone, boardMoved, boardSeen } = slice.actions;
export const { selectUserBoards, selectUserBoard } = slice.selectors;

/** The person's boards as the catalogue describes them, in their order. Reading one changes nothing here. */
export const selectBoards = createSelector(
  [selectUserBoards],
  (userBoards) => userBoards.flatMap(({ boardId }) => findBoard(boardId) ?? []),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectDealBoards = createSelector([selectBoards], (boards) =>
  boards.filter((board) => board.group === 'deal'),
);

export const storedBoards: StoredSlice<BoardsState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
