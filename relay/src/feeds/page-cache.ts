import { LRUCache } from 'lru-cache';

import type { PageOutcome } from '../fetching/board-source';
import { within } from '../fetching/within';
import { asFailing, encodePage, pageAfter, type Busy, type CachedPage, type FeedReply } from './cached-page';
import type { FeedTiming } from './feed-timing';

/** One page of a list, which is a board or a search. */
export interface PageKey {
  list: string;
  page: number;
}

type Refresh = () => Promise<CachedPage | Busy>;

interface CacheOptions {
  maxBytes: number;
  timing: FeedTiming;
  now: () => number;
}

const BYTES_PER_ENTRY = 1024;

function nameOf({ list, page }: PageKey): string {
  return `${page} ${list}`;
}

/** Replies as ready bytes, in bounded memory. Everyone who wants a page shares one refresh of it. */
export class PageCache {
  private readonly pages: LRUCache<string, CachedPage>;
  private readonly refreshes = new Map<string, ReturnType<Refresh>>();

  constructor(private readonly options: CacheOptions) {
    this.pages = new LRUCache({
      maxSize: options.maxBytes,
      sizeCalculation: (page) => page.body.length + page.lineup.length + BYTES_PER_ENTRY,
    });
  }

  get(key: PageKey): CachedPage | undefined {
    return this.pages.get(nameOf(key));
  }

  set(key: PageKey, page: CachedPage): void {
    const next = this.get({ ...key, page: key.page + 1 });
    // Rows pushed off this page are missing from an older copy of the next, so a reader would skip them.
    if (next && !next.failing && this.get(key)?.lineup !== page.lineup) next.expiresAt = 0;
    this.pages.set(nameOf(key), page);
  }

  record(key: PageKey, outcome: PageOutcome): CachedPage | Busy {
    if (outcome.kind === 'busy') return outcome;
    const { timing, now } = this.options;
    let page = pageAfter(outcome, this.get(key), now(), timing);
    if (outcome.kind === 'posts' && this.repeatsPageBefore(key, page)) {
      // It keeps its lineup, by which the page after it is known for a repeat too.
      page = { ...pageAfter({ kind: 'end' }, undefined, now(), timing), lineup: page.lineup };
    }
    this.set(key, page);
    return page;
  }

  serve(key: PageKey, refresh: Refresh): FeedReply | Promise<FeedReply> {
    return this.fresh(key) ?? this.awaitRefresh(key, refresh);
  }

  fresh(key: PageKey): CachedPage | undefined {
    const page = this.get(key);
    return page && page.expiresAt > this.options.now() ? page : undefined;
  }

  refreshOnce(key: PageKey, refresh: Refresh): ReturnType<Refresh> {
    const name = nameOf(key);
    const refreshing = this.refreshes.get(name) ?? refresh().finally(() => this.refreshes.delete(name));
    this.refreshes.set(name, refreshing);
    return refreshing;
  }

  /**
   * Some sites answer every page past their last with the last again. An old copy proves nothing,
   * since on a busy board its rows have moved down a whole page by now.
   */
  private repeatsPageBefore(key: PageKey, { lineup, checkedAt }: CachedPage): boolean {
    const before = this.get({ ...key, page: key.page - 1 });
    return before?.lineup === lineup && checkedAt - before.checkedAt < this.options.timing.freshMs;
  }

  private async awaitRefresh(key: PageKey, refresh: Refresh): Promise<FeedReply> {
    const { shortWaitMs, longWaitMs } = this.options.timing;
    const refreshing = this.refreshOnce(key, refresh);
    const reply =
      (await within(shortWaitMs, refreshing)) ??
      this.stopgap(key) ??
      (await within(longWaitMs - shortWaitMs, refreshing)) ??
      encodePage(asFailing(this.get(key)));
    return reply.kind === 'busy' ? (this.stopgap(key) ?? reply) : reply;
  }

  /**
   * An expired copy that will do while the site is slow. Yesterday's posts must not pass for today's,
   * and an old later page does not follow on from the rows that the reader has.
   */
  private stopgap(key: PageKey): CachedPage | undefined {
    const { timing, now } = this.options;
    const page = key.page === 1 ? this.get(key) : undefined;
    return page && (page.failing || now() - page.checkedAt < timing.stopgapMs) ? page : undefined;
  }
}
