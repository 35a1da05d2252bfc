import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const INSTALLED_APPS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** No name resolves but loopback's, so nothing that a page asks for can leave this machine. */
const LOOPBACK_ONLY = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--no-proxy-server',
];

/** Chrome or Chromium: `CHROME_PATH`, then an installed one, then Playwright's download. */
export function findBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  return (
    process.env.CHROME_PATH || [...onPath, ...INSTALLED_APPS, chromium.executablePath()].find(existsSync)
  );
}

/** For `chromium.launch`, in tests, benchmarks and scripts alike. */
export function browserOptions(): LaunchOptions {
  return { executablePath: findBrowser(), args: LOOPBACK_ONLY };
}
