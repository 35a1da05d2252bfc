import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FeedItem } from '@kkachi/contract/feed';
import { desc, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { postIsRecent } from '../alerts/record-alerts';
import type { Database, Queries } from '../db/database';
import { boards, listings, posts } from '../db/schema';

export interface DealsBody {
  plain: Buffer<ArrayBuffer>;
  gzipped: Buffer<ArrayBuffer>;
}

/** The reply to `GET /deals` for these boards, as ready bytes. */
export type RecentDeals = (boardIds: string[]) => Promise<DealsBody>;

interface Snapshot {
  takenAt: number;
  deals: Promise<{ boardId: string; json: string }[]>;
  bodies: LRUCache<string, Promise<DealsBody>>;
}

/** Changes end a snapshot at once. This is for posts that merely grow too old. */
const SNAPSHOT_LIFETIME_MS = 10_000;
const CACHED_SELECTIONS = 32;

async function readRecentDeals(queries: Queries, now: number): Promise<FeedItem[]> {
  const { title, url, author, upvotes, comments, thumbnailUrl, adult, ended, spoiler } = listings;
  const facts = { title, url, author, upvotes, comments, thumbnailUrl, adult, ended, spoiler };
  const rows = await queries
    .select({ boardId: boards.id, id: posts.id, postedAt: posts.postedAt, ...facts })
    .from(posts)
    .innerJoin(listings, eq(listings.postKey, posts.key))
    .innerJoin(boards, eq(boards.key, listings.boardKey))
    .where(postIsRecent(now))
    .orderBy(desc(posts.postedAt), desc(posts.key));
  return rows.map((row) => ({ ...row, postedAt: row.postedAt.toISOString() }));
}

async function makeBody({ deals }: Snapshot, boardIds: string[]): Promise<DealsBody> {
  const items = (await deals).filter(({ boardId }) => boardIds.includes(boardId));
  const plain = Buffer.from(`{"items":[${items.map(({ json }) => json).join(',')}]}`);
  return { plain, gzipped: await promisify(gzip)(plain) };
}

export function createRecentDeals({ queries, notices }: Database, now: () => number): RecentDeals {
  let snapshot: Snapshot | undefined;
  const discard = (): void => (snapshot = undefined);
  notices.on('listings', discard).on('reconnected', discard);

  function takeSnapshot(): Snapshot {
    const deals = readRecentDeals(queries, now()).then((items) =>
      items.map((item) => ({ boardId: item.boardId, json: JSON.stringify(item) })),
    );
    deals.catch(discard);
    return { takenAt: now(), deals, bodies: new LRUCache({ max: CACHED_SELECTIONS }) };
  }

  return (boardIds) => {
    if (!snapshot || now() - snapshot.takenAt > SNAPSHOT_LIFETIME_MS) snapshot = takeSnapshot();
    const selection = boardIds.join();
    const body = snapshot.bodies.get(selection) ?? makeBody(snapshot, boardIds);
    snapshot.bodies.set(selection, body);
    return body;
  };
}
