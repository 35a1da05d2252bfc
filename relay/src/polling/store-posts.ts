import { isDeepStrictEqual } from 'node:util';

import { isInAlertWindow } from '@kkachi/contract/match';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { POST_LIFETIME_MS } from '../alerts/expiry';
import { recordAlertsOfListing } from '../alerts/record-alerts';
import type { Queries } from '../db/database';
import { listings, posts } from '../db/schema';
import type { ListedPost } from '../sites/listed-post';
import { isBetterTime, mergeListing, timeOf, type PostRow } from './merge-post';

export interface StoredPage {
  changedPosts: number;
  alerts: number;
}

/** Returns `stored` itself when nothing changed. */
async function storeTime(
  queries: Queries,
  seen: ListedPost,
  now: number,
  stored?: PostRow,
): Promise<PostRow> {
  const time = timeOf(seen, now);
  if (stored && (stored.settled || !isBetterTime(time, stored))) return stored;
  const [post] = await (stored
    ? queries.update(posts).set(time).where(eq(posts.key, stored.key)).returning()
    : queries
        .insert(posts)
        .values({ id: seen.id, ...time })
        .returning());
  return post!;
}

/** Each post once, and oldest first, which is the order of an inbox. */
function worthStoring(page: ListedPost[], now: number): ListedPost[] {
  const byId = new Map(page.toReversed().map((post) => [post.id, post]));
  return [...byId.values()].filter(({ postedAt }) => now - Date.parse(postedAt) < POST_LIFETIME_MS);
}

/**
 * Stores a page's posts and records their alerts. Call it in a transaction that holds the site's lock:
 * counts stored without their alerts would pass for already matched.
 */
export async function storePosts(
  queries: Queries,
  boardKey: number,
  page: ListedPost[],
  now: number,
): Promise<StoredPage> {
  const ids = page.map(({ id }) => id);
  const rows = await queries
    .select({ post: posts, listing: listings })
    .from(posts)
    .leftJoin(listings, and(eq(listings.postKey, posts.key), eq(listings.boardKey, boardKey)))
    .where(inArray(posts.id, ids));
  const known = new Map(rows.map(({ post, listing }) => [post.id, { post, listing: listing ?? undefined }]));

  const result: StoredPage = { changedPosts: 0, alerts: 0 };
  for (const seen of worthStoring(page, now)) {
    const stored = known.get(seen.id);
    const post = await storeTime(queries, seen, now, stored?.post);
    const judged = isInAlertWindow(post.postedAt.toISOString(), now);
    const listing = { postKey: post.key, boardKey, judged, ...mergeListing(seen, stored?.listing) };
    if (post === stored?.post && isDeepStrictEqual(listing, stored.listing)) continue;

    result.changedPosts++;
    await queries
      .insert(listings)
      .values(listing)
      .onConflictDoUpdate({ target: [listings.postKey, listings.boardKey], set: listing });
    const lastJudged = stored?.listing?.judged ? stored.listing : undefined;
    if (judged) result.alerts += await recordAlertsOfListing(queries, listing, lastJudged);
  }

  if (result.changedPosts > 0) await queries.execute(sql`notify listings`);
  return result;
}
