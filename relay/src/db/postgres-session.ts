import pg from 'pg';
import type { Logger } from 'pino';

import { repeat } from '../repeat';
import { CONNECTION_WAIT_MS, listenForNotices, type Notices } from './database';

const HEARTBEAT_MS = 1000;

/** A process's one lasting connection. It hears the notices and holds the turns at the sites. */
export interface Session {
  query: pg.Pool['query'];
  close(): Promise<void>;
}

export async function openSession(
  config: pg.ClientConfig,
  notices: Notices,
  logger: Logger,
): Promise<Session> {
  // A pool of one: it queues the queries, and the first query after a loss connects again.
  const pool = new pg.Pool({
    ...config,
    max: 1,
    idleTimeoutMillis: 0,
    query_timeout: CONNECTION_WAIT_MS,
    async onConnect(client) {
      // Without heartbeats the server ends the session, which frees the turns of a frozen process.
      await client.query(`set idle_session_timeout = '20s'`);
      await listenForNotices(client, notices);
      logger.info('database connected');
      notices.emit('reconnected');
    },
  });
  pool.on('error', (error) => logger.warn({ error }, 'database connection lost'));

  const beat = (): Promise<unknown> => pool.query('select 1');
  await beat();
  const heartbeat = repeat(HEARTBEAT_MS, beat, (error) => logger.warn({ error }, 'database unreachable'));

  return {
    query: pool.query.bind(pool),
    async close() {
      await heartbeat.stop();
      await pool.end();
    },
  };
}
