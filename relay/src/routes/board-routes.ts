import { findBoard, DEAL_BOARDS, type Board } from '@kkachi/contract/catalogue';
import {
  boardsReplySchema,
  dealsReplySchema,
  feedPageSchema,
  pageNumberSchema,
  searchQuerySchema,
} from '@kkachi/contract/feed';
import { accepts } from 'hono/accepts';
import { z } from 'zod';

import type { FeedReply } from '../feeds/feeds';
import { addRoute } from './add-route';
import type { Api, ApiParts, Call } from './api';
import { Refusal } from './refusal';
import { sendJson, sendJsonBytes } from './send';

const params = z.object({ boardId: z.string() });
const pageQuery = z.object({ page: pageNumberSchema });
const boardList = z.string().optional().describe('Board ids joined by commas. Unknown ones are skipped.');

function boardOf(c: Call): Board {
  const board = findBoard(c.req.param('boardId') ?? '');
  if (!board) throw new Refusal('unknown_board', 'The catalogue has no such board');
  return board;
}

// Unknown ids are skipped, so that an app with an older or newer catalogue keeps its other boards.
function boardsIn(list: string): Board[] {
  return [...new Set(list.split(','))].flatMap((id) => findBoard(id) ?? []);
}

function sendFeed(reply: FeedReply): Response {
  if (reply.kind === 'busy')
    throw new Refusal('rate_limited', 'Too many people are waiting for this site', reply.retryAfterMs);
  return sendJsonBytes(reply.body);
}

export function addBoardRoutes(api: Api, { feeds, recentDeals, limits }: ApiParts): void {
  addRoute(
    api,
    {
      method: 'get',
      path: '/boards/{boardId}/posts',
      summary: 'Read a page of a board.',
      params,
      query: pageQuery,
      reply: feedPageSchema,
    },
    async (c, { query: { page } }) => sendFeed(await feeds.page(boardOf(c), page)),
  );

  addRoute(
    api,
    {
      method: 'get',
      path: '/boards/{boardId}/search',
      summary: 'Search a board that is searchable.',
      params,
      query: pageQuery.extend({ q: searchQuerySchema }),
      reply: feedPageSchema,
    },
    async (c, { query: { q, page } }) => {
      const board = boardOf(c);
      if (!board.searchable) throw new Refusal('not_searchable', 'This board cannot be searched');
      await limits.countAddress('searches', c);
      return sendFeed(await feeds.search(board, q, page));
    },
  );

  addRoute(
    api,
    {
      method: 'get',
      path: '/boards',
      summary: 'Tell the newest post of each board, and whether it is failing. All boards without `ids`.',
      query: z.object({ ids: boardList }),
      reply: boardsReplySchema,
    },
    async (_c, { query: { ids } }) =>
      sendJson({ boards: await (ids === undefined ? feeds.overview() : feeds.follow(boardsIn(ids))) }),
  );

  addRoute(
    api,
    {
      method: 'get',
      path: '/deals',
      summary: 'List the last 24 hours of deals, newest first. All deal boards without `sources`.',
      query: z.object({ sources: boardList }),
      reply: dealsReplySchema,
    },
    async (c, { query: { sources } }) => {
      const boards =
        sources === undefined ? DEAL_BOARDS : boardsIn(sources).filter(({ alertable }) => alertable);
      const { plain, gzipped } = await recentDeals(boards.map(({ id }) => id).sort());
      const encoding = accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
      return encoding === 'gzip'
        ? sendJsonBytes(gzipped, { Vary: 'Accept-Encoding', 'Content-Encoding': 'gzip' })
        : sendJsonBytes(plain, { Vary: 'Accept-Encoding' });
    },
  );
}
