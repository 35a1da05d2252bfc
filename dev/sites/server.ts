import { findSiteByHost } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { listen } from '../tools/listen';
import { answerList } from './answer-list';
import { emitRequestSchema, type EmitRequest } from './emit-request';
import { answerPostPage } from './post-pages/handler';
import { PostStore } from './post-store';
import { catalogueBoard, expectedItem } from './site-post';
import { STAND_INS } from './stand-ins';
import { drawThumbnail } from './thumbnails';

export interface StandInSitesOptions {
  port?: number;
  host?: string;
  /** Starts with sample posts on every board. */
  seeded?: boolean;
  /** Posts keep arriving and gaining votes. */
  live?: boolean;
  now?: () => Date;
}

export interface StandInSites {
  /** The relay's SITES_ORIGIN. */
  origin: string;
  emit(request: EmitRequest): FeedItem;
  /** Newest first. */
  posts(boardId: string): FeedItem[];
  close(): Promise<void>;
}

const TICK_MS = 5000;

function createApp(store: PostStore): Hono {
  const app = new Hono().use(cors());

  app.post('/emit', async (context) =>
    context.json(store.emit(emitRequestSchema.parse(await context.req.json()))),
  );

  app.get('/:host/robots.txt', (context) => {
    const site = findSiteByHost(context.req.param('host'));
    const barred = (site && STAND_INS[site.id].barred) ?? [''];
    return context.text(['User-agent: *', ...barred.map((path) => `Disallow: ${path}`)].join('\n'));
  });

  app.get('/:host/thumbnails/:file', (context) => {
    const svg = drawThumbnail(context.req.param('file').replace(/\.svg$/, ''));
    return svg ? context.body(svg, 200, { 'Content-Type': 'image/svg+xml' }) : context.notFound();
  });

  app.get('/:host/*', (context) => {
    const { pathname, search } = new URL(context.req.url);
    const address = `https:/${pathname}${search}`;
    if (!URL.canParse(address)) return context.notFound();
    const url = new URL(address);
    const site = findSiteByHost(url.hostname);
    const list = site && answerList(url, site.id, store);
    return list ?? answerPostPage(url, { post: store.itemAt(url) }) ?? context.notFound();
  });

  return app.onError((error, context) => {
    const isBadRequest = [z.ZodError, RangeError, SyntaxError].some((kind) => error instanceof kind);
    const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    return context.json(
      { error: { code: isBadRequest ? 'invalid_request' : 'internal', message } },
      isBadRequest ? 400 : 500,
    );
  });
}

/** Every catalogue site on one server, which answers `https://host/path?q` at `/host/path?q`. */
export async function startStandInSites(options: StandInSitesOptions = {}): Promise<StandInSites> {
  const { port, host, seeded = false, live = false, now = (): Date => new Date() } = options;
  const store = new PostStore(seeded, now);
  const server = await listen(createApp(store).fetch, { port, host });
  const timer = live ? setInterval(() => store.tick(), TICK_MS) : undefined;
  return {
    origin: server.url,
    emit: (request) => store.emit(emitRequestSchema.parse(request)),
    posts(boardId) {
      const board = catalogueBoard(boardId);
      return store.posts(board).map((post) => expectedItem(board, post));
    },
    close() {
      clearInterval(timer);
      return server.close();
    },
  };
}
