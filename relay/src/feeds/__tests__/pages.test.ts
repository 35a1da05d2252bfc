import { describe, expect, it } from 'vitest';

import { bodyText } from '../cached-page';
import { after, BUSY, DEALS, FAILED, HUMOR, listing, makeWorld, pass, post, read } from './feed-world';

describe('a page', () => {
  it('costs the site one request for a thousand readers, who share its bytes', async () => {
    const { feeds, source } = makeWorld();
    const replies = await Promise.all(Array.from({ length: 1000 }, () => feeds.page(HUMOR, 1)));
    expect(new Set([...replies, feeds.page(HUMOR, 1)].map(({ body }) => body)).size).toBe(1);
    expect(source.list.mock.calls).toEqual([[HUMOR, 1, 'browsing']]);
    expect(bodyText(replies[0])).not.toContain('timePrecision');
  });

  it('is read again once it is old, and not before anyone wants it', async () => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    source.list.mockResolvedValue(listing(3, 2));
    await pass(3600);
    expect(source.list).toHaveBeenCalledOnce();
    expect((await read(feeds.page(HUMOR, 1))).numbers).toEqual([3, 2]);
  });

  it('is read again when rows have moved onto it from the page before', async () => {
    const { feeds, source } = makeWorld();
    await feeds.accept(DEALS, 1, listing(4, 3));
    await feeds.accept(DEALS, 2, listing(2, 1));
    await feeds.accept(DEALS, 1, listing(5, 4));
    source.list.mockResolvedValue(listing(3, 2));
    expect((await read(feeds.page(DEALS, 2))).numbers).toEqual([3, 2]);
  });

  it.each([
    ['is barred', { kind: 'end' }],
    ['repeats the page before', listing(2, 1)],
  ])('ends the feed of a healthy board when it %s', async (_why, outcome) => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    source.list.mockResolvedValue(outcome);
    expect(await read(feeds.page(HUMOR, 2))).toMatchObject({ items: [], hasMore: false, failing: false });
  });

  it('stays ended on every later page of a site that repeats itself', async () => {
    const { feeds } = makeWorld();
    await feeds.page(HUMOR, 1);
    await feeds.page(HUMOR, 2);
    expect(await read(feeds.page(HUMOR, 3))).toMatchObject({ items: [], hasMore: false });
  });

  it('does not end the feed when just a page of new posts has pushed the old rows onto it', async () => {
    const { feeds } = makeWorld();
    await feeds.page(HUMOR, 1);
    await pass(180);
    expect(await read(feeds.page(HUMOR, 2))).toMatchObject({ numbers: [2, 1], hasMore: true });
  });

  it('is dropped when memory is full', async () => {
    const { feeds, source } = makeWorld();
    const large = (page) => ({ ...listing(), posts: [post(page, { title: 'x'.repeat(2 ** 20) })] });
    source.list.mockImplementation(async (_board, page) => large(page));
    for (let page = 2; page <= 40; page++) await feeds.page(HUMOR, page);
    expect(feeds.page(HUMOR, 40)).not.toBeInstanceOf(Promise);
    expect(feeds.page(HUMOR, 2)).toBeInstanceOf(Promise);
  });
});

