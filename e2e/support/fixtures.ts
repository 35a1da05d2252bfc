import { test as base, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { startMemoryRelay, type MemoryRelay } from '../../dev/relay/memory-relay';
import { startStandInSites } from '../../dev/sites/server';
import { stringsIn } from '../../src/lib/i18n/resources';
import { driveApp, type App } from './app';
import { startRealRelay, type RealRelay } from './real-relay';
import { createTouch, type Touch } from './touch';
import { ensureWebBuild } from './web-build';

export { expect };

export interface Fixtures {
  app: App;
  /** In memory and empty. The app uses it unless `open` is given another. */
  relay: MemoryRelay;
  /** Stand-in sites, whose boards start empty. They also serve posts, photos and ads. */
  sites: Awaited<ReturnType<typeof startStandInSites>>;
  /** Starts the real relay, reading `sites` unless it is given another origin. */
  realRelay: (sitesOrigin?: string) => Promise<RealRelay>;
  touch: Touch;
  /** The app's strings in the page's language. */
  t: TFunction;
}

// A first export on two busy cores.
const BUILD_TIMEOUT_MS = 15 * 60_000;

export const test = base.extend<Fixtures, { webBuild: string }>({
  webBuild: [
    async ({}, provide) => provide(await ensureWebBuild()),
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  relay: async ({}, provide) => {
    const relay = await startMemoryRelay();
    await provide(relay);
    await relay.close();
  },

  sites: async ({}, provide) => {
    const sites = await startStandInSites({});
    await provide(sites);
    await sites.close();
  },

  realRelay: async ({ sites }, provide) => {
    const started: RealRelay[] = [];
    await provide(async (sitesOrigin = sites.origin) => {
      const relay = await startRealRelay(sitesOrigin);
      started.push(relay);
      return relay;
    });
    await Promise.all(started.map((relay) => relay.close()));
  },

  app: async ({ page, webBuild, relay, sites }, provide) => {
    const app = await driveApp(page, webBuild, { relayUrl: relay.url, sitesOrigin: sites.origin });
    await provide(app);
    await app.close();
    expect(app.problems, 'page errors and requests off loopback').toEqual([]);
  },

  touch: async ({ page }, provide) => provide(await createTouch(page)),

  t: async ({ locale }, provide) => {
    const lng = locale?.startsWith('ko') ? 'ko' : 'en';
    const resources = { [lng]: { translation: stringsIn(lng) } };
    await provide(await createInstance().init({ lng, resources, interpolation: { escapeValue: false } }));
  },
});
