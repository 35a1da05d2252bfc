import { findBoard } from '@kkachi/contract/catalogue';
import { expect, it } from 'vitest';

import { rss, startSite } from './scripted-site';

const link = (number) => `https://bbs.ruliweb.com/market/board/1020/read/${number}`;

async function startRuliweb(state) {
  const site = await startSite({
    pages(request, response) {
      if (request.url.endsWith('/rss')) {
        if (!state.feed) return response.writeHead(500).end();
        return response.end(
          rss(Object.entries(state.feed).map(([number, title]) => ({ title, link: link(number) }))),
        );
      }
      const rows = Object.entries(state.list).map(
        ([number, title]) =>
          `<tr class="table_body"><td><a class="subject_link" href="${link(number)}">${title}</a></td>` +
          '<td class="recomd">12</td><td class="time">16:26</td></tr>',
      );
      response.end(`<table class="board_list_table">${rows.join('')}</table>`);
    },
  });
  return Object.assign(site, {
    posts: async (page = 1) => (await site.source.list(findBoard('ruliweb-1020'), page, 'polling')).posts,
    feedRequests: () => site.asked.filter(({ url }) => url.endsWith('/rss')).length,
  });
}

it('completes a cut title from the feed, and keeps the counts of the list', async () => {
  const site = await startRuliweb({ list: { 1: 'Anker 65W...' }, feed: { 1: 'Anker 65W charger' } });
  expect(await site.posts()).toMatchObject([{ title: 'Anker 65W charger', titleCut: false, upvotes: 12 }]);
});

it('asks for the feed only for a title that it has not seen, and remembers those that left it', async () => {
  const state = { list: { 1: 'Anker 65W...' }, feed: { 1: 'Anker 65W charger' } };
  const site = await startRuliweb(state);
  await site.posts();
  await site.posts();
  expect(site.feedRequests()).toBe(1);

  state.list[2] = 'Samsung 990...';
  state.feed = { 2: 'Samsung 990 SSD' };
  expect(await site.posts()).toMatchObject([{ title: 'Anker 65W charger' }, { title: 'Samsung 990 SSD' }]);
  state.list[3] = 'Long gone...';
  expect((await site.posts(2)).map((post) => post.titleCut)).toEqual([false, false, true]);
  expect(site.feedRequests()).toBe(2);
});

it('gives the list as it is while the feed fails, and tries the feed again after a rest', async () => {
  const state = { list: { 1: 'Anker 65W...' }, feed: null };
  const site = await startRuliweb(state);
  await site.posts();
  expect(await site.posts()).toMatchObject([{ title: 'Anker 65W...', titleCut: true }]);
  expect(site.feedRequests()).toBe(1);

  state.feed = { 1: 'Anker 65W charger' };
  site.time += 60_000;
  expect(await site.posts()).toMatchObject([{ title: 'Anker 65W charger' }]);
});

it('sees an edit past the cut within five minutes', async () => {
  const state = { list: { 1: 'Anker 65W...' }, feed: { 1: 'Anker 65W charger' } };
  const site = await startRuliweb(state);
  await site.posts();
  state.feed = { 1: 'Anker 65W charger and cable' };
  site.time += 5 * 60_000;
  expect(await site.posts()).toMatchObject([{ title: 'Anker 65W charger and cable' }]);
});
