import type { FeedItem } from '@kkachi/contract/feed';

import { startMemoryRelay } from '../../dev/relay/memory-relay';
import type { EmitRequest } from '../../dev/sites/emit-request';
import { startStandInSites } from '../../dev/sites/server';
import { listen } from '../../dev/tools/listen';
import { readSettings } from '../../relay/src/settings';
import { startRelay } from '../../relay/src/start-relay';

/** A relay, with a hand on the sites behind it. */
export interface Subject {
  url: string;
  emit(request: EmitRequest): FeedItem;
  /** Takes the site of `FRAGILE_BOARD` down, or brings it back. */
  setSiteDown(down: boolean): void;
  close(): Promise<void>;
}

export const FRAGILE_BOARD = 'ozbargain-deals';
export const EVENTUALLY = { timeout: 45_000 };

export async function startMemorySubject(): Promise<Subject> {
  const relay = await startMemoryRelay();
  return { ...relay, setSiteDown: (down) => relay.setFailing(FRAGILE_BOARD, down) };
}

/** The real relay, with its real fetcher and readers on the stand-in sites. */
export async function startRealSubject(database: Record<string, string>): Promise<Subject> {
  const sites = await startStandInSites();
  let siteDown = false;
  const gate = await listen((request) => {
    const { pathname, search } = new URL(request.url);
    if (siteDown && pathname.includes('ozbargain')) return new Response(null, { status: 503 });
    return fetch(sites.origin + pathname + search);
  });
  const env = { ...database, PORT: '0', SITES_ORIGIN: gate.url, POLL_SECONDS: '0.1', LOG_LEVEL: 'error' };
  const relay = await startRelay(readSettings(env));
  return {
    url: relay.url,
    emit: (request) => sites.emit(request),
    setSiteDown: (down) => (siteDown = down),
    async close() {
      await relay.stop();
      await gate.close();
      await sites.close();
    },
  };
}
