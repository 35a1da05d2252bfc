import { inArray, lte, sql } from 'drizzle-orm';

import type { FirstPageStore } from '../feeds/first-page-store';
import type { Queries } from './database';
import { firstPages } from './schema';

export function createFirstPageStore(queries: Queries): FirstPageStore {
  return {
    load: (boardIds) =>
      queries.select().from(firstPages).where(inArray(firstPages.boardId, boardIds)).execute(),

    async save(page) {
      await queries
        .insert(firstPages)
        .values(page)
        .onConflictDoUpdate({
          target: firstPages.boardId,
          set: { body: sql`excluded.body`, checkedAt: page.checkedAt },
          setWhere: lte(firstPages.checkedAt, page.checkedAt),
        });
    },
  };
}
