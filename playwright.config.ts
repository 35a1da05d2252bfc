import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { browserOptions } from './dev/tools/browser';
import { PHONE } from './e2e/support/phone';
import './plugins/generate-sources';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: '.cache/e2e/results',
  fullyParallel: true,
  // A test spends much of its time waiting for frames, so even two cores keep two busy.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  // A starved machine can drop a synthetic touch. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: browserOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'page-script', testDir: 'e2e/page-script' },
    { name: 'app', testIgnore: '**/e2e/page-script/**', use: PHONE },
  ],
});
