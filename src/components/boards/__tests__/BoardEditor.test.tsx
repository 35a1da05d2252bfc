import { BOARDS } from '@kkachi/contract/catalogue';
import { someBoards } from '@test/app/builders';
import { renderInApp } from '@test/app/render-in-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { BoardEditor } from '../BoardEditor';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

const boards = BOARDS.slice(0, 2);
const items = someBoards(...boards.map(({ id }) => id)).map((item) => ({
  ...item,
  lastSeenPostId: 'ppomppu:1',
}));

function openEditor() {
  return renderInApp(<BoardEditor boards={boards} onDone={jest.fn()} />, { boards: { items } });
}

it('ticks as a board is lifted and as it passes another, and says where it landed', async () => {
  const store = await openEditor();
  const grid = screen.UNSAFE_getByProps({ customHandle: true }).props;
  await act(async () => {
    grid.onDragStart();
    grid.onOrderChange();
    grid.onDragEnd({ data: [...boards].reverse(), toIndex: 0 });
  });
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('해외뽐뿌 is now 1 of 2');
  expect(store.getState().boards.items[0]?.boardId).toBe(boards[1]?.id);
});

it('removes a board by button, and Undo brings back what had been read too', async () => {
  const store = await openEditor();
  fireEvent.press(screen.getByRole('button', { name: /뽐뿌게시판/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(store.getState().boards.items).toHaveLength(1);
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  expect(store.getState().boards.items).toEqual(items);
});
