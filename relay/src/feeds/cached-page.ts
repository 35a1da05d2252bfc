import type { FeedPage } from '@kkachi/contract/feed';
import { latestPostId } from '@kkachi/contract/latest-post';

import type { PageOutcome } from '../fetching/board-source';
import { toFeedItem } from '../sites/listed-post';
import { backOffMs, type FeedTiming } from './feed-timing';

export interface ReadyReply {
  kind: 'ready';
  /** A `FeedPage` as JSON, encoded once however many people read it. */
  body: Uint8Array<ArrayBuffer>;
}

export type Busy = Extract<PageOutcome, { kind: 'busy' }>;
export type FeedReply = ReadyReply | Busy;

export interface CachedPage extends ReadyReply {
  failing: boolean;
  latestPostId: string | null;
  /** Its post ids in order, for telling whether two pages list the same rows. */
  lineup: string;
  checkedAt: number;
  /** Until then the site is not asked for it again. */
  expiresAt: number;
  /** In a row. */
  failures: number;
}

const NO_POSTS: FeedPage = { items: [], failing: false, hasMore: false, fetchedAt: null };

export function encodePage(page: FeedPage): ReadyReply {
  return { kind: 'ready', body: new TextEncoder().encode(JSON.stringify(page)) };
}

export function bodyText({ body }: ReadyReply): string {
  return new TextDecoder().decode(body);
}

export function parsePage(json: string): FeedPage {
  return JSON.parse(json) as FeedPage;
}

export function cachePage(
  page: FeedPage,
  checkedAt: number,
  timing: FeedTiming,
  earlierFailures = 0,
): CachedPage {
  const failures = page.failing ? earlierFailures + 1 : 0;
  return {
    ...encodePage(page),
    failing: page.failing,
    latestPostId: latestPostId(page.items),
    lineup: page.items.map((item) => item.id).join(),
    checkedAt,
    expiresAt: checkedAt + (page.failing ? backOffMs(failures, timing) : timing.freshMs),
    failures,
  };
}

/** The last good posts, marked as such. */
export function asFailing(earlier: CachedPage | undefined): FeedPage {
  return { ...(earlier ? parsePage(bodyText(earlier)) : NO_POSTS), failing: true };
}

/** What readers are told after an attempt. */
export function pageAfter(
  outcome: Exclude<PageOutcome, Busy>,
  earlier: CachedPage | undefined,
  now: number,
  timing: FeedTiming,
): CachedPage {
  if (outcome.kind === 'failed') {
    const page = cachePage(asFailing(earlier), now, timing, earlier?.failures);
    return { ...page, expiresAt: Math.max(page.expiresAt, now + (outcome.retryAfterMs ?? 0)) };
  }
  const posts = outcome.kind === 'posts' && {
    items: outcome.posts.map(toFeedItem),
    hasMore: outcome.hasMore,
  };
  return cachePage({ ...NO_POSTS, ...posts, fetchedAt: new Date(now).toISOString() }, now, timing);
}
