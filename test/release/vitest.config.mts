import { defineConfig } from 'vitest/config';

const EXPORT_TIMEOUT_MS = 20 * 60_000;

// These export the app for each platform, which takes minutes, so `npm test` leaves them to CI.
export default defineConfig({
  test: {
    include: ['test/release/*.check.ts'],
    fileParallelism: false,
    testTimeout: EXPORT_TIMEOUT_MS,
    hookTimeout: EXPORT_TIMEOUT_MS,
  },
});
