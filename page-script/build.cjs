// CommonJS and synchronous, so that Metro's and Jest's configuration can call it.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.dirname(__dirname);
const OUTPUT = path.join(__dirname, 'bundles.generated.ts');

/** @returns {string} A digest of all that the bundles are made from. */
function digestInputs() {
  const sources = [__dirname, path.join(ROOT, 'contract/src')]
    .flatMap((folder) =>
      fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => path.join(folder, name)),
    )
    .filter((file) => file.endsWith('.ts') && file !== OUTPUT && !file.includes('__tests__'))
    .sort();
  const hash = createHash('sha256');
  for (const file of [...sources, __filename, path.join(ROOT, 'package-lock.json')]) {
    hash.update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * @param {string} entry
 * @param {string} globalName
 * @returns {string} The bundle as a string literal.
 */
function bundle(entry, globalName) {
  const { outputFiles } = require('esbuild').buildSync({
    entryPoints: [path.join(__dirname, entry)],
    globalName,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome105', 'safari16.4'],
  });
  return JSON.stringify(outputFiles.map((file) => file.text).join(''));
}

/** @returns {void} */
function buildPageScriptIfStale() {
  const heading = `// Made by build.cjs from inputs ${digestInputs()}\n`;
  if (fs.existsSync(OUTPUT) && fs.readFileSync(OUTPUT, 'utf8').startsWith(heading)) return;

  const code =
    `export const PAGE_SCRIPT: string = ${bundle('src/start.ts', 'pageScript')};\n` +
    `export const DARK_ENGINE: string = ${bundle('src/dark/engine-entry.ts', '__kkachiDarkEngine')};\n`;
  // Commands that run side by side must never read half a file.
  const draft = `${OUTPUT}.${process.pid}.tmp`;
  fs.writeFileSync(draft, heading + code);
  fs.renameSync(draft, OUTPUT);
}

module.exports = { buildPageScriptIfStale };

if (require.main === module) buildPageScriptIfStale();
