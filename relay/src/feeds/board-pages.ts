import type { Board } from '@kkachi/contract/catalogue';
import type { FeedPage } from '@kkachi/contract/feed';

import type { BoardSource, PageOutcome } from '../fetching/board-source';
import { bodyText, cachePage, type Busy, type CachedPage, type FeedReply } from './cached-page';
import type { FeedTiming } from './feed-timing';
import type { FirstPageStore } from './first-page-store';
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

  constructor(private readonly options: BoardPagesOptions) {
    this.cache = new PageCache({ maxBytes: MAX_BYTES, timing: options.timing, now: options.now });
  }

  serve(board: Board, page: number): FeedReply | Promise<FeedReply> {
    return this.cache.serve({ list: board.id, page }, () => this.refresh(board, page));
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
    const { store, timing, onError } = this.options;
    try {
      for (const { boardId, body, checkedAt } of await store.load(boardIds)) {
        const known = this.first(boardId);
        if (known && known.checkedAt >= checkedAt.getTime()) continue;
        const page = cachePage(JSON.parse(body) as FeedPage, checkedAt.getTime(), timing, known?.failures);
        this.cache.set({ list: boardId, page: 1 }, page);
      }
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
    const recorded = this.cache.record({ list: board.id, page }, outcome);
    if (saving && recorded.kind === 'ready') {
      const checkedAt = new Date(recorded.checkedAt);
      await store.save({ boardId: board.id, body: bodyText(recorded), checkedAt }).catch(onError);
    }
    return recorded;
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
