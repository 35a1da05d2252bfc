import { BOARDS, type Board } from '@kkachi/contract/catalogue';
import type { BoardStatus } from '@kkachi/contract/feed';

import { within } from '../fetching/within';
import type { BoardPages } from './board-pages';
import type { FeedTiming } from './feed-timing';

/**
 * What unread dots and "failing" marks are drawn from. There is no timer and no list of followers:
 * a board is refreshed when an app asks about it, so one that nobody follows costs its site nothing.
 */
export class BoardStatuses {
  private restored = { at: -Infinity, done: Promise.resolve(true) };

  constructor(
    private readonly pages: BoardPages,
    private readonly timing: FeedTiming,
    private readonly now: () => number,
  ) {}

  async overview(): Promise<BoardStatus[]> {
    await within(this.timing.shortWaitMs, this.restoreAll());
    return BOARDS.map((board) => this.statusOf(board));
  }

  /** A slow site holds up no other board's dot: its refresh carries on, for the next call. */
  async follow(boards: readonly Board[]): Promise<BoardStatus[]> {
    await within(this.timing.shortWaitMs, this.refreshStale(boards));
    return boards.map((board) => this.statusOf(board));
  }

  private async refreshStale(boards: readonly Board[]): Promise<void> {
    await this.restoreAll();
    // Failing boards go last, since one that hangs would hold up the rest of its site.
    const rank = (board: Board): number => (this.pages.first(board.id)?.failing ? 1 : 0);
    const stale = boards.filter((board) => this.isStale(board)).sort((a, b) => rank(a) - rank(b));
    const siteIds = new Set(stale.map((board) => board.siteId));
    await Promise.all(
      [...siteIds].map((id) => this.refreshInTurn(stale.filter((board) => board.siteId === id))),
    );
  }

  /** One after another, so that a person who opens a board does not queue behind all of its site's dots. */
  private async refreshInTurn(boards: readonly Board[]): Promise<void> {
    for (const board of boards) {
      if (this.isStale(board)) await this.pages.refreshFirst(board);
    }
  }

  private restoreAll(): Promise<boolean> {
    if (this.now() - this.restored.at >= this.timing.storeFreshMs) {
      this.restored = { at: this.now(), done: this.pages.restore(BOARDS.map((board) => board.id)) };
    }
    return this.restored.done;
  }

  private isStale(board: Board): boolean {
    const page = this.pages.first(board.id);
    if (!page) return true;
    return this.now() >= (page.failing ? page.expiresAt : page.checkedAt + this.timing.dotFreshMs);
  }

  private statusOf({ id }: Board): BoardStatus {
    const page = this.pages.first(id);
    if (!page) return { id, failing: false, checkedAt: null, latestPostId: null };
    const { failing, latestPostId } = page;
    return { id, failing, checkedAt: new Date(page.checkedAt).toISOString(), latestPostId };
  }
}
