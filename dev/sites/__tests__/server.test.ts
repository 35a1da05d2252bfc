import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { BOARDS, SITES } from '@kkachi/contract/catalogue';
import robotsParser from 'robots-parser';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { listAddress, searchAddress } from '../../../relay/src/sites/page-addresses';
import { PostStore } from '../post-store';
import { sampleItems } from '../sample-items';
import { startStandInSites } from '../server';
import { catalogueBoard } from '../site-post';

let sites;
beforeEach(async () => {
  sites = await startStandInSites();
});
afterEach(() => sites.close());

const get = (address) => fetch(address.replace('https:/', sites.origin));
const runEmit = (...args) =>
  promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'dev/sites/emit.ts',
    ...args,
    '--to',
    sites.origin,
  ]);

describe('emitting', () => {
  it('changes only the given fields when the title is emitted again', () => {
    const first = sites.emit({ title: 'charger', upvotes: 10, comments: 3 });
    sites.emit({ title: 'charger', upvotes: 35, comments: undefined });
    expect(sites.posts('ppomppu-ppomppu')).toEqual([{ ...first, upvotes: 35 }]);
  });

  it('renames a post by its id', () => {
    const first = sites.emit({ title: 'charger' });
    expect(sites.emit({ id: first.id, title: 'cable' })).toEqual({ ...first, title: 'cable' });
  });

  it.each([
    ['{"title":"x","boardId":"nowhere"}', 'not in the catalogue'],
    ['{"upvotes":3}', 'needs a title'],
    ['{"title":"x","upvotes":"many"}', 'upvotes'],
    ['{', 'JSON'],
  ])('refuses %s with the reason', async (body, reason) => {
    const response = await fetch(`${sites.origin}/emit`, { method: 'POST', body });
    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toContain(reason);
  });

  it('works from the command line, which reports a refusal', async () => {
    await runEmit('65W 충전기', '--board', 'clien-jirum', '--upvotes', '42');
    expect(sites.posts('clien-jirum')).toMatchObject([{ title: '65W 충전기', upvotes: 42 }]);
    await expect(runEmit('x', '--board', 'nowhere')).rejects.toThrow('nowhere is not in the catalogue');
  });
});

describe('the stand-in sites', () => {
  it("allow every first page and search in robots.txt, but not Clien's second page", async () => {
    const allows = async (address) => {
      const robots = new URL('/robots.txt', address).href;
      return robotsParser(robots, await (await get(robots)).text()).isAllowed(address, 'Kkachi');
    };
    for (const address of BOARDS.flatMap((board) =>
      [listAddress(board, 1), searchAddress(board, 'ssd', 1) ?? []].flat(),
    )) {
      expect(await allows(address), address).toBe(true);
    }
    expect(await allows(listAddress(catalogueBoard('clien-jirum'), 2))).toBe(false);
  });

  it('serve the thumbnail of every sample post', async () => {
    const paths = BOARDS.flatMap((board) => sampleItems(board.id)).flatMap((item) =>
      item.thumbnailUrl ? new URL(item.thumbnailUrl).pathname : [],
    );
    for (const path of new Set(paths)) {
      expect(await (await get(`https://img.zod.kr${path}`)).text()).toMatch(/^<svg /);
    }
  });

  it.each(SITES)("serve a post's page at its address on $id", async (site) => {
    const post = sites.emit({
      boardId: BOARDS.find((board) => board.siteId === site.id).id,
      title: 'A fine charger',
    });
    expect(await (await get(post.url)).text()).toContain('A fine charger');
  });
});

describe('as time passes', () => {
  it('posts arrive and gain votes, but an emitted one keeps its counts', () => {
    const board = catalogueBoard('ppomppu-ppomppu');
    const store = new PostStore(false, () => new Date('2027-01-07T03:00:00Z'));
    store.emit({ title: 'charger', upvotes: 10 });
    for (let tick = 0; tick < 200; tick++) store.tick();

    const [emitted, ...arrived] = store.posts(board).toReversed();
    expect(emitted).toMatchObject({ title: 'charger', upvotes: 10, comments: 0 });
    expect(arrived.length).toBeGreaterThan(1);
    expect(arrived.some((post) => post.upvotes > 0)).toBe(true);
  });
});

it('samples include ended, spoiler and adult posts', () => {
  const items = [...sampleItems('ppomppu-ppomppu'), ...sampleItems('ruliweb-best_humor')];
  expect(['ended', 'spoiler', 'adult'].filter((mark) => !items.some((item) => item[mark]))).toEqual([]);
});
