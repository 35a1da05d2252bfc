import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { startMemoryRelay } from '../memory-relay';

const BOARD = 'ppomppu-ppomppu';
let relay;

beforeEach(async () => {
  relay = await startMemoryRelay();
});
afterEach(() => relay.close());

function call(method, path, body?) {
  const headers = { Authorization: 'Bearer secret', 'X-Device-Id': 'me' };
  return fetch(relay.url + path, { method, headers, body: body && JSON.stringify(body) });
}
const read = async (path) => (await call('GET', path)).json();

async function register() {
  const path = `/devices/${randomUUID()}`;
  await call('PUT', path, { pushToken: 'token' });
  return path;
}

it('takes an emit over HTTP, and changes the post when its title comes again', async () => {
  const first = await (await call('POST', '/emit', { title: 'charger', upvotes: 10, comments: 3 })).json();
  await call('POST', '/emit', { title: 'charger', upvotes: 35 });
  expect((await read(`/boards/${BOARD}/posts`)).items).toEqual([{ ...first, upvotes: 35, comments: 3 }]);
});

it.each([{}, { title: 'charger', boardId: 'nowhere' }, { title: 'charger', upvotes: 'many' }])(
  'refuses to emit %j',
  async (body) => {
    expect((await call('POST', '/emit', body)).status).toBe(400);
  },
);

it('fills a board with several pages', async () => {
  relay.fill('clien-park', 45, (index) => ({ upvotes: index }));
  expect((await read('/boards/clien-park/posts?page=2')).hasMore).toBe(true);
  const last = await read('/boards/clien-park/posts?page=3');
  expect(last.hasMore).toBe(false);
  expect(last.items.at(-1)).toMatchObject({ title: 'Post 45', upvotes: 44 });
});

it('drops as many calls as it is told to, without acting on them', async () => {
  relay.disturb({ kind: 'drop', method: 'PUT', times: 1 });
  await expect(register()).rejects.toThrow();
  expect(relay.devices()).toEqual([]);
  await register();
  expect(relay.devices()).toMatchObject([{ pushToken: 'token' }]);
});

it('refuses the chosen path in a way that a browser can read, until told to stop', async () => {
  const end = relay.disturb({ kind: 'refuse', path: /deals/, code: 'rate_limited' });
  const refused = await call('GET', '/deals');
  expect([refused.status, refused.headers.get('Access-Control-Allow-Origin')]).toEqual([429, '*']);
  expect((await call('GET', '/health')).status).toBe(200);
  end();
  expect((await call('GET', '/deals')).status).toBe(200);
});

it('holds a stalled call, then lets it through', async () => {
  const request = { siteName: 'Example', boardAddress: 'https://example.com/deals' };
  const end = relay.disturb({ kind: 'stall' });
  const sending = call('POST', '/requests', request);
  await expect
    .poll(relay.calls, { timeout: 30_000 })
    .toEqual([{ method: 'POST', path: '/requests', deviceId: 'me' }]);
  expect(relay.requests()).toEqual([]);
  end();
  await sending;
  expect(relay.requests()).toEqual([request]);
});

it('cuts a long poll that was waiting before the outage began', async () => {
  const polling = call('GET', `${await register()}/alerts?wait=50`);
  await expect.poll(relay.calls, { timeout: 30_000 }).toHaveLength(2);
  relay.disturb({ kind: 'drop' });
  relay.wipe();
  await expect(polling).rejects.toThrow();
});

it('forgets devices but not posts when wiped', async () => {
  const device = await register();
  relay.emit({ title: 'charger' });
  relay.wipe();
  expect((await read(`${device}/rules`)).error.code).toBe('unknown_device');
  expect((await read('/deals')).items).toHaveLength(1);
});
