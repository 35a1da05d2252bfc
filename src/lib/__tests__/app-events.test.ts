import { system } from '@test/app/running-app';
import { NetworkStateType } from 'expo-network';

import { onReconnect } from '../app-events';

const WIFI = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };

it.each([
  ['Android repeats itself as the signal changes', [WIFI, WIFI], 0],
  ['the connection returns', [{ isConnected: false }, WIFI], 1],
  ['another network takes over', [{ ...WIFI, type: NetworkStateType.CELLULAR }], 1],
  ['a Wi-Fi sign-in page is passed', [{ ...WIFI, isInternetReachable: false }, WIFI], 2],
])('counts only real changes as reconnecting when %s', (_, states, count) => {
  const listener = jest.fn();
  const stop = onReconnect(listener);
  system.reportNetwork(WIFI);
  listener.mockClear();
  states.forEach(system.reportNetwork);
  stop();

  expect(listener).toHaveBeenCalledTimes(count);
});
