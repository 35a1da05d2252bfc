import { BOARDS } from '@kkachi/contract/catalogue';
import type { UnknownAction } from '@reduxjs/toolkit';
import { someBoards } from '@test/app/builders';
import { launchStore } from '@test/app/launch-store';
import fc from 'fast-check';

import { boardAdded, boardMoved, boardRemoved, removalUndone, storedBoards } from '../boards-slice';

const SIXTY = BOARDS.slice(0, 60).map(({ id }) => id);

function after(boardIds: string[], ...actions: UnknownAction[]) {
  return actions.reduce(storedBoards.reducer, { items: someBoards(...boardIds) }).items;
}

it.each([
  ['adds at the end', boardAdded('d'), 'abcd'],
  ['adds a board once', boardAdded('a'), 'abc'],
  ['moves up', boardMoved({ boardId: 'c', position: 0 }), 'cab'],
  ['moves down', boardMoved({ boardId: 'a', position: 1 }), 'bac'],
  ['removes', boardRemoved('b'), 'ac'],
])('%s', (_, action, order) => {
  expect(after([...'abc'], action).map(({ boardId }) => boardId)).toEqual([...order]);
});

it('takes no 61st board, not even by Undo, yet still reorders 60', () => {
  expect(after(SIXTY, boardAdded('extra'), removalUndone(someBoards('extra')[0]!))).toEqual(
    someBoards(...SIXTY),
  );
  expect(after(SIXTY, boardMoved({ boardId: SIXTY[59]!, position: 0 }))[0]?.boardId).toBe(SIXTY[59]);
});

it('keeps positions contiguous and boards unique through any edits', () => {
  const boardId = fc.constantFrom(...'abcde');
  const placed = fc.record({ boardId, position: fc.nat(6) });
  const edit = fc.oneof(
    boardId.map((id) => boardAdded(id)),
    boardId.map((id) => boardRemoved(id)),
    placed.map((place) => boardMoved(place)),
    placed.map((place) => removalUndone({ ...someBoards('a')[0]!, ...place })),
  );
  const property = fc.property(fc.array(edit), (edits) => {
    const boards = after([...'abc'], ...edits);
    expect(boards.map(({ position }) => position)).toEqual([...boards.keys()]);
    expect(new Set(boards.map((board) => board.boardId)).size).toBe(boards.length);
  });
  fc.assert(property, { seed: 6 });
});

it('frees the place of a stored board that has left the catalogue', async () => {
  const store = await launchStore({ boards: { items: someBoards('closed-site', 'clien-park') } });
  expect(store.getState().boards.items).toEqual(someBoards('clien-park'));
});
