// Bundles the relay into relay/dist, for the package in whose folder npm runs it: the relay's own
// (a tarball) or the root (a git install). What that package depends on is left for npm to install,
// and all else, such as the contract, goes into the bundle.
import { readFile, rm } from 'node:fs/promises';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm(new URL('dist', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli.ts', 'src/db/embedded-worker.ts'],
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Bundled CommonJS packages reach Node's own modules through `require`.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});
