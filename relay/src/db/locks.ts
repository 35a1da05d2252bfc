import { sql } from 'drizzle-orm';

import type { Queries } from './database';

/** The first half of every advisory lock's key. */
export const LOCK_KINDS = { migration: 1, matching: 2, siteQueue: 3, siteTurn: 4 } as const;

/** Processes that start together take turns. `queries` must be a single connection. */
export async function withMigrationLock(
  queries: Queries,
  work: (queries: Queries) => Promise<void>,
): Promise<void> {
  await queries.execute(sql`select pg_advisory_lock(${LOCK_KINDS.migration}, 0)`);
  try {
    await work(queries);
  } finally {
    await queries.execute(sql`select pg_advisory_unlock(${LOCK_KINDS.migration}, 0)`);
  }
}

// A post and a rule saved at the same moment would each miss the other, and the alert would be lost.
// So a transaction that writes a site's posts runs alone, while those that write rules run together.

export async function lockSiteForPosts(queries: Queries, siteId: string): Promise<void> {
  await queries.execute(sql`select pg_advisory_xact_lock(${LOCK_KINDS.matching}, hashtext(${siteId}))`);
}

export async function lockSitesForRule(queries: Queries, siteIds: string[]): Promise<void> {
  const inOrder = [...new Set(siteIds)].sort();
  await queries.execute(sql`
    select pg_advisory_xact_lock_shared(${LOCK_KINDS.matching}, hashtext(site_id))
    from unnest(${sql.param(inOrder)}::text[]) site_id`);
}
