import { findBrowser } from './browser';
import { runTool } from './run-tool';

export interface Machine {
  isRoot: boolean;
  find: typeof findBrowser;
  run: typeof runTool;
}

const THIS_MACHINE: Machine = { isRoot: process.getuid?.() === 0, find: findBrowser, run: runTool };

/** Finds Chrome or Chromium, or installs one: with apt as root, else by Playwright's download. */
export function ensureBrowser({ isRoot, find, run }: Machine = THIS_MACHINE): void {
  if (!find() && isRoot) {
    run(['apt-get', 'update']);
    run(['apt-get', 'install', '--yes', '--no-install-recommends', 'chromium', 'fonts-noto-cjk'], {
      DEBIAN_FRONTEND: 'noninteractive',
    });
  }
  if (!find()) run(['playwright', 'install', '--no-shell', 'chromium']);
  if (!find()) {
    throw new Error(
      'No Chrome or Chromium was found. Run `sudo apt-get install chromium` or ' +
        '`npx playwright install chromium`, or set CHROME_PATH to the browser that you have.',
    );
  }
}
