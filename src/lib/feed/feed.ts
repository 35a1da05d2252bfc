import type { FeedItem, FeedPage } from '@kkachi/contract/feed';
import { latestPostId } from '@kkachi/contract/latest-post';
import { LIMITS } from '@kkachi/contract/limits';

import { firstOfEach } from '@/lib/first-of-each';

import type { CachedPage } from './cached-page';
import type { Trouble } from './trouble';

export interface Feed {
  items: FeedItem[];
  fetchedAt: string | null;
  /** The last page that the relay gave; 0 while there is only the cache. */
  page: number;
  hasMore: boolean;
  /** The first page's latest post, which is the one that unread dots go by. */
  latestId: string | null;
  /** A fresh first page, held back so that the list does not move under someone reading further down. */
  held: FeedPage | null;
  /** A post near where the reader is, or null at the top. */
  place: string | null;
  refresh: Load;
  paging: Load;
}

export interface Load {
  isRunning: boolean;
  /** How the last try ended. It stays through the next, so that a notice does not blink. */
  trouble: Trouble | null;
}

const SETTLED: Load = { isRunning: false, trouble: null };

export function startFeed(cached: CachedPage = { items: [], fetchedAt: null }): Feed {
  return {
    ...cached,
    page: 0,
    hasMore: true,
    latestId: null,
    held: null,
    place: null,
    refresh: SETTLED,
    paging: SETTLED,
  };
}

/** Those of `posts` that are not in `listed`, each once. */
export function unlisted(posts: readonly FeedItem[], listed: readonly FeedItem[] = []): FeedItem[] {
  const listedIds = listed.map(({ id }) => id);
  return firstOfEach(posts, ({ id }) => id, listedIds);
}

function withFreshCounts(listed: FeedItem[], fresh: FeedItem[]): FeedItem[] {
  const byId = new Map(fresh.map((post) => [post.id, post]));
  return listed.map((post) => byId.get(post.id) ?? post);
}

function restartFrom(feed: Feed, { items, fetchedAt, hasMore }: FeedPage): Feed {
  return {
    ...feed,
    items: unlisted(items),
    fetchedAt,
    hasMore,
    page: 1,
    latestId: latestPostId(items),
    held: null,
  };
}

function hold(feed: Feed, first: FeedPage): Feed {
  const items = withFreshCounts(feed.items, first.items);
  if (feed.page > 0) return { ...feed, items, held: first };
  // The cache may have only the start of a long page. Its rest belongs below, before page 2.
  const cachedIds = new Set(items.map(({ id }) => id));
  const lastCached = first.items.map(({ id }) => cachedIds.has(id)).lastIndexOf(true);
  const rest = lastCached < 0 ? [] : unlisted(first.items.slice(lastCached + 1));
  return { ...feed, items: [...items, ...rest], held: first, page: 1, hasMore: first.hasMore };
}

export function withFirstPage(feed: Feed, first: FeedPage): Feed {
  const settled: Feed = {
    ...feed,
    refresh: { isRunning: false, trouble: first.failing ? 'failing' : null },
    paging: { ...feed.paging, trouble: null },
  };
  if (first.failing && first.items.length === 0) return settled;
  return feed.place === null ? restartFrom(settled, first) : hold(settled, first);
}

export function withNextPage(feed: Feed, page: number, next: FeedPage): Feed {
  // A refresh has restarted the list since this page was asked for.
  if (page !== feed.page + 1) return { ...feed, paging: SETTLED };
  if (next.failing && next.items.length === 0)
    return { ...feed, paging: { isRunning: false, trouble: 'failing' } };
  return {
    ...feed,
    // New posts push older ones onto the next page, where they would show a second time.
    items: [...feed.items, ...unlisted(next.items, feed.items)],
    page,
    hasMore: next.hasMore && page < LIMITS.feedPage,
    paging: SETTLED,
  };
}

export function atPlace(feed: Feed, place: string | null): Feed {
  return { ...(place === null && feed.held ? restartFrom(feed, feed.held) : feed), place };
}

export function canPage({ page, hasMore, refresh, paging }: Feed): boolean {
  return page > 0 && hasMore && !refresh.isRunning && !paging.isRunning;
}

export function hasHeldPosts({ held, items }: Feed): boolean {
  return held !== null && unlisted(held.items, items).length > 0;
}
