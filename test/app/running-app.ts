import { waitFor } from '@testing-library/react-native';
import type * as Network from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { startAlertSession } from '@/lib/alerts/alert-session';
import { syncRules } from '@/lib/rules/sync-rules';
import type { AppStore } from '@/lib/store/create-store';

import { launchStore } from './launch-store';
import type { StoreSeed } from './storage-entries';

const stateListeners = new Set<(state: AppStateStatus) => void>();
const networkListeners = new Set<(state: Network.NetworkState) => void>();
const quits: (() => Promise<unknown>)[] = [];

function listenIn<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

beforeEach(() => {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => listenIn(stateListeners, listener));
  jest
    .spyOn(jest.requireActual<typeof Network>('expo-network'), 'addNetworkStateListener')
    .mockImplementation((listener) => listenIn(networkListeners, listener));
  // These tests cause failures on purpose, and the app logs each one.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => Promise.all(quits.splice(0).map((quit) => quit())));

/** What the system tells a running app. */
export const system = {
  leaveApp: () => stateListeners.forEach((listener) => listener('background')),
  resumeApp: () => stateListeners.forEach((listener) => listener('active')),
  reportNetwork: (state: Network.NetworkState) => networkListeners.forEach((listener) => listener(state)),
  reconnect: () => [false, true].forEach((isConnected) => system.reportNetwork({ isConnected })),
};

/** Launches the app's store and alert session, without screens. */
export async function runApp(seed?: StoreSeed) {
  const store = await launchStore(seed);
  const stop = startAlertSession(store);
  const quit = async () => {
    stop();
    // Takes its turn after any sync under way, which would otherwise reach into the next test.
    await store.dispatch(syncRules());
    await store.persistence.saveNow();
  };
  quits.push(quit);
  return { ...store, quit: () => quits.splice(quits.indexOf(quit), 1)[0]!() };
}

export function until(check: () => void) {
  return waitFor(check, { timeout: 20_000, interval: 10 });
}

export function titlesIn(store: Pick<AppStore, 'getState'>) {
  return store.getState().alerts.history.map(({ title }) => title);
}

export function syncStatesIn(store: Pick<AppStore, 'getState'>) {
  return store.getState().rules.items.map(({ syncState }) => syncState);
}
