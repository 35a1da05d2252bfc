// The first step of every command that must work in a fresh clone, so it uses nothing but Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function packagesIn(lockFile) {
  return existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};
}

// npm writes this record last, so an interrupted install has none.
const installed = packagesIn('node_modules/.package-lock.json');

const isComplete = Object.entries(packagesIn('package-lock.json')).every(
  ([path, wanted]) =>
    !path.includes('node_modules/') ||
    wanted.optional ||
    (path in installed && installed[path].version === wanted.version),
);

if (!isComplete) {
  console.log('Installing packages. This takes a minute or two, once.');
  const install = existsSync('node_modules') ? 'install --no-save' : 'ci';
  const { status } = spawnSync(`npm ${install} --include=dev --no-audit --no-fund`, {
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
