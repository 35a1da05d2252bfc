import pg from 'pg';
import type { Logger } from 'pino';

import {
  CONNECTION_WAIT_MS,
  PLANNER_SETTINGS,
  tolerateLostConnections,
  type Engine,
  type Notices,
} from './database';
import { openSession } from './postgres-session';
import { createSiteTurn } from './site-turn';

const POOL_SIZE = 10;

// A process that froze or lost its network mid-transaction must not keep the others waiting on its locks.
const SETTINGS = [...PLANNER_SETTINGS, 'idle_in_transaction_session_timeout=20s'];

export async function openPostgres(url: string, notices: Notices, logger: Logger): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'kkachi-relay',
    options: SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_WAIT_MS,
  };
  const session = await openSession(config, notices, logger);

  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  tolerateLostConnections(pool, logger);

  return {
    pool,
    siteTurn: createSiteTurn(session),
    async close() {
      await session.close();
      await pool.end();
    },
  };
}
