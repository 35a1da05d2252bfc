import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { spawnRelay } from '../../dev/tools/relay-process';

export interface RealRelay {
  url: string;
  /** Stops the process, and starts another on the same port and data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** The real relay in its own process, on a new embedded database, polling twice a second. */
export async function startRealRelay(sitesOrigin: string): Promise<RealRelay> {
  const folder = await mkdtemp(join(tmpdir(), 'kkachi-relay-'));
  const settings = {
    HOST: '127.0.0.1',
    DATA_DIR: folder,
    DATABASE_URL: undefined,
    POLL_SECONDS: '0.5',
    SITES_ORIGIN: sitesOrigin,
  };
  let relay = await spawnRelay({ ...settings, PORT: '0' });
  return {
    url: `http://127.0.0.1:${relay.port}`,
    restart: async () => {
      await relay.close();
      relay = await spawnRelay({ ...settings, PORT: String(relay.port) });
    },
    close: async () => {
      await relay.close();
      await rm(folder, { recursive: true });
    },
  };
}
