import { findBoard } from '@kkachi/contract/catalogue';

import { sampleItems } from '../../dev/sites/sample-items';
import { expect, test } from '../support/fixtures';
import { button, DEALS, DEALS_PATH, following, row, scrollTo, textsInOrder, untilStored } from './feed-view';

test('the cache shows at once, then the fresh posts above a line', async ({ app, page, relay }) => {
  relay.fill(DEALS, 2);
  await app.open(DEALS_PATH, following([DEALS]));
  await untilStored(page, 'cache', 'Post 2');
  await untilStored(page, 'boards', 'ppomppu:');

  relay.emit({ title: 'Fresh' });
  const answer = relay.disturb({ kind: 'stall', path: '/posts' });
  await page.reload();
  const shown = expect.poll(() => textsInOrder(page, /^(Post \d|Fresh|New since your last visit)$/));
  await shown.toEqual(['Post 1', 'Post 2']);
  answer();
  await shown.toEqual(['Fresh', 'New since your last visit', 'Post 1', 'Post 2']);
});

test('Refresh brings new posts into view', async ({ app, page, relay }) => {
  relay.fill(DEALS, 20);
  await app.open(DEALS_PATH);
  await expect(row(page, 'Post 1')).toBeVisible();
  for (const title of ['New 1', 'New 2', 'New 3']) relay.emit({ title });
  await button(page, 'Refresh').tap();
  await expect(row(page, 'New 3')).toBeInViewport({ ratio: 1 });
});

test('no row repeats when pages shift, and the last page ends with the site', async ({
  app,
  page,
  relay,
}) => {
  relay.fill(DEALS, 23);
  const answer = relay.disturb({ kind: 'stall', path: 'page=2' });
  await app.open(DEALS_PATH);
  await scrollTo(page, 'Post 10');
  for (const title of ['New 1', 'New 2']) relay.emit({ title });
  answer();

  await page.getByRole('link', { name: 'More on the site' }).scrollIntoViewIfNeeded();
  await expect
    .poll(() => textsInOrder(page, /^Post (19|2\d)$/))
    .toEqual([19, 20, 21, 22, 23].map((n) => `Post ${n}`));
  await page.getByRole('link', { name: 'More on the site' }).tap();
  await expect.poll(() => app.openedOutside).toContain(findBoard(DEALS)!.url);
});

test('an ended deal is marked, and a count that a site lacks is left out', async ({ app, page, relay }) => {
  relay.emit({ title: 'Gone', ended: true });
  relay.emit({ boardId: 'theqoo-hot', title: 'Chat', comments: 7 });
  await app.open(DEALS_PATH);
  await expect(row(page, 'Gone')).toHaveAccessibleName(/Gone Ended 0 upvotes 0 comments/);
  await app.reopen('/board/theqoo-hot');
  await expect(row(page, 'Chat')).toHaveAccessibleName(/^Chat 7 comments/);
});

test('a thumbnail carries its site’s Referer, and a broken one leaves no hole', async ({
  app,
  page,
  relay,
}) => {
  const { thumbnailUrl } = sampleItems(DEALS).find((post) => post.thumbnailUrl)!;
  relay.emit({ title: 'Pictured', thumbnailUrl });
  relay.emit({ title: 'Broken', thumbnailUrl: 'https://img.ppomppu.co.kr/thumbnails/missing.svg' });
  relay.emit({ title: 'Plain' });
  await app.open(DEALS_PATH);

  const picture = row(page, 'Pictured').locator('img');
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  expect(new URL((await picture.getAttribute('src'))!).searchParams.get('referer')).toBe(
    findBoard(DEALS)!.url,
  );
  const widthOf = async (title: string) => (await page.getByText(title).boundingBox())!.width;
  await expect.poll(() => widthOf('Broken')).toBe(await widthOf('Plain'));
  expect(await widthOf('Pictured')).toBeLessThan(await widthOf('Plain'));
});

test('All deals merges my deal boards, by newest or hottest', async ({ app, page, relay }) => {
  const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
  relay.emit({ title: 'Deal A', upvotes: 5, postedAt: minutesAgo(1) });
  relay.emit({ boardId: 'clien-jirum', title: 'Deal B', upvotes: 80, postedAt: minutesAgo(2) });
  relay.emit({ title: 'Deal C', upvotes: 20, postedAt: minutesAgo(3) });
  relay.emit({ boardId: 'zod-deal', title: 'Deal of a board not followed' });
  await app.open('/', following([DEALS, 'clien-jirum', 'clien-park']));
  await row(page, 'All deals').tap();

  const deals = expect.poll(() => textsInOrder(page, /^Deal /));
  await deals.toEqual(['Deal A', 'Deal B', 'Deal C']);
  await expect(row(page, 'Deal B')).toContainText('Clien');
  await page.getByRole('radio', { name: 'Hottest' }).tap();
  await deals.toEqual(['Deal B', 'Deal C', 'Deal A']);
});

test('a site’s page reaches a feed through the real relay', async ({ app, page, sites, realRelay }) => {
  sites.emit({ boardId: 'clien-park', title: '첫눈 오는 날의 산책', upvotes: 12, comments: 3 });
  await app.open('/board/clien-park', { relayUrl: (await realRelay()).url });
  await expect(row(page, '첫눈 오는 날의 산책')).toHaveAccessibleName(/12 upvotes 3 comments/);
});
