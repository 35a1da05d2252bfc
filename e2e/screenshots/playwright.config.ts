import { defineConfig } from '@playwright/test';

import { fromRoot } from '../../dev/tools/project';
import tests from '../../playwright.config';
import { PHONE } from '../support/phone';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: fromRoot('.cache/e2e/screenshots', String(process.env.SCENES)),
  reporter: 'dot',
  projects: [{ use: PHONE }],
});
