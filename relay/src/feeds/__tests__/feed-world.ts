import { findBoard } from '@kkachi/contract/catalogue';
import { feedPageSchema } from '@kkachi/contract/feed';
import { onTestFinished, vi } from 'vitest';

import { buildDeal } from '../../../../test/scripted-source';
import { bodyText } from '../cached-page';
import { createFeeds } from '../feeds';

export const DEALS = findBoard('ppomppu-ppomppu');
export const HUMOR = findBoard('ppomppu-humor');
export const PARK = findBoard('clien-park');

export const FAILED = { kind: 'failed', cause: 'the site is in trouble' };
export const BUSY = { kind: 'busy', retryAfterMs: 5000 };

export function post(number, overrides = {}) {
  return buildDeal({ id: `site:${number}`, postedAt: new Date(number * 1000).toISOString(), ...overrides });
}

export const listing = (...numbers) => ({ kind: 'posts', posts: numbers.map((n) => post(n)), hasMore: true });

export async function read(reply) {
  const page = feedPageSchema.parse(JSON.parse(bodyText(await reply)));
  return { ...page, numbers: page.items.map(({ id }) => Number(id.split(':')[1])) };
}

/** Feeds on a fake clock. `startProcess` makes others that share the store, as after a restart. */
export function makeWorld() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const rows = new Map();
  const store = {
    load: vi.fn(async (ids) => ids.flatMap((id) => rows.get(id) ?? [])),
    save: vi.fn(async (page) => void rows.set(page.boardId, page)),
  };
  const source = { list: vi.fn(async () => listing(2, 1)), search: vi.fn(async () => listing(1)) };
  const onError = vi.fn();
  const startProcess = () => createFeeds({ source, store, pollSeconds: 30, onError });
  return { feeds: startProcess(), startProcess, source, store, onError };
}

export const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);
export const after = (seconds, outcome) => () =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, outcome));
