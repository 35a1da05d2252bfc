import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { chromium } from '@playwright/test';
import { expect, it, onTestFinished } from 'vitest';

import { browserOptions } from '../../dev/tools/browser';
import { fromRoot } from '../../dev/tools/project';
import { PHONE } from '../../e2e/support/phone';
import { watchPage } from '../../e2e/support/watch-page';

const PATIENT = { timeout: 5 * 60_000 };

async function runDemo() {
  const npm = spawn('npm', ['run', 'demo', '--', '--localhost'], {
    cwd: fromRoot(),
    env: { ...process.env, NODE_ENV: 'development' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Every part holds npm's output open, so this waits for the last of them.
  const closed = once(npm, 'close');
  const stop = async () => {
    npm.kill();
    await closed;
  };
  onTestFinished(stop);

  let output = '';
  npm.stdout.on('data', (text) => (output += text));
  await expect.poll(() => output, PATIENT).toContain('Waiting on');
  const printed = (pattern: RegExp) => pattern.exec(output)![1]!;
  return {
    app: printed(/Browser +(\S+)/),
    relay: printed(/Relay +(\S+)/),
    emit: printed(/New deal +(.+)/),
    stop,
  };
}

it('the demo shows an emitted deal and its photos, on other ports when its own are busy', async () => {
  const first = await runDemo();
  const demo = await runDemo();
  expect(demo.app).not.toBe(first.app);
  expect(demo.relay).not.toBe(first.relay);
  await first.stop();

  execSync(demo.emit, { cwd: fromRoot() });
  const readDeals = () => fetch(`${demo.relay}/deals`).then((reply) => reply.text());
  await expect.poll(readDeals, { ...PATIENT, interval: 2000 }).toContain('USB-C charger 65W');

  const browser = await chromium.launch(browserOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage(PHONE);
  page.setDefaultTimeout(PATIENT.timeout);
  const { problems } = watchPage(page);
  await page.goto(`${demo.app}/board/ppomppu-ppomppu`);
  await page.getByText('USB-C charger 65W').tap();

  const photo = page.frameLocator('iframe').locator('img[src*="/photos/"]').first();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth), PATIENT)
    .toBeGreaterThan(0);
  expect(problems).toEqual([]);
});
