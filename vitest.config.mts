import { defineConfig } from 'vitest/config';

import './plugins/generate-sources.js';

// Everything that runs in Node. The app's own tests need React Native, so Jest runs those.
export default defineConfig({
  test: {
    include: ['{contract,relay,page-script,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
