import getPort, { portNumbers } from 'get-port';

import { startFetcher } from '../fetcher/fetcher';
import { DEMO_SITES_PORT } from '../sites/emit-request';
import { startStandInSites } from '../sites/server';
import { spawnRelay } from '../tools/relay-process';
import type { Supervised } from '../tools/supervise';
import { startDevServer } from './dev-server';
import { findLanAddress } from './lan-address';
import { watchSites } from './site-watch';

export interface LaunchOptions {
  demo: boolean;
  localhost: boolean;
}

export type Part = Pick<Supervised, 'close'> & Partial<Supervised>;
/** Takes charge of a part that has started, so that it is stopped whatever happens next. */
type Adopt = <Started extends Part>(part: Started) => Started;

const APP_PORT = 8081;
const RELAY_PORT = 8787;

// The demo must never write sample posts to a real database.
const DEMO_SETTINGS = {
  DATA_DIR: '.data/demo',
  DATABASE_URL: undefined,
  POLL_SECONDS: process.env.POLL_SECONDS ?? '5',
};

async function freePort(wanted: number, user: string): Promise<number> {
  const port = await getPort({ port: portNumbers(wanted, wanted + 50) });
  if (port !== wanted) console.log(`Port ${wanted} is busy, so ${user} takes ${port}.`);
  return port;
}

export async function launch({ demo, localhost }: LaunchOptions, adopt: Adopt): Promise<void> {
  const lanAddress = localhost ? undefined : (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress());

  const sitesPort = demo ? await freePort(DEMO_SITES_PORT, 'the stand-in server') : undefined;
  const sites = demo
    ? adopt(await startStandInSites({ port: sitesPort, seeded: true, live: true }))
    : undefined;
  const sitesOrigin = sites?.origin ?? process.env.SITES_ORIGIN?.replace(/\/$/, '');

  console.log('Starting the relay…');
  const relaySettings = {
    ...(demo && DEMO_SETTINGS),
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: process.env.PORT ?? String(await freePort(RELAY_PORT, 'the relay')),
    SITES_ORIGIN: sitesOrigin,
  };
  const relay = adopt(await spawnRelay(relaySettings, watchSites(console.log)));
  const relayUrl = `http://127.0.0.1:${relay.port}`;
  const phoneRelayUrl = lanAddress ? `http://${lanAddress}:${relay.port}` : relayUrl;

  const fetcher = adopt(await startFetcher({ sitesOrigin }));
  const port = await freePort(APP_PORT, 'the app');
  const emitTarget = sitesPort === DEMO_SITES_PORT ? '' : ` --to ${sitesOrigin}`;

  console.log(
    `\nKkachi, on ${demo ? 'stand-in sites with sample posts' : (sitesOrigin ?? 'the real sites')}\n`,
  );
  console.log(`  Browser  http://localhost:${port} (the first load takes about a minute)`);
  console.log(`  Relay    ${relayUrl}`);
  if (lanAddress)
    console.log(`  Phone    scan the QR code with a development build; its relay is ${phoneRelayUrl}`);
  if (demo) console.log(`  New deal npm run emit -- "USB-C charger 65W" --upvotes 42${emitTarget}`);
  console.log();

  const appSettings = {
    EXPO_PUBLIC_RELAY_URL: phoneRelayUrl,
    EXPO_PUBLIC_WEB_RELAY_URL: relayUrl,
    EXPO_PUBLIC_FETCHER_URL: fetcher.url,
  };
  adopt(startDevServer({ port, lanAddress, appSettings }));
}
