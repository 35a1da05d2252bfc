import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { createInbox, type Inbox } from '../relay/src/alerts/inbox';
import { toDay, type Database } from '../relay/src/db/database';
import { openDatabase } from '../relay/src/db/open-database';
import { boards, devices } from '../relay/src/db/schema';
import { createLogger } from '../relay/src/logger';
import { storePosts } from '../relay/src/polling/store-posts';
import { readSettings } from '../relay/src/settings';
import type { ListedPost } from '../relay/src/sites/listed-post';

/** The relay's database with no relay running on it. */
export interface TestStore {
  database: Database;
  inbox: Inbox;
  addDevice(): Promise<number>;
  storePage(posts: ListedPost[], now?: number): Promise<void>;
  /** Every row of every table. */
  dump(): Promise<Record<string, unknown[]>>;
}

export async function openTestStore(env: Record<string, string>): Promise<TestStore> {
  const database = await openDatabase(readSettings(env), createLogger('silent'));
  const { queries, transaction } = database;
  return {
    database,
    inbox: createInbox(database, Date.now),
    async addDevice() {
      const row = { id: randomUUID(), secretHash: '', seenOn: toDay(Date.now()) };
      const [device] = await queries.insert(devices).values(row).returning();
      return device!.key;
    },
    async storePage(posts, now = Date.now()) {
      const [board] = await queries.select().from(boards).where(eq(boards.id, posts[0]!.boardId));
      await transaction((inside) => storePosts(inside, board!.key, posts, now));
    },
    async dump() {
      const { rows: tables } = await queries.execute<{ name: string }>(
        sql`select tablename as name from pg_tables where schemaname = 'public'`,
      );
      const dump: Record<string, unknown[]> = {};
      for (const { name } of tables)
        dump[name] = (await queries.execute(sql`table ${sql.identifier(name)}`)).rows;
      return dump;
    },
  };
}
