import type { HttpBindings } from '@hono/node-server';
import { communityRequestSchema, type CommunityRequest } from '@kkachi/contract/community-request';
import type { FeedItem } from '@kkachi/contract/feed';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { boardRoutes } from './board-routes';
import { deviceRoutes } from './device-routes';
import type { Disturbances } from './disturbances';
import { emissionSchema, type Emission, type MemoryBoards } from './memory-boards';
import type { MemoryDevice } from './memory-device';
import { refusal, validBody } from './refusal';

export interface MemoryState {
  boards: MemoryBoards;
  devices: Map<string, MemoryDevice>;
  requests: CommunityRequest[];
  disturbances: Disturbances;
}

export function emitPost({ boards, devices }: MemoryState, emission: Emission): FeedItem {
  const post = boards.emit(emission);
  if (boards.recentDeals([post.boardId]).includes(post)) {
    for (const device of devices.values()) device.check(post);
  }
  return post;
}

export function createMemoryApp(state: MemoryState): Hono<{ Bindings: HttpBindings }> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use((c, next) => {
    // A browser silently repeats a call that dies on a reused connection, which would hide a drop.
    c.env.outgoing.setHeader('Connection', 'close');
    return next();
  });
  app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 600 }));
  app.post('/emit', async (c) => c.json(emitPost(state, await validBody(emissionSchema, c))));

  app.use((c, next) => state.disturbances.intercept(c, next));
  app.get('/health', (c) => c.json({ ok: true }));
  app.route('/', boardRoutes(state.boards));
  app.route('/devices', deviceRoutes(state.devices, state.boards));
  app.post('/requests', async (c) => {
    state.requests.push(await validBody(communityRequestSchema, c));
    return c.json({ ok: true });
  });
  app.notFound(() => refusal('not_found', 'There is no such route').getResponse());
  return app;
}