describe('a failing site', () => {
  it('keeps its last good posts, is asked ever less often, and recovers unaided', async () => {
    const { feeds, source } = makeWorld();
    const good = await read(feeds.page(HUMOR, 1));
    await pass(60);
    const start = Date.now();
    const askedAt = [];
    source.list.mockImplementation(async () => {
      askedAt.push((Date.now() - start) / 1000);
      return FAILED;
    });
    for (let second = 0; second < 1050; second += 10) {
      expect(await read(feeds.page(HUMOR, 1))).toEqual({ ...good, failing: true });
      await pass(10);
    }
    expect(askedAt).toEqual([0, 30, 90, 210, 450, 750]);
    source.list.mockResolvedValue(listing(3));
    expect(await read(feeds.page(HUMOR, 1))).toMatchObject({ numbers: [3], failing: false });
  });

  it('is left alone for as long as it asked', async () => {
    const { feeds, source } = makeWorld();
    source.list.mockResolvedValue({ ...FAILED, retryAfterMs: 600_000 });
    expect(await read(feeds.page(HUMOR, 1))).toMatchObject({ items: [], failing: true, fetchedAt: null });
    await pass(599);
    await feeds.page(HUMOR, 1);
    expect(source.list).toHaveBeenCalledOnce();
  });

  it('still shows its last good posts after a restart', async () => {
    const { feeds, startProcess } = makeWorld();
    await feeds.accept(DEALS, 1, listing(9, 8));
    await pass(600);
    const restarted = startProcess();
    await restarted.accept(DEALS, 1, FAILED);
    for (const process of [restarted, startProcess()]) {
      expect(await read(process.page(DEALS, 1))).toMatchObject({ numbers: [9, 8], failing: true });
    }
  });

  it('loses no posts when the store was unreadable at that restart', async () => {
    const { feeds, startProcess, store } = makeWorld();
    await feeds.accept(DEALS, 1, listing(9, 8));
    const restarted = startProcess();
    store.load.mockRejectedValueOnce(new Error('The database is down'));
    for (let poll = 0; poll < 2; poll++) {
      await pass(30);
      await restarted.accept(DEALS, 1, FAILED);
    }
    expect(await read(restarted.page(DEALS, 1))).toMatchObject({ numbers: [9, 8], failing: true });
  });
});

describe('a slow or crowded site', () => {
  it('has its older posts shown meanwhile, and its answer kept for the next reader', async () => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    await pass(60);
    source.list.mockImplementation(after(8, listing(3)));
    const reply = feeds.page(HUMOR, 1);
    await pass(8);
    expect((await read(reply)).numbers).toEqual([2, 1]);
    expect((await read(feeds.page(HUMOR, 1))).numbers).toEqual([3]);
  });

  it("is waited for when the only posts to show are yesterday's", async () => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    await pass(86_400);
    source.list.mockImplementation(after(8, listing(3)));
    const reply = feeds.page(HUMOR, 1);
    await pass(8);
    expect((await read(reply)).numbers).toEqual([3]);
  });

  it('is called unavailable before the app would time out and say "Offline"', async () => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    await pass(86_400);
    source.list.mockImplementation(after(20, listing(3)));
    const reply = feeds.page(HUMOR, 1);
    await pass(13);
    expect(await read(reply)).toMatchObject({ numbers: [2, 1], failing: true });
  });

  it('turns a reader away only when there is nothing recent to show', async () => {
    const { feeds, source } = makeWorld();
    await feeds.page(HUMOR, 1);
    await pass(60);
    source.list.mockResolvedValue(BUSY);
    expect(await read(feeds.page(HUMOR, 1))).toMatchObject({ numbers: [2, 1], failing: false });
    expect(await feeds.page(DEALS, 1)).toEqual(BUSY);
  });
});

it("serves the poller's page from every process without asking the site", async () => {
  const { feeds, startProcess, source } = makeWorld();
  await feeds.accept(DEALS, 1, listing(9, 8));
  expect(await read(startProcess().page(DEALS, 1))).toEqual(await read(feeds.page(DEALS, 1)));
  expect(source.list).not.toHaveBeenCalled();
});

it('carries on while the store is down', async () => {
  const { feeds, store, onError } = makeWorld();
  const outage = new Error('The database is down');
  store.load.mockRejectedValue(outage);
  store.save.mockRejectedValue(outage);
  expect((await read(feeds.page(HUMOR, 1))).numbers).toEqual([2, 1]);
  expect(onError).toHaveBeenCalledWith(outage);
});

describe('a search', () => {
  it('is shared by those who ask the same, and never stored', async () => {
    const { feeds, source, store } = makeWorld();
    const searches = [
      [HUMOR, 'ssd', 1],
      [HUMOR, 'ssd', 2],
      [HUMOR, 'ram', 1],
      [DEALS, 'ssd', 1],
    ];
    await Promise.all([...searches, ...searches].map((search) => feeds.search(...search)));
    expect(source.search.mock.calls).toEqual(searches);
    expect(store.save).not.toHaveBeenCalled();
  });

  it('fails without marking its board', async () => {
    const { feeds, source } = makeWorld();
    source.search.mockResolvedValue(FAILED);
    expect((await read(feeds.search(HUMOR, 'ssd', 1))).failing).toBe(true);
    expect((await feeds.overview()).filter((status) => status.failing)).toEqual([]);
  });
});
