import { BOARDS } from '@kkachi/contract/catalogue';
import { expect, it } from 'vitest';

import { after, DEALS, FAILED, HUMOR, listing, makeWorld, PARK, pass } from './feed-world';

it('lists every board without following any', async () => {
  const { feeds, source } = makeWorld();
  const unknown = BOARDS.map(({ id }) => ({ id, failing: false, checkedAt: null, latestPostId: null }));
  expect(await feeds.overview()).toEqual(unknown);
  await pass(3600);
  expect(source.list).not.toHaveBeenCalled();
});

it('names the latest post, not an older one that is pinned first', async () => {
  const { feeds, source } = makeWorld();
  source.list.mockResolvedValue(listing(1, 9, 8));
  const checkedAt = new Date().toISOString();
  expect(await feeds.follow([HUMOR])).toEqual([
    { id: HUMOR.id, failing: false, checkedAt, latestPostId: 'site:9' },
  ]);
});

it('keeps a board fresh while people follow it, at one request in two minutes, and no longer', async () => {
  const { feeds, source } = makeWorld();
  for (let second = 0; second < 600; second += 20) {
    await Promise.all(Array.from({ length: 50 }, () => feeds.follow([HUMOR])));
    await pass(20);
  }
  await pass(3600);
  expect(source.list).toHaveBeenCalledTimes(5);
  source.list.mockResolvedValue(listing(3));
  expect(await feeds.follow([HUMOR])).toMatchObject([{ latestPostId: 'site:3' }]);
});

it('answers for the other boards while one site is slow, and for that one next time', async () => {
  const { feeds, source } = makeWorld();
  source.list.mockImplementationOnce(after(9, listing(7)));
  const statuses = feeds.follow([HUMOR, PARK]);
  await pass(9);
  expect(await statuses).toMatchObject([{ latestPostId: null, failing: false }, { latestPostId: 'site:2' }]);
  expect(await feeds.follow([HUMOR])).toMatchObject([{ latestPostId: 'site:7' }]);
});

it('shows what the poller of another process found', async () => {
  const { feeds, startProcess } = makeWorld();
  const other = startProcess();
  const status = async () => (await other.overview()).find(({ id }) => id === DEALS.id);
  await feeds.accept(DEALS, 1, listing(9));
  expect(await status()).toMatchObject({ failing: false, latestPostId: 'site:9' });
  await pass(30);
  await feeds.accept(DEALS, 1, FAILED);
  expect(await status()).toMatchObject({ failing: true, latestPostId: 'site:9' });
});

it('does not call a board failing for a later page', async () => {
  const { feeds } = makeWorld();
  await feeds.accept(DEALS, 1, listing(9));
  await feeds.accept(DEALS, 2, FAILED);
  expect(await feeds.follow([DEALS])).toMatchObject([{ failing: false }]);
});

it("refreshes a site's healthy boards before retrying one that hangs", async () => {
  const { feeds, source } = makeWorld();
  await feeds.accept(DEALS, 1, FAILED);
  await pass(60);
  source.list.mockImplementation(async (board) => (board === DEALS ? after(10, FAILED)() : listing(7)));
  const statuses = feeds.follow([DEALS, HUMOR]);
  await pass(3);
  expect(await statuses).toMatchObject([{ failing: true }, { latestPostId: 'site:7' }]);
});
