import { liveVisits } from '../visits';
import { NEXT, opening, POST, reading, SHOP } from './reader';

test('a post starts in the shell, over https', () => {
  expect(opening(POST.replace('https', 'http')).page).toMatchObject({
    url: POST,
    mode: 'shell',
    status: 'loading',
  });
});

test.each(['redirect', 'challenge', 'not-html'] as const)(
  'on a %s the post loads directly, in a new web view',
  (reason) => {
    const reader = opening();
    reader.hears({ type: 'fallback', reason });
    expect(reader.page).toMatchObject({ url: POST, mode: 'direct', loadId: 2 });
  },
);

test('a silent shell falls back, and a silent fallback fails', () => {
  const reader = opening();
  reader.hears({ type: 'finished' });
  reader.hears({ type: 'timed-out' });
  expect(reader.page.mode).toBe('direct');
  reader.hears({ type: 'timed-out' });
  expect(reader.page).toMatchObject({ status: 'failed', failure: 'unreachable' });
});

test('Android reports a failed load as finished first, and it still fails', () => {
  const reader = opening();
  reader.hears({ type: 'timed-out' });
  reader.hears({ type: 'finished' });
  reader.hears({ type: 'failed', status: null });
  reader.hears({ type: 'finished' });
  expect(reader.page.status).toBe('failed');
});

test.each([
  [null, 'loading'],
  [500, 'failed'],
])('after a failure with status %s, a reconnection leaves it %s', (status, expected) => {
  const reader = opening();
  reader.hears({ type: 'failed', status });
  reader.does('reconnected');
  expect(reader.page.status).toBe(expected);
});

test('a killed page recovers, unless it keeps dying, and Retry then starts afresh', () => {
  const reader = reading();
  const statuses = Array.from({ length: 5 }, () => {
    reader.loads().hears({ type: 'lost' });
    return reader.page.status;
  });
  expect(statuses).toEqual(['loading', 'loading', 'loading', 'loading', 'failed']);
  reader.does('retry');
  reader.hears({ type: 'lost' });
  expect(reader.page.status).toBe('loading');
});

test('a page that reloads itself in a loop is held still, and may reload again later', () => {
  const reader = opening();
  for (let round = 0; round < 20; round++) reader.loads().hears({ type: 'redirect', url: POST });
  expect(reader.page).toMatchObject({ status: 'loaded', loadId: 5 });
  reader.now += 60_000;
  reader.hears({ type: 'redirect', url: POST });
  expect(reader.page.loadId).toBe(6);
});

test('another site that slipped into the web view is replaced by the post', () => {
  const reader = reading();
  reader.hears({ type: 'ready', url: SHOP });
  expect(reader.page).toMatchObject({ url: POST, status: 'loading' });
});

test('a web view that was replaced is no longer heard', () => {
  const reader = reading();
  reader.does('retry');
  reader.hears({ type: 'link', url: SHOP }, 1);
  reader.hears({ type: 'failed', status: null }, 1);
  expect([reader.page.status, reader.opened]).toEqual(['loading', []]);
});

test('each stopped request counts once, across reloads and covered pages', () => {
  const reader = reading();
  const stopped = (total: number, loadId?: number) =>
    reader.hears({ type: 'blocked', total, hosts: [] }, loadId);
  stopped(3);
  stopped(5);
  reader.does('retry');
  stopped(2);
  reader.hears({ type: 'link', url: NEXT });
  stopped(3, 2);
  expect([reader.session.stoppedTotal, reader.page.stopped.total]).toEqual([8, 0]);
});

test('Back returns to the last two pages as they were, and loads older ones again', () => {
  const reader = reading();
  for (const number of [2, 3, 4]) {
    reader.hears({ type: 'link', url: `${POST}${number}` });
    reader.loads();
  }
  expect(liveVisits(reader.session)).toHaveLength(3);

  const steps = [1, 2, 3].map(() => {
    reader.does('back');
    return [reader.page.url, reader.page.status];
  });

  expect(steps).toEqual([
    [`${POST}3`, 'loaded'],
    [`${POST}2`, 'loaded'],
    [POST, 'loading'],
  ]);
});

test('a change to blocking reaches the pages behind too', () => {
  const reader = reading();
  reader.hears({ type: 'link', url: NEXT });
  reader.loads().does('blocking-changed');
  expect(liveVisits(reader.session)).toMatchObject([{ url: NEXT, status: 'loading' }]);
});
