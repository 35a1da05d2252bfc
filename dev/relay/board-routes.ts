import { BOARDS, findBoard, type Board } from '@kkachi/contract/catalogue';
import {
  pageNumberSchema,
  searchQuerySchema,
  type BoardStatus,
  type FeedItem,
  type FeedPage,
} from '@kkachi/contract/feed';
import { foldText } from '@kkachi/contract/fold';
import { latestPostId } from '@kkachi/contract/latest-post';
import { Hono, type Context } from 'hono';

import type { MemoryBoards } from './memory-boards';
import { refusal, valid } from './refusal';

export const PAGE_SIZE = 20;

function boardOf(c: Context): Board {
  const board = findBoard(c.req.param('boardId') ?? '');
  if (!board) throw refusal('unknown_board', 'This board is not in the catalogue');
  return board;
}

function boardIdsIn(list: string | undefined): string[] {
  if (list === undefined) return BOARDS.map((board) => board.id);
  return [...new Set(list.split(','))].filter(findBoard);
}

export function boardRoutes(boards: MemoryBoards): Hono {
  function pageOf(c: Context, board: Board, items: FeedItem[]): FeedPage {
    const end = valid(pageNumberSchema, c.req.query('page')) * PAGE_SIZE;
    return {
      items: items.slice(end - PAGE_SIZE, end),
      failing: boards.failing.has(board.id),
      hasMore: items.length > end,
      fetchedAt: new Date().toISOString(),
    };
  }

  function statusOf(id: string): BoardStatus {
    const checkedAt = new Date().toISOString();
    return { id, failing: boards.failing.has(id), checkedAt, latestPostId: latestPostId(boards.items(id)) };
  }

  return new Hono()
    .get('/boards', (c) => c.json({ boards: boardIdsIn(c.req.query('ids')).map(statusOf) }))
    .get('/boards/:boardId/posts', (c) => {
      const board = boardOf(c);
      return c.json(pageOf(c, board, boards.items(board.id)));
    })
    .get('/boards/:boardId/search', (c) => {
      const board = boardOf(c);
      if (!board.searchable) throw refusal('not_searchable', 'This board cannot be searched');
      const query = foldText(valid(searchQuerySchema, c.req.query('q')));
      const found = boards.items(board.id).filter((post) => foldText(post.title).includes(query));
      return c.json(pageOf(c, board, found));
    })
    .get('/deals', (c) => c.json({ items: boards.recentDeals(boardIdsIn(c.req.query('sources'))) }));
}
