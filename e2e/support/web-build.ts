import { mkdirSync, readdirSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR_MS } from '@kkachi/contract/limits';
import { lock } from 'proper-lockfile';

import { runExpo } from '../../dev/tools/expo';
import { fromRoot } from '../../dev/tools/project';

/** Addresses are compiled into a build, so it holds these, and each test's server swaps in its own. */
export const PLACEHOLDERS = {
  EXPO_PUBLIC_RELAY_URL: 'http://127.0.0.1:1/relay',
  EXPO_PUBLIC_FETCHER_URL: 'http://127.0.0.1:1/fetcher',
};

const BUILDS = fromRoot('.cache/web');
const SOURCE_FOLDERS = ['src', 'contract/src', 'page-script', 'assets', 'public', 'plugins'];
const SOURCE_FILES = ['index.ts', 'app.config.ts', 'metro.config.js', 'package-lock.json'];
const NOT_SOURCE = /__tests__|\.generated\./;

function lastSourceChange(): number {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
  );
  const paths = [...SOURCE_FILES, ...SOURCE_FOLDERS, ...inFolders].filter((path) => !NOT_SOURCE.test(path));
  return Math.max(...paths.map((path) => statSync(fromRoot(path), { throwIfNoEntry: false })?.ctimeMs ?? 0));
}

/** Finished builds, newest first. Each is named after the moment at which it began. */
function listBuilds(): { folder: string; beganAt: number }[] {
  return readdirSync(BUILDS)
    .filter((name) => /^\d+$/.test(name))
    .map((name) => ({ folder: join(BUILDS, name), beganAt: Number(name) }))
    .sort((a, b) => b.beganAt - a.beganAt);
}

function buildSince(time: number): string | undefined {
  return listBuilds().find(({ beganAt }) => beganAt > time)?.folder;
}

async function exportBuild(): Promise<string> {
  const folder = join(BUILDS, String(Date.now()));
  const unfinished = join(BUILDS, 'unfinished');
  console.log('Exporting the web build…');
  await runExpo(['export', '--platform', 'web', '--output-dir', unfinished], PLACEHOLDERS);
  for (const old of listBuilds()) {
    if (statSync(old.folder).mtimeMs < Date.now() - HOUR_MS) rmSync(old.folder, { recursive: true });
  }
  renameSync(unfinished, folder);
  return folder;
}

/** Keeps a build from being cleared away while another run makes a newer one. */
export function markInUse(folder: string): void {
  utimesSync(folder, new Date(), new Date());
}

/**
 * The folder of a release web build that is newer than every source file. Runs that ask at the
 * same moment share one export. `REUSE_BUILD=1` takes the newest build, however stale.
 */
export async function ensureWebBuild(): Promise<string> {
  mkdirSync(BUILDS, { recursive: true });
  const changedAt = process.env.REUSE_BUILD ? 0 : lastSourceChange();
  const ready = buildSince(changedAt);
  if (ready) return ready;

  const unlock = await lock(BUILDS, {
    stale: 20_000,
    retries: { retries: 3000, minTimeout: 300, factor: 1 },
  });
  try {
    return buildSince(changedAt) ?? (await exportBuild());
  } finally {
    await unlock();
  }
}
