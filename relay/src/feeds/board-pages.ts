import type { Board } from '@kkachi/contract/catalogue';

import type { BoardSource, PageOutcome } from '../fetching/board-source';
import { bodyText, cachePage, parsePage, type Busy, type CachedPage, type FeedReply } from './cached-page';
import type { FeedTiming } from './feed-timing';
import type { FirstPageStore, SavedPage } from './first-page-store';
import { KnownTimes } from './known-times';
import { PageCache } from './page-cache';

interface BoardPagesOptions {
  source: BoardSource;
  store: FirstPageStore;
  timing: FeedTiming;
  now: () => number;
  onError: (error: unknown) => void;
}

/** About 2,500 pages. */
const MAX_BYTES = 32 * 1024 * 1024;

/** The pages of boards: from memory, else from the store, else from the site. They outlive a store that is down. */
export class BoardPages {
  private readonly cache: PageCache;
  private readonly times = new KnownTimes();

  constructor(private readonly options: BoardPagesOptions) {
    this.cache = new PageCache({ maxBytes: MAX_BYTES, timing: options.timing, now: options.now });
  }

  serve(board: Board, page: number): FeedReply | Promise<FeedReply> {
    return this.cache.serve({ list: board.id, page }, () => this.refresh(board, page));
  }

  fresh(boardId: string, page: number): CachedPage | undefined {
    return this.cache.fresh({ list: boardId, page });
  }

  first(boardId: string): CachedPage | undefined {
    return this.cache.get({ list: boardId, page: 1 });
  }

  async refreshFirst(board: Board): Promise<void> {
    await this.cache.refreshOnce({ list: board.id, page: 1 }, () => this.refresh(board, 1));
  }

  /**
   * Takes over the first pages that were checked later elsewhere: before a restart, or by another process.
   * False when the store could not be read.
   */
  async restore(boardIds: string[]): Promise<boolean> {
    const { store, onError } = this.options;
    try {
      for (const saved of await store.load(boardIds)) this.adopt(saved);
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  async record(board: Board, page: number, outcome: PageOutcome): Promise<CachedPage | Busy> {
    const { store, onError } = this.options;
    // The last good posts may be in the store alone, and a failure must not save an empty page over them.
    const saving = page === 1 && (outcome.kind !== 'failed' || (await this.restore([board.id])));
    const recorded = this.cache.record({ list: board.id, page }, await this.withKnownTimes(board, outcome));
    if (saving && recorded.kind === 'ready') {
      const checkedAt = new Date(recorded.checkedAt);
      await store.save({ boardId: board.id, body: bodyText(recorded), checkedAt }).catch(onError);
    }
    return recorded;
  }

  private async withKnownTimes(board: Board, outcome: PageOutcome): Promise<PageOutcome> {
    if (outcome.kind !== 'posts') return outcome;
    // After a restart only the store knows when these posts were first seen.
    if (!this.first(board.id)) await this.restore([board.id]);
    return { ...outcome, posts: this.times.sharpen(outcome.posts) };
  }

  private adopt({ boardId, body, checkedAt }: SavedPage): void {
    const { timing } = this.options;
    const key = { list: boardId, page: 1 };
    const known = this.cache.get(key);
    if (!known || known.checkedAt < checkedAt.getTime()) {
      const page = parsePage(body);
      this.times.learn(page.items);
      this.cache.set(key, cachePage(page, checkedAt.getTime(), timing, known?.failures));
    } else if (!known.lineup) {
      // The site failed while the store was down too: the failure is the news, but the posts are still wanted.
      const page = cachePage({ ...parsePage(body), failing: known.failing }, known.checkedAt, timing);
      this.cache.set(key, { ...page, expiresAt: known.expiresAt, failures: known.failures });
    }
  }

  private async refresh(board: Board, page: number): Promise<CachedPage | Busy> {
    if (page === 1) {
      await this.restore([board.id]);
      const restored = this.first(board.id);
      if (restored && restored.expiresAt > this.options.now()) return restored;
    }
    return this.record(board, page, await this.options.source.list(board, page, 'browsing'));
  }
}
