import type { Page } from '@playwright/test';

import { startFetcher } from '../../dev/fetcher/fetcher';
import type { Listening } from '../../dev/tools/listen';
import type { Settings } from '../../src/lib/settings/settings';
import { storageEntries, type StoreSeed } from '../../test/app/storage-entries';
import { BLANK_PATH, serveApp } from './app-server';
import { PERMISSION_KEYS } from './notification-stand-in';
import { recordNotifications, type Notifications } from './notifications';
import { watchPage, type PageWatch } from './watch-page';

interface Servers {
  relayUrl: string;
  /** Where posts and images come from. */
  sitesOrigin: string;
}

export interface Install extends Partial<Servers> {
  state?: StoreSeed;
  /** `default` has not been asked yet. */
  permission?: NotificationPermission;
  /** What the person says when asked. */
  answer?: NotificationPermission;
}

export interface App extends PageWatch {
  notifications: Notifications;
  /** Installs the app afresh and waits for its first screen. `page.reload()` is then a restart. */
  open(path?: string, install?: Install): Promise<void>;
  /** Restarts the same install at another address, as a deep link does. */
  reopen(path: string): Promise<void>;
  /** Changes settings under the running app, as another tab would. */
  changeSettings(changes: Partial<Settings>): Promise<void>;
}

function changeSettings(page: Page, changes: Partial<Settings>): Promise<void> {
  const [key, defaults] = storageEntries({ settings: {} })[0]!;
  return page.evaluate(
    (given) => {
      const stored = JSON.parse(localStorage.getItem(given.key) ?? given.defaults);
      const newValue = JSON.stringify({ ...stored, state: { ...stored.state, ...given.changes } });
      localStorage.setItem(given.key, newValue);
      window.dispatchEvent(new StorageEvent('storage', { key: given.key, newValue }));
    },
    { key, defaults, changes },
  );
}

/** Drives a web build in a page. Benchmarks use it too, so it knows nothing of the test runner. */
export async function driveApp(
  page: Page,
  build: string,
  servers: Servers,
): Promise<App & Pick<Listening, 'close'>> {
  const started: Listening[] = [];
  let origin = '';

  async function reopen(path: string): Promise<void> {
    await page.goto(origin + path);
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  }

  async function open(path = '/', install: Install = {}): Promise<void> {
    const { state = {}, permission = 'granted', answer = 'granted' } = install;
    const { relayUrl, sitesOrigin } = { ...servers, ...install };
    const fetcher = await startFetcher({ sitesOrigin });
    const server = await serveApp(build, { relayUrl, fetcherUrl: fetcher.url });
    started.push(fetcher, server);
    origin = server.url;
    // Written by this page itself: a storage state set from outside can lose the end of a large seed.
    await page.goto(origin + BLANK_PATH);
    await page.evaluate((entries) => void Object.assign(localStorage, entries), {
      ...Object.fromEntries(storageEntries(state)),
      [PERMISSION_KEYS.current]: permission,
      [PERMISSION_KEYS.answer]: answer,
    });
    await reopen(path);
  }

  return {
    ...watchPage(page),
    notifications: await recordNotifications(page),
    open,
    reopen,
    changeSettings: (changes) => changeSettings(page, changes),
    close: async () => {
      await Promise.all(started.map((server) => server.close()));
    },
  };
}
