import { chromium } from '@playwright/test';

import { browserOptions } from '../../../dev/tools/browser';
import { PHONE } from '../../support/phone';

/** The little that the tests ask of a browser, so that each runs unchanged in both. */
export interface Engine {
  goto(url: string): Promise<void>;
  /** Evaluates an expression in the page, and waits if it gives a promise. */
  evaluate(expression: string): Promise<unknown>;
  /** A trusted tap at a point of the screen. */
  tapAt(x: number, y: number): Promise<void>;
  screenshot(): Promise<Buffer>;
  close(): Promise<void>;
}

/** Stands in for Android's web view. */
export async function startChromium(proxy: string): Promise<Engine> {
  const options = browserOptions();
  const args = options.args?.filter((flag) => flag !== '--no-proxy-server');
  const browser = await chromium.launch({ ...options, args, proxy: { server: proxy } });
  const page = await browser.newPage({ ...PHONE, ignoreHTTPSErrors: true });
  return {
    goto: async (url) => void (await page.goto(url, { waitUntil: 'commit' })),
    evaluate: (expression) => page.evaluate(expression),
    tapAt: (x, y) => page.touchscreen.tap(x, y),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
