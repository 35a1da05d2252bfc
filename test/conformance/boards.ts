import { BOARDS } from '@kkachi/contract/catalogue';
import {
  boardsReplySchema,
  dealsReplySchema,
  feedPageSchema,
  type BoardStatus,
  type FeedItem,
  type FeedPage,
} from '@kkachi/contract/feed';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { expect, it } from 'vitest';

import { callRelay } from '../relay-client';
import { EVENTUALLY, FRAGILE_BOARD, type Subject } from './subject';

const idsOf = (things: { id: string }[]): string[] => things.map(({ id }) => id);

/** On the minute, since lists do not show milliseconds. */
function minutesAgo(minutes: number): string {
  return new Date((Math.floor(Date.now() / MINUTE_MS) - minutes) * MINUTE_MS).toISOString();
}

export function describeBoards(relay: Subject): void {
  const get = async (path: string): Promise<unknown> => (await callRelay(relay.url + path)).body;
  const feed = async (path: string): Promise<FeedPage> => feedPageSchema.parse(await get(`/boards/${path}`));
  const statuses = async (query: string): Promise<BoardStatus[]> =>
    boardsReplySchema.parse(await get(`/boards${query}`)).boards;
  const deals = async (sources: string): Promise<FeedItem[]> =>
    dealsReplySchema.parse(await get(`/deals?sources=${sources}`)).items;

  it('serves a post with all of its fields and no others', async () => {
    const post = relay.emit({
      boardId: 'ppomppu-car',
      title: '똠얌꿍 <b> & "co"',
      upvotes: 42,
      comments: 17,
      postedAt: minutesAgo(5),
    });
    expect(await get('/boards/ppomppu-car/posts')).toEqual({
      items: [post],
      failing: false,
      hasMore: expect.any(Boolean),
      fetchedAt: expect.any(String),
    });
  });

  it('pages through a board to its end, newest first', async () => {
    const posts = Array.from({ length: 50 }, (_, index) =>
      relay.emit({ boardId: 'ppomppu-humor', title: `Joke ${index}`, postedAt: minutesAgo(50 - index) }),
    );
    const pages: FeedPage[] = [];
    do pages.push(await feed(`ppomppu-humor/posts?page=${pages.length + 1}`));
    while (pages.at(-1)?.hasMore);

    expect(idsOf(pages.flatMap((page) => page.items))).toEqual(idsOf(posts).reverse());
    expect(pages.length).toBeGreaterThan(1);
    expect(await feed('ppomppu-humor/posts?page=9')).toMatchObject({
      items: [],
      failing: false,
      hasMore: false,
    });
  });

  it('searches titles, and does not call an empty result a failure', async () => {
    const found = relay.emit({ boardId: 'ppomppu-money', title: '예금 금리 비교' });
    relay.emit({ boardId: 'ppomppu-money', title: '연말정산' });
    expect(idsOf((await feed('ppomppu-money/search?q=금리')).items)).toEqual([found.id]);
    expect(await feed('ppomppu-money/search?q=주식')).toMatchObject({
      items: [],
      failing: false,
      hasMore: false,
    });
  });

  it.each([
    ['nowhere/posts', 404, 'unknown_board'],
    ['nowhere/search?q=ssd', 404, 'unknown_board'],
    ['clien-park/search?q=ssd', 400, 'not_searchable'],
    ['ppomppu-money/search?q=s', 400, 'invalid_request'],
    ['ppomppu-money/search', 400, 'invalid_request'],
    ['clien-park/posts?page=0', 400, 'invalid_request'],
    ['clien-park/posts?page=1.5', 400, 'invalid_request'],
    ['clien-park/posts?page=201', 400, 'invalid_request'],
  ])('refuses /boards/%s', async (path, status, code) => {
    expect(await callRelay(`${relay.url}/boards/${path}`)).toMatchObject({ status, code });
  });

  it('names the latest post of the boards asked for, and skips an unknown one', async () => {
    const latest = relay.emit({ boardId: 'clien-news', title: 'Today' });
    relay.emit({ boardId: 'clien-news', title: 'Last week', postedAt: minutesAgo(10_000) });
    await expect
      .poll(() => statuses('?ids=clien-news,nowhere'), EVENTUALLY)
      .toEqual([
        { id: 'clien-news', failing: false, checkedAt: expect.any(String), latestPostId: latest.id },
      ]);
  });

  it('lists every board without ids, and none for an empty list', async () => {
    expect(idsOf(await statuses(''))).toEqual(idsOf([...BOARDS]));
    expect(await statuses('?ids=')).toEqual([]);
  });

  it('merges the last 24 hours of the chosen deal boards, newest first', async () => {
    const emit = (boardId: string, minutes: number): FeedItem =>
      relay.emit({ boardId, title: `Deal ${minutes}`, postedAt: minutesAgo(minutes) });
    const wanted = [emit('ppomppu-ppomppu4', 1), emit('arca-hotdeal', 60), emit('ppomppu-ppomppu4', 23 * 60)];
    emit('arca-hotdeal', 25 * 60);
    emit('zod-deal', 2);
    emit('clien-kin', 3);
    await expect.poll(() => deals('zod-deal'), EVENTUALLY).toHaveLength(1);
    await expect
      .poll(async () => idsOf(await deals('ppomppu-ppomppu4,arca-hotdeal,clien-kin,nowhere')), EVENTUALLY)
      .toEqual(idsOf(wanted));
  });

  it('keeps the posts of a failing site, and clears the mark when it is back', async () => {
    const { id } = relay.emit({ boardId: FRAGILE_BOARD, title: 'Eneloop' });
    for (const failing of [false, true, false]) {
      relay.setSiteDown(failing);
      await expect
        .poll(() => feed(`${FRAGILE_BOARD}/posts`), EVENTUALLY)
        .toMatchObject({ failing, items: [{ id }] });
      expect(await statuses(`?ids=${FRAGILE_BOARD}`)).toMatchObject([{ failing, latestPostId: id }]);
    }
  });
}
