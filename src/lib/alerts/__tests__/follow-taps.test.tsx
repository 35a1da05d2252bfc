import { aHistory, anAlert } from '@test/app/builders';
import { tray } from '@test/app/fake-notifications';
import { launchStore } from '@test/app/launch-store';
import '@test/app/running-app';
import type { StoreSeed } from '@test/app/storage-entries';
import { router, Slot } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { RootStack } from '@/components/shell/RootStack';
import type { AppStore } from '@/lib/store/create-store';

import { announceAlerts } from '../receive-alerts';

afterEach(() => jest.useRealTimers());

async function notifiedOf(count: number) {
  const history = Array.from({ length: count }, (_, n) =>
    anAlert({ postId: `clien:${n}`, announced: false }),
  );
  const seed: StoreSeed = { alerts: aHistory(history) };
  const store = await launchStore(seed);
  await store.dispatch(announceAlerts());
  return { store, tap: () => tray.tap(tray.buzzes[0]!.id) };
}

async function showScreens(store: AppStore) {
  // As at a real launch, the navigator mounts only once fonts and storage have loaded.
  function Layout() {
    const [isLoaded, setLoaded] = useState(false);
    useEffect(() => void Promise.resolve(true).then(setLoaded), []);
    return <AppProviders store={store}>{isLoaded && <RootStack />}</AppProviders>;
  }
  const blank = () => null;
  const app = renderRouter({
    _layout: Layout,
    '(tabs)/_layout': () => <Slot />,
    '(tabs)/index': blank,
    '(tabs)/alerts': blank,
    post: blank,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

test.each(['launches the app', 'comes while it is open'])(
  'a tap that %s opens the post once, and reads its entry',
  async (when) => {
    const { store, tap } = await notifiedOf(1);
    if (when === 'launches the app') tap();
    const app = await showScreens(store);
    if (when !== 'launches the app') await act(async () => tap());
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect([app.getPathname(), app.getSearchParams().postId]).toEqual(['/post', 'clien:0']);
    expect(store.getState().alerts.history).toMatchObject([{ read: true }]);
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  },
);

test('a launching tap that the system reports again at the next launch opens nothing', async () => {
  const { store, tap } = await notifiedOf(1);
  tap();
  const { lastResponse } = tray;
  await showScreens(store);
  expect(tray.lastResponse).toBeNull();
  screen.unmount();
  await store.persistence.saveNow();
  tray.lastResponse = lastResponse;

  expect((await showScreens(await launchStore())).getPathname()).toBe('/');
});

test('a tap on a summary launches the app at the Alerts tab', async () => {
  const { store, tap } = await notifiedOf(4);
  tap();
  expect((await showScreens(store)).getPathname()).toBe('/alerts');
});
