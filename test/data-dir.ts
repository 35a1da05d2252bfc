import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { fromRoot } from '../dev/tools/project';
import { dependencies } from '../relay/package.json';
import { initialise } from '../relay/src/db/durable-pglite';

const BLANK = fromRoot(`.cache/blank-pglite-${dependencies['@electric-sql/pglite']}`);

async function makeBlank(): Promise<void> {
  mkdirSync(dirname(BLANK), { recursive: true });
  const draft = mkdtempSync(`${BLANK}-`);
  await initialise(join(draft, 'database'));
  // Another test file may have got there first.
  if (existsSync(BLANK)) rmSync(draft, { recursive: true });
  else renameSync(draft, BLANK);
}

/** A new DATA_DIR holding an empty, unmigrated database, which spares each test the slow first start. */
export async function makeDataDir(): Promise<string> {
  if (!existsSync(BLANK)) await makeBlank();
  const dataDir = mkdtempSync(join(tmpdir(), 'kkachi-data-'));
  cpSync(BLANK, dataDir, { recursive: true });
  return dataDir;
}
