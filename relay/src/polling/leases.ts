// A process leases a board for the reading of one page. Leases run on the database's clock.
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { boards, ruleTerms } from '../db/schema';
import type { Progress } from './schedule';

export type BoardRow = typeof boards.$inferSelect;
export type Lease = Pick<BoardRow, 'key' | 'turn'>;

function isStillAt({ key, turn }: Lease): SQL {
  return sql`(${eq(boards.key, key)} and ${eq(boards.turn, turn)})`;
}

function fromNow(ms: number): SQL {
  return sql`now() + make_interval(secs => ${ms / 1000})`;
}

export function findUnleasedBoards(queries: Queries): Promise<BoardRow[]> {
  return queries
    .select()
    .from(boards)
    .where(sql`(${boards.leasedUntil} > now()) is not true`);
}

/** Undefined when another process has had the board since `seen` was read. */
export async function claim(queries: Queries, seen: BoardRow, leaseMs: number): Promise<Lease | undefined> {
  const [lease] = await queries
    .update(boards)
    .set({ turn: seen.turn + 1, leasedUntil: fromNow(leaseMs) })
    .where(isStillAt(seen))
    .returning({ key: boards.key, turn: boards.turn });
  return lease;
}

/** Extends the leases that have run a third of their time. A board being written is safe without. */
export async function renew(queries: Queries, leases: Lease[], leaseMs: number): Promise<void> {
  if (leases.length === 0) return;
  const isHeld = sql`(${sql.join(leases.map(isStillAt), sql` or `)})`;
  const ageing = queries
    .select({ key: boards.key })
    .from(boards)
    .where(and(isHeld, sql`${boards.leasedUntil} < ${fromNow((leaseMs * 2) / 3)}`))
    .for('update', { skipLocked: true });
  await queries
    .update(boards)
    .set({ leasedUntil: fromNow(leaseMs) })
    .where(inArray(boards.key, ageing));
}

/** Call it in the transaction that stores the page. False when the lease was lost: then store nothing. */
export async function release(queries: Queries, lease: Lease, progress: Partial<Progress>): Promise<boolean> {
  // The search ends at the first rule, and once it has found none it is not made again.
  const watched = sql`${boards.watched} and exists (select from ${ruleTerms} where ${lease.key} = any(board_keys))`;
  const { rowCount } = await queries
    .update(boards)
    .set({ ...progress, watched, turn: lease.turn + 1, leasedUntil: null })
    .where(isStillAt(lease));
  return rowCount === 1;
}
