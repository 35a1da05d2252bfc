import { BOARDS } from '@kkachi/contract/catalogue';

import { expect, test } from '../support/fixtures';
import { settle } from '../support/hold-still';
import { button, DEALS, DEALS_PATH, following, row, scrollTo, topOf } from './feed-view';

test.beforeEach(({ relay, sites }) => {
  const { url } = sites.emit({ title: 'Any post' });
  relay.fill(DEALS, 100, () => ({ url }));
});

test('acceptance 7: a swipe from the left edge returns to the same place, with the post dimmed', async ({
  app,
  page,
  relay,
  touch,
}) => {
  await app.open(DEALS_PATH);
  await scrollTo(page, 'Post 30');
  const top = await topOf(page, 'Post 33');
  await row(page, 'Post 33').tap();
  await expect(
    page.frameLocator('iframe[title="Post"]').getByRole('heading', { name: 'Any post' }),
  ).toBeVisible();
  await settle(page);
  await touch.swipe({ x: 6, y: 420 }, { x: 280 });

  await expect(page.locator('iframe[title="Post"]')).toHaveCount(0);
  await expect.poll(() => topOf(page, 'Post 33')).toBeCloseTo(top, -1);
  const colourOf = (title: string) =>
    row(page, title)
      .getByText(title)
      .evaluate((text) => getComputedStyle(text).color);
  expect(await colourOf('Post 33')).not.toBe(await colourOf('Post 34'));
  expect(relay.calls().filter(({ path }) => path.includes('page=5'))).toEqual([]);
});

test('a board keeps its place across the Quick menu, and offers what has come since', async ({
  app,
  page,
  relay,
}) => {
  await app.open(DEALS_PATH, following([DEALS, 'clien-park']));
  await scrollTo(page, 'Post 30');
  for (const title of ['New 1', 'New 2', 'New 3']) relay.emit({ title });
  for (const name of ['모두의공원', '뽐뿌게시판']) {
    await button(page, 'Quick menu').tap();
    await page.getByRole('radio', { name }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(button(page, 'New posts')).toBeVisible();
  await expect(row(page, 'Post 31')).toBeInViewport();

  await button(page, 'New posts').tap();
  await expect(row(page, 'New 3')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Refresh')).toBeInViewport();
  await expect(button(page, 'New posts')).toBeHidden();
});

test('a feed keeps its place when the text size changes, also from inside a post', async ({ app, page }) => {
  await app.open(DEALS_PATH);
  await scrollTo(page, 'Post 30');
  await app.changeSettings({ textScale: 1.5 });
  await expect(page.getByText('Post 31')).toHaveCSS('font-size', '24px');
  await expect(row(page, 'Post 30')).toBeInViewport();
  expect(await topOf(page, 'Post 30')).toBeLessThan(200);

  await row(page, 'Post 31').tap();
  await page.locator('iframe[title="Post"]').waitFor();
  await app.changeSettings({ textScale: 0.85 });
  await button(page, 'Back').tap();
  await expect(row(page, 'Post 30')).toBeInViewport();
  expect(await topOf(page, 'Post 30')).toBeLessThan(200);
});

test('a long list of boards keeps its place across a visit and a change of text size', async ({
  app,
  page,
}) => {
  await app.open('/', following(BOARDS.slice(0, 60).map(({ id }) => id)));
  await scrollTo(page, '싱글벙글');
  await row(page, '특가').tap();
  await button(page, 'Back').tap();
  await expect(row(page, '싱글벙글')).toBeInViewport();

  await app.changeSettings({ textScale: 1.5 });
  await expect(page.getByText('특가')).toHaveCSS('font-size', '24px');
  await expect(row(page, '싱글벙글')).toBeInViewport();
  expect(await topOf(page, '싱글벙글')).toBeLessThan(110);
});
