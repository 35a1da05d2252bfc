import { defineConfig } from 'vitest/config';

// Kept out of `npm test`: these install from the registry, which takes minutes.
export default defineConfig({
  test: { include: ['test/package/*.slow.ts'], testTimeout: 900_000, hookTimeout: 120_000 },
});
