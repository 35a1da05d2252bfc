import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';

import { expire } from './alerts/expiry';
import { createInbox } from './alerts/inbox';
import { createWaitingRoom } from './alerts/waiting-room';
import { createDeviceStore } from './db/devices';
import { createFirstPageStore } from './db/first-pages';
import { openDatabase } from './db/open-database';
import { createFeeds } from './feeds/feeds';
import type { BoardSource } from './fetching/board-source';
import { createBoardSource } from './fetching/create-board-source';
import { listen, type Listener } from './listen';
import { createLogger } from './logger';
import { createMetrics, createMetricsApp } from './metrics';
import { startPoller } from './polling/poller';
import { createRecentDeals } from './polling/recent-deals';
import { repeat, type Stoppable } from './repeat';
import { createApp } from './routes/app';
import { createLimits } from './routes/limits';
import type { Settings } from './settings';
import { createRequestBox } from './wanted-sites';

export interface RelayOverrides {
  logger?: Logger;
  source?: BoardSource;
  now?: () => number;
}

export interface Relay extends Listener {
  metricsUrl?: string;
}

const POLLS_BETWEEN_EXPIRIES = 20;

export async function startRelay(settings: Settings, overrides: RelayOverrides = {}): Promise<Relay> {
  const { logger = createLogger(settings.logLevel), now = Date.now } = overrides;
  const { host, port, metricsHost, metricsPort, pollSeconds, sitesOrigin } = settings;
  const pollMs = pollSeconds * 1000;

  const metrics = createMetrics();
  const database = await openDatabase(settings, logger);
  const source =
    overrides.source ??
    createBoardSource({
      pollSeconds,
      sitesOrigin,
      siteTurn: database.siteTurn,
      onOutcome: ({ board, outcome, ms }) =>
        metrics.siteSeconds.observe({ site: board.siteId, outcome: outcome.kind }, ms / 1000),
    });
  const feeds = createFeeds({
    source,
    pollSeconds,
    store: createFirstPageStore(database.queries),
    onError: (error) => logger.error({ error }, 'feed refresh failed'),
  });
  const inbox = createInbox(database, now);
  const waitingRoom = createWaitingRoom(inbox, database.notices);
  const shared = { database, feeds, metrics, logger, now };
  const app = createApp({
    ...shared,
    inbox,
    waitingRoom,
    devices: createDeviceStore(database, now),
    recentDeals: createRecentDeals(database, now),
    requestBox: createRequestBox(database, settings, now),
    limits: createLimits(settings),
  });

  const stopping = new AbortController();
  const { signal } = stopping;
  const started: Stoppable[] = [];
  async function stop(): Promise<void> {
    if (signal.aborted) return;
    stopping.abort();
    source.close();
    waitingRoom.close();
    await Promise.all(started.map((part) => part.stop()));
    await database.close();
  }

  async function serve(...what: Parameters<typeof listen>): Promise<string> {
    const listener = await listen(...what).catch(async (error: unknown) => {
      await stop();
      throw error;
    });
    started.push(listener);
    return listener.url;
  }

  const url = await serve(app, { host, port, setBy: 'HOST and PORT' });
  const metricsUrl =
    metricsPort === undefined
      ? undefined
      : await serve(getRequestListener(createMetricsApp(metrics).fetch), {
          host: metricsHost,
          port: metricsPort,
          setBy: 'METRICS_HOST and METRICS_PORT',
        });
  started.push(
    startPoller({ ...shared, source, pollMs, signal }),
    repeat(
      POLLS_BETWEEN_EXPIRIES * pollMs,
      () => expire(database, now(), signal),
      (error) => logger.error({ error }, 'expiry failed'),
    ),
  );

  logger.info(
    { url, metricsUrl, database: settings.databaseUrl ? 'postgres' : 'embedded' },
    'relay listening',
  );
  return { url, metricsUrl, stop };
}
