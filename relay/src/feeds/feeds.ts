import { createHmac, randomBytes } from 'node:crypto';

import type { Board } from '@kkachi/contract/catalogue';
import type { BoardStatus } from '@kkachi/contract/feed';

import type { BoardSource, PageOutcome } from '../fetching/board-source';
import { BoardPages } from './board-pages';
import { BoardStatuses } from './board-statuses';
import type { FeedReply } from './cached-page';
import { feedTimingFor } from './feed-timing';
import type { FirstPageStore } from './first-page-store';
import { PageCache } from './page-cache';

export type { FeedReply };

export interface Feeds {
  page(board: Board, page: number): FeedReply | Promise<FeedReply>;
  /** A page's bytes, if it needs no refresh. */
  freshPage(boardId: string, page: number): Uint8Array | undefined;
  search(board: Board, query: string, page: number): FeedReply | Promise<FeedReply>;
  /** The boards' statuses, refreshed where they have grown old. */
  follow(boards: readonly Board[]): Promise<BoardStatus[]>;
  /** Every board's status as last known. It asks no site. */
  overview(): Promise<BoardStatus[]>;
  /** Takes a page that the poller read, so that readers need not ask for it again. */
  accept(board: Board, page: number, outcome: PageOutcome): Promise<void>;
}

export interface FeedsOptions {
  source: BoardSource;
  store: FirstPageStore;
  pollSeconds: number;
  /** Told of a store that fails. Feeds carry on without it. */
  onError: (error: unknown) => void;
  now?: () => number;
}

const MAX_SEARCH_BYTES = 8 * 1024 * 1024;

export function createFeeds({ source, store, pollSeconds, onError, now = Date.now }: FeedsOptions): Feeds {
  const timing = feedTimingFor(pollSeconds);
  const pages = new BoardPages({ source, store, timing, now, onError });
  const statuses = new BoardStatuses(pages, timing, now);
  // Apart from boards, so that no number of searches can push out a board's last good posts.
  const searches = new PageCache({ maxBytes: MAX_SEARCH_BYTES, timing, now });
  const searchKey = randomBytes(32);

  return {
    page: (board, page) => pages.serve(board, page),
    freshPage: (boardId, page) => pages.fresh(boardId, page)?.body,
    search(board, query, page) {
      // Named by a keyed hash, so that the text is gone from memory too once the site has answered.
      const key = {
        list: createHmac('sha256', searchKey).update(`${board.id} ${query}`).digest('base64'),
        page,
      };
      return searches.serve(key, async () => searches.record(key, await source.search(board, query, page)));
    },
    follow: (boards) => statuses.follow(boards),
    overview: () => statuses.overview(),
    async accept(board, page, outcome) {
      await pages.record(board, page, outcome);
    },
  };
}
