import { createRequire } from 'node:module';

import { defineConfig } from 'vitest/config';

// An import would be bundled into this file, where it cannot find esbuild.
createRequire(import.meta.url)('./plugins/generate-sources.js');

// Everything that runs in Node. The app's own tests need React Native, so Jest runs those.
export default defineConfig({
  test: {
    include: ['{contract,relay,page-script,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
