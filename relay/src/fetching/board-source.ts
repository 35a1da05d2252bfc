import type { Board } from '@kkachi/contract/catalogue';

import type { ListedPost } from '../sites/listed-post';

export type PageOutcome =
  /** Also the answer when the site says that nothing changed. */
  | { kind: 'posts'; posts: ListedPost[]; hasMore: boolean }
  /** A later page that is barred, missing or empty: the list ends, and the board is well. */
  | { kind: 'end' }
  /** Too many readers already wait for this site. It says nothing about the board. */
  | { kind: 'busy'; retryAfterMs: number }
  /** `cause` is for the operator, and holds no search text. */
  | { kind: 'failed'; cause: string; retryAfterMs?: number };

/** Polling for alerts always goes ahead of people who are browsing. */
export type Purpose = 'polling' | 'browsing';

/** Pages of boards, fetched politely and read. A site's faults are outcomes, never rejections. */
export interface BoardSource {
  list(board: Board, page: number, purpose: Purpose): Promise<PageOutcome>;
  search(board: Board, query: string, page: number): Promise<PageOutcome>;
  /** Abandons the requests that are waiting or under way. */
  close(): void;
}

/** Runs one request while no other relay process is asking that site. */
export type SiteTurn = <Result>(siteId: string, request: () => Promise<Result>) => Promise<Result>;
