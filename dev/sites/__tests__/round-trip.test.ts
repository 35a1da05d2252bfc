import { BOARDS, DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { completeTitles } from '../../../relay/src/sites/complete-titles';
import { toFeedItem } from '../../../relay/src/sites/listed-post';
import { listAddress, searchAddress, titleFeedAddress } from '../../../relay/src/sites/page-addresses';
import { readList } from '../../../relay/src/sites/read-list';
import { sampleItems } from '../sample-items';
import { startStandInSites } from '../server';
import { STAND_INS } from '../stand-ins';

// Just after midnight on New Year's Day in Korea, so that most posts are from last year.
const now = new Date('2027-01-01T00:40:00+09:00');
const SLACK_MS = { exact: 1, minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

let sites;
beforeAll(async () => {
  sites = await startStandInSites({ seeded: true, now: () => now });
});
afterAll(() => sites.close());

async function read(address, context, from = sites) {
  const response = await fetch(address.replace('https:/', from.origin));
  const charset = response.headers.get('Content-Type').split('charset=')[1];
  const reading = readList(
    { bytes: new Uint8Array(await response.arrayBuffer()), charset },
    { now, ...context },
  );
  expect(reading).toMatchObject({ kind: 'posts' });
  return reading;
}

async function readFirstPage(board, from = sites) {
  const { posts } = await read(listAddress(board, 1), { board }, from);
  const feed = titleFeedAddress(board);
  return feed ? completeTitles(posts, (await read(feed, { board }, from)).posts) : posts;
}

function expectSame(posts, items) {
  expect(posts.map(toFeedItem)).toEqual(items.map((item) => ({ ...item, postedAt: expect.any(String) })));
  posts.forEach((post, index) => {
    const error = Math.abs(Date.parse(post.postedAt) - Date.parse(items[index].postedAt));
    expect(error).toBeLessThan(SLACK_MS[post.timePrecision]);
  });
}

describe.each(BOARDS)('the stand-in for $id', (board) => {
  it('is read as the posts that it holds', async () => {
    expectSame(await readFirstPage(board), sites.posts(board.id).slice(0, STAND_INS[board.siteId].pageSize));
  });

  it('pages through every post and then ends', async () => {
    const ids = [];
    for (let page = 1, hasMore = true; hasMore; page++) {
      const reading = await read(listAddress(board, page), { board, page });
      ids.push(...reading.posts.map((post) => post.id));
      hasMore = reading.hasMore;
    }
    expect(ids).toEqual(sites.posts(board.id).map((item) => item.id));
  });

  it('holds the sample items, with no title twice', () => {
    const items = sites.posts(board.id);
    expect(items.slice(0, 20)).toEqual(sampleItems(board.id, { count: 20, now }));
    expect(new Set(items.map((item) => item.title)).size).toBe(items.length);
  });
});

describe.each(BOARDS.filter((board) => board.searchable))('searching $id', (board) => {
  it('finds posts by a Korean word', async () => {
    const items = sites.posts(board.id);
    const word = items[5].title.match(/[가-힣]{2,}/)[0];
    const { posts } = await read(searchAddress(board, word, 1), { board, search: true });
    const matching = items.filter((item) => item.title.includes(word));
    expectSame(posts, matching.slice(0, STAND_INS[board.siteId].pageSize));
  });

  it('finds nothing without failing', async () => {
    const reading = await read(searchAddress(board, '똠얌 &page=2', 1), { board, search: true });
    expect(reading).toEqual({ kind: 'posts', posts: [], hasMore: false });
  });
});

it.each(DEAL_BOARDS)('an awkward post emitted on $id is read back whole', async (board) => {
  const empty = await startStandInSites({ now: () => now });
  try {
    const title = `똠얌꿍 <b>1+1</b> "R&D" &amp; 🔥 it's long enough for a site to cut it short`;
    const item = empty.emit({
      boardId: board.id,
      title,
      upvotes: 1204,
      comments: 7,
      adult: true,
      ended: true,
    });
    expect(item).toMatchObject({ title: expect.stringContaining(title), adult: true, ended: true });
    expectSame(await readFirstPage(board, empty), [item]);
  } finally {
    await empty.close();
  }
});
