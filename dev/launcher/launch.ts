import { rm } from 'node:fs/promises';

import getPort, { portNumbers } from 'get-port';
import qrCode from 'qrcode-terminal';

import { startFetcher } from '../fetcher/fetcher';
import { DEMO_SITES_PORT } from '../sites/emit-request';
import { startStandInSites } from '../sites/server';
import { fromRoot } from '../tools/project';
import { spawnRelay } from '../tools/relay-process';
import type { Supervised } from '../tools/supervise';
import { developmentBuildLink, startDevServer } from './dev-server';
import { findLanAddress } from './lan-address';
import { watchSites } from './site-watch';

export interface LaunchOptions {
  demo: boolean;
  localhost: boolean;
}

export type Part = Pick<Supervised, 'close'> & Partial<Supervised>;
/** Takes charge of a part that has started, so that it is stopped whatever happens next. */
type Adopt = <Started extends Part>(part: Started) => Started;

interface Sites {
  description: string;
  origin: string | undefined;
  relaySettings?: Record<string, string | undefined>;
  emitCommand?: string;
}

const APP_PORT = 8081;
const RELAY_PORT = 8787;

async function freePort(wanted: number, user: string): Promise<number> {
  const port = await getPort({ port: portNumbers(wanted, wanted + 50) });
  if (port !== wanted) console.log(`Port ${wanted} is busy, so ${user} takes ${port}.`);
  return port;
}

function realSites(): Sites {
  const origin = process.env.SITES_ORIGIN?.replace(/\/$/, '');
  return { description: origin || 'the real sites', origin };
}

async function startDemoSites(adopt: Adopt): Promise<Sites> {
  const port = await freePort(DEMO_SITES_PORT, 'the stand-in server');
  const { origin } = adopt(await startStandInSites({ port, seeded: true, live: true }));
  // The sites begin afresh, so the relay must too. No other demo can have this port, or this folder.
  const folder = fromRoot(`.data/demo-${port}`);
  await rm(folder, { recursive: true, force: true });
  return {
    description: 'stand-in sites with sample posts',
    origin,
    // Sample posts must never reach a real database.
    relaySettings: {
      DATA_DIR: folder,
      DATABASE_URL: undefined,
      POLL_SECONDS: process.env.POLL_SECONDS ?? '5',
    },
    emitCommand: `npm run emit -- "USB-C charger 65W" --upvotes 42${port === DEMO_SITES_PORT ? '' : ` --to ${origin}`}`,
  };
}

export async function launch({ demo, localhost }: LaunchOptions, adopt: Adopt): Promise<void> {
  const lanAddress = localhost ? undefined : (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress());
  const sites = demo ? await startDemoSites(adopt) : realSites();

  console.log('Starting the relay…');
  const relaySettings = {
    ...sites.relaySettings,
    SITES_ORIGIN: sites.origin,
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: process.env.PORT ?? String(await freePort(RELAY_PORT, 'the relay')),
  };
  const relay = adopt(await spawnRelay(relaySettings, watchSites(console.log)));
  const relayUrl = `http://127.0.0.1:${relay.port}`;
  const phoneRelayUrl = lanAddress ? `http://${lanAddress}:${relay.port}` : relayUrl;

  const fetcher = adopt(await startFetcher({ sitesOrigin: sites.origin }));
  const port = await freePort(APP_PORT, 'the app');
  const appSettings = {
    EXPO_PUBLIC_RELAY_URL: phoneRelayUrl,
    EXPO_PUBLIC_WEB_RELAY_URL: relayUrl,
    EXPO_PUBLIC_FETCHER_URL: fetcher.url,
  };
  adopt(startDevServer({ port, lanAddress, appSettings }));

  console.log(`\nKkachi, on ${sites.description}\n`);
  console.log(`  Browser   http://localhost:${port} (the first load takes about a minute)`);
  console.log(`  Relay     ${relayUrl}`);
  if (lanAddress)
    console.log(`  Phone     scan this with a development build; its relay is ${phoneRelayUrl}`);
  if (sites.emitCommand) console.log(`  New deal  ${sites.emitCommand}`);
  console.log();
  if (lanAddress) qrCode.generate(developmentBuildLink(lanAddress, port), { small: true });
}
