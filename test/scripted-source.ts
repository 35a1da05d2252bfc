import { EventEmitter, on } from 'node:events';

import type { Board } from '@kkachi/contract/catalogue';

import type { BoardSource, PageOutcome } from '../relay/src/fetching/board-source';
import type { ListedPost } from '../relay/src/sites/listed-post';

export const DEAL_BOARD_ID = 'ppomppu-ppomppu';

let lastPostNo = 0;

export function buildDeal(overrides: Partial<ListedPost> = {}): ListedPost {
  const postNo = ++lastPostNo;
  return {
    boardId: DEAL_BOARD_ID,
    id: `ppomppu:ppomppu-${postNo}`,
    title: 'USB-C charger 65W',
    url: `https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=${postNo}`,
    author: 'magpie',
    postedAt: new Date().toISOString(),
    timePrecision: 'exact',
    titleCut: false,
    upvotes: 0,
    comments: 0,
    thumbnailUrl: null,
    adult: false,
    ended: false,
    spoiler: false,
    ...overrides,
  };
}

/** Boards that list whatever a test puts on them, with no fetching or reading in between. */
export class ScriptedSource implements BoardSource {
  readonly reads = new EventEmitter<Record<string, [page: number]>>();
  private readonly boards = new Map<string, ListedPost[][] | PageOutcome>();

  /** Each argument is a page. */
  show(boardId: string, ...pages: ListedPost[][]): void {
    this.boards.set(boardId, pages);
  }

  answer(boardId: string, outcome: PageOutcome): void {
    this.boards.set(boardId, outcome);
  }

  /** Resolves once the page, as it is now, has been stored: a board's next read begins only then. */
  async stored(boardId: string, page = 1): Promise<void> {
    let wasRead = false;
    for await (const [read] of on(this.reads, boardId)) {
      if (wasRead) return;
      wasRead = read === page;
    }
  }

  list(board: Board, page: number): Promise<PageOutcome> {
    this.reads.emit(board.id, page);
    const script = this.boards.get(board.id) ?? [[]];
    if (!Array.isArray(script)) return Promise.resolve(script);
    const posts = script[page - 1];
    return Promise.resolve(posts ? { kind: 'posts', posts, hasMore: page < script.length } : { kind: 'end' });
  }

  search(board: Board, query: string): Promise<PageOutcome> {
    return Promise.resolve({
      kind: 'posts',
      posts: [buildDeal({ boardId: board.id, title: query })],
      hasMore: false,
    });
  }

  close(): void {
    this.reads.removeAllListeners();
  }
}
