import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { listen } from '../../../dev/tools/listen';
import { PHONE } from '../../support/phone';
import type { Engine } from './engine';

export const hasWebKit: boolean = ['WebKitWebDriver', 'Xvfb'].every(
  (command) => spawnSync('which', [command]).status === 0,
);

async function freePort(): Promise<string> {
  const server = await listen(() => new Response());
  await server.close();
  return new URL(server.url).port;
}

async function command<Value>(method: string, url: string, body?: object): Promise<Value> {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = (await response.json()) as { value: Value };
  if (!response.ok) throw new Error(`WebKit refused ${method} ${url}: ${JSON.stringify(value)}`);
  return value;
}

/** WebKitGTK, driven over WebDriver on a display of its own. It stands in for the iPhone's web view. */
export async function startWebKit(proxy: string): Promise<Engine> {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = (await once(screen.stdout, 'data')) as [Buffer];
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { ...process.env, DISPLAY: `:${display.toString().trim()}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
  });
  const stop = (): void => [driver, screen].forEach((child) => child.kill());
  process.once('exit', stop);

  const origin = `http://127.0.0.1:${port}`;
  await expect(() => command('GET', `${origin}/status`)).toPass();
  const alwaysMatch = {
    acceptInsecureCerts: true,
    pageLoadStrategy: 'none',
    // WebDriver's own proxy setting would have WebKit speak TLS to the proxy.
    'webkitgtk:browserOptions': { args: ['--automation', `--proxy=http://${proxy}`] },
  };
  const { sessionId } = await command<{ sessionId: string }>('POST', `${origin}/session`, {
    capabilities: { alwaysMatch },
  });
  const session = `${origin}/session/${sessionId}`;
  await command('POST', `${session}/window/rect`, PHONE.viewport);

  return {
    goto: (url) => command('POST', `${session}/url`, { url }),
    evaluate: (expression) =>
      command('POST', `${session}/execute/sync`, { script: `return ${expression}`, args: [] }),
    tapAt(x, y) {
      const actions = [
        { type: 'pointerMove', x: Math.round(x), y: Math.round(y) },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ];
      return command('POST', `${session}/actions`, { actions: [{ type: 'pointer', id: 'finger', actions }] });
    },
    screenshot: async () => Buffer.from(await command<string>('GET', `${session}/screenshot`), 'base64'),
    close: () => command<void>('DELETE', session).finally(stop),
  };
}
