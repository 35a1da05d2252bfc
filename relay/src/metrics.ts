import { Hono } from 'hono';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Labels name route patterns and catalogue entries, never a device or what it read. */
export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'route' | 'status'>;
  siteSeconds: Histogram<'site' | 'outcome'>;
  storeSeconds: Histogram;
  boardFailures: Gauge<'board'>;
  alertsRecorded: Counter;
  heldConnections: Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const buckets = [0.005, 0.025, 0.1, 0.25, 1, 5, 15];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'kkachi_request_seconds',
      help: 'Time to answer a call, including any wait that it asked for',
      labelNames: ['route', 'status'],
      buckets,
      registers,
    }),
    siteSeconds: new Histogram({
      name: 'kkachi_site_seconds',
      help: 'Time to fetch and read a page of a site',
      labelNames: ['site', 'outcome'],
      buckets,
      registers,
    }),
    storeSeconds: new Histogram({
      name: 'kkachi_store_seconds',
      help: 'Time to store a polled page and record its alerts',
      buckets,
      registers,
    }),
    boardFailures: new Gauge({
      name: 'kkachi_board_failures',
      help: 'Polls of a deal board that have failed in a row',
      labelNames: ['board'],
      registers,
    }),
    alertsRecorded: new Counter({
      name: 'kkachi_alerts_recorded_total',
      help: 'Alerts put in an inbox',
      registers,
    }),
    heldConnections: new Gauge({
      name: 'kkachi_held_connections',
      help: 'Calls waiting for an alert',
      registers,
    }),
  };
}

// With 10,000 calls held, these would stall every call for tens of milliseconds at each scrape.
const WALKS_EVERY_CONNECTION = /^(process_open_fds|nodejs_active_)/;

/** Served on a port of its own, so that a proxy in front of the API cannot expose it by accident. */
export function createMetricsApp({ registry }: Metrics): Hono {
  collectDefaultMetrics({ register: registry });
  for (const { name } of registry.getMetricsAsArray()) {
    if (WALKS_EVERY_CONNECTION.test(name)) registry.removeSingleMetric(name);
  }
  return new Hono().get('/metrics', async (c) =>
    c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
}
