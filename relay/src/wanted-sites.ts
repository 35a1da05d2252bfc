// Only one process can open the embedded database. So that `requests` works while the relay runs, the
// relay keeps a copy of the list in a file beside it.
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { CommunityRequest } from '@kkachi/contract/community-request';

import { batched } from './db/batched';
import { listWantedSites, saveRequests, type WantedSite } from './db/community-requests';
import type { Database } from './db/database';
import { openDatabase } from './db/open-database';
import { createLogger } from './logger';
import { SettingError, type Settings } from './settings';

export type RequestBox = (request: CommunityRequest) => Promise<void>;

const COPY_NAME = 'requests.json';

export function createRequestBox({ queries }: Database, settings: Settings, now: () => number): RequestBox {
  const copy = join(settings.dataDir, COPY_NAME);
  return batched(100, async (requests) => {
    await saveRequests(queries, requests, now());
    if (!settings.databaseUrl) {
      await writeFile(`${copy}.new`, JSON.stringify(await listWantedSites(queries)), { flush: true });
      await rename(`${copy}.new`, copy);
    }
    return [];
  });
}

export async function readWantedSites(settings: Settings): Promise<WantedSite[]> {
  if (settings.databaseUrl) {
    const database = await openDatabase(settings, createLogger('silent'));
    return listWantedSites(database.queries).finally(() => database.close());
  }
  if (!existsSync(settings.dataDir)) {
    throw new SettingError(`DATA_DIR holds no relay's data: ${resolve(settings.dataDir)} does not exist`);
  }
  const copy = join(settings.dataDir, COPY_NAME);
  return existsSync(copy) ? (JSON.parse(await readFile(copy, 'utf8')) as WantedSite[]) : [];
}

export function formatWantedSites(sites: WantedSite[]): string {
  if (sites.length === 0) return 'Nobody has asked for a community yet.';
  const lines = sites.map(({ requests, lastRequestedOn, siteName, boardAddress }) =>
    // Strangers wrote this text, so nothing in it may steer the operator's terminal.
    `${String(requests).padStart(8)}  ${lastRequestedOn}  ${siteName}  ${boardAddress}`.replace(
      /\p{C}/gu,
      ' ',
    ),
  );
  return ['Requests  Last asked  Site and address', ...lines].join('\n');
}
