import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import type { Logger } from 'pino';

import type { Inbox } from '../alerts/inbox';
import type { WaitingRoom } from '../alerts/waiting-room';
import type { Database } from '../db/database';
import type { DeviceStore } from '../db/devices';
import type { Feeds } from '../feeds/feeds';
import type { Metrics } from '../metrics';
import type { RecentDeals } from '../polling/recent-deals';
import type { RequestBox } from '../wanted-sites';
import type { Limits } from './limits';

interface ApiEnv {
  Bindings: HttpBindings;
}

export type Api = OpenAPIHono<ApiEnv>;
export type Call = Context<ApiEnv>;

/** What the routes work with. */
export interface ApiParts {
  database: Database;
  devices: DeviceStore;
  inbox: Inbox;
  waitingRoom: WaitingRoom;
  feeds: Feeds;
  recentDeals: RecentDeals;
  requestBox: RequestBox;
  limits: Limits;
  metrics: Metrics;
  logger: Logger;
  now: () => number;
}
