import { defineConfig } from '@playwright/test';

import { browserOptions } from './dev/tools/browser';
import { PHONE } from './e2e/support/phone';
import { buildPageScriptIfStale } from './page-script/build.cjs';

buildPageScriptIfStale();

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: '.cache/e2e/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: browserOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'page-script', testDir: 'e2e/page-script' },
    { name: 'app', testIgnore: '**/e2e/page-script/**', use: PHONE },
  ],
});
