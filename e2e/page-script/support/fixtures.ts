import { test as base } from '@playwright/test';

import { startChromium } from './engine';
import { startInternet } from './internet';
import { PostView } from './post-view';
import { hasWebKit, startWebKit } from './webkit';

const ENGINES = { Chromium: startChromium, WebKit: startWebKit };
export type EngineName = keyof typeof ENGINES;

export const test = base.extend<
  { engineName: EngineName; view: PostView },
  { views: Map<EngineName, PostView> }
>({
  engineName: ['Chromium', { option: true }],
  views: [
    async ({}, provide) => {
      const views = new Map<EngineName, PostView>();
      await provide(views);
      for (const { engine, internet } of views.values()) await engine.close().finally(() => internet.close());
    },
    { scope: 'worker' },
  ],
  view: async ({ views, engineName }, provide) => {
    let view = views.get(engineName);
    if (!view) {
      const internet = await startInternet();
      view = new PostView(await ENGINES[engineName](internet.proxy), internet);
      views.set(engineName, view);
    }
    await provide(view);
  },
});

export function inBothEngines(declareTests: (engineName: EngineName) => void): void {
  for (const engineName of ['Chromium', 'WebKit'] as const) {
    test.describe(engineName, () => {
      test.use({ engineName });
      test.skip(
        engineName === 'WebKit' && !hasWebKit && process.env.CI !== 'true',
        'Needs webkit2gtk-driver and xvfb',
      );
      declareTests(engineName);
    });
  }
}
