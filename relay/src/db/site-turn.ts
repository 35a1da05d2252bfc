import { setTimeout as sleep } from 'node:timers/promises';

import type { SiteTurn } from '../fetching/board-source';
import { LOCK_KINDS } from './locks';
import type { Session } from './postgres-session';

const RETRY_MS = 25;

/** Advisory locks that are tried, never waited for, so that a single connection serves every site. */
export function createSiteTurn(session: Session): SiteTurn {
  async function call(lockFunction: string, kind: number, siteId: string): Promise<boolean> {
    const text = `select ${lockFunction}($1, hashtext($2)) as done`;
    const { rows } = await session.query<{ done: boolean }>(text, [kind, siteId]);
    return rows[0]!.done;
  }

  async function take(kind: number, siteId: string): Promise<void> {
    while (!(await call('pg_try_advisory_lock', kind, siteId))) await sleep(RETRY_MS);
  }

  // A query that fails ends the session, and with it every lock, so none can be left behind.
  return async (siteId, request) => {
    // Whoever is next holds the queue lock. Else a busy process would take turn after turn.
    await take(LOCK_KINDS.siteQueue, siteId);
    await take(LOCK_KINDS.siteTurn, siteId);
    await call('pg_advisory_unlock', LOCK_KINDS.siteQueue, siteId);
    try {
      return await request();
    } finally {
      await call('pg_advisory_unlock', LOCK_KINDS.siteTurn, siteId);
    }
  };
}
