import { findBoard } from '@kkachi/contract/catalogue';
import { someBoards } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { keychain } from '@test/app/fake-keychain';
import { renderInApp } from '@test/app/render-in-app';
import { system, until } from '@test/app/running-app';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { BoardFeed } from '../BoardFeed';

jest.mock('expo-router', () => {
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  return { useNavigation: () => navigation };
});

const relay = connectRelay();
const board = findBoard('ppomppu-ppomppu')!;

async function openFeed(awaited: string) {
  const store = await renderInApp(<BoardFeed board={board} onQuickMenu={jest.fn()} />, {
    boards: { items: someBoards(board.id) },
  });
  await until(() => screen.getByText(awaited));
  return store;
}

it('reloads on a pull, spins only meanwhile, and records the latest post as seen', async () => {
  relay.emit({ title: 'Old' });
  const store = await openFeed('Old');
  const pull = () => screen.UNSAFE_getByType(RefreshControl).props;
  expect(pull().refreshing).toBe(false);

  const fresh = relay.emit({ title: 'Fresh' });
  act(() => pull().onRefresh());
  expect(pull().refreshing).toBe(true);
  await until(() => expect(pull().refreshing).toBe(false));
  expect(screen.getByText('Fresh')).toBeOnTheScreen();
  expect(store.getState().boards.items[0]?.lastSeenPostId).toBe(fresh.id);
});

it('loads on a phone whose secure store fails', async () => {
  keychain.lock = 'notUnlockedSinceBoot';
  relay.emit({ title: 'Fresh' });
  await openFeed('Fresh');
  expect(screen.queryByText('Offline')).toBeNull();
});

it.each(['resumeApp', 'reconnect'] as const)('refreshes on %s', async (event) => {
  await openFeed('No posts yet');
  relay.emit({ title: 'Fresh' });
  act(system[event]);
  await until(() => expect(screen.getByText('Fresh')).toBeOnTheScreen());
});

it('shares one slow call between a resume and a reconnect, and reports no trouble', async () => {
  await openFeed('No posts yet');
  relay.emit({ title: 'Fresh' });
  const answer = relay.disturb({ kind: 'stall' });
  await act(async () => system.resumeApp());
  await until(() => expect(relay.calls()).toHaveLength(2));
  await act(async () => system.reconnect());
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  answer();
  await until(() => screen.getByText('Fresh'));
  expect(relay.calls()).toHaveLength(2);
});

it('asks for a thumbnail with the board as Referer', async () => {
  const uri = 'https://img.ppomppu.co.kr/1.jpg';
  relay.emit({ title: 'Pictured', thumbnailUrl: uri });
  await openFeed('Pictured');
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri, headers: { Referer: board.url } });
});

it('blames neither the phone nor the site for the relay’s own error', async () => {
  relay.disturb({ kind: 'refuse', code: 'internal' });
  await openFeed('Kkachi’s server has a problem');
  expect(screen.queryByText(/Offline|unavailable/)).toBeNull();
});
