import { aHistory, anAlert, someBoards } from '../../test/app/builders';
import { expect, test } from './fixtures';
import { bookmarkOf, DEAL_TITLE, postPath, shownPage } from './post-view';

const EDGE = { x: 6, y: 420 };

test('check 7: a swipe from the left edge returns to the feed, at the same place', async ({
  app,
  page,
  relay,
  sites,
  touch,
}) => {
  const { url } = sites.emit({ title: DEAL_TITLE });
  relay.fill('ppomppu-ppomppu', 20, () => ({ url }));
  await app.open('/board/ppomppu-ppomppu', { state: { boards: { items: someBoards('ppomppu-ppomppu') } } });
  await touch.drag(page.getByText('Post 7', { exact: true }), { x: 200, y: 150 });
  const row = page.getByText('Post 12', { exact: true });
  await expect(row).toBeInViewport();
  const place = await row.boundingBox();
  await touch.tap(row);
  await expect(shownPage(page).getByRole('heading', { name: DEAL_TITLE })).toBeVisible();

  await touch.swipe(EDGE, { x: 220 });

  await expect(page).toHaveURL(/\/board\/ppomppu-ppomppu$/);
  await expect(page.locator('iframe')).toHaveCount(0);
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('the post follows the finger over the screen it came from, and returns if let go early', async ({
  app,
  page,
  sites,
  touch,
}) => {
  await app.open('/bookmarks', {
    state: { bookmarks: { items: [bookmarkOf(sites.emit({ title: DEAL_TITLE }))] } },
  });
  await touch.tap(page.getByText(DEAL_TITLE));
  await shownPage(page).locator('article').waitFor();
  const left = async () => (await page.locator('iframe').boundingBox())?.x;

  const finger = await touch.press(EDGE);
  await finger.moveTo({ x: 240, y: 420 });
  await expect.poll(left).toBe(240 - EDGE.x);
  await expect(page.getByText('1 saved post')).toBeVisible();
  await finger.moveTo({ x: 30, y: 420 });
  await finger.lift();
  await expect.poll(left).toBe(0);
  await expect(page.getByText('1 saved post')).toBeHidden();

  await touch.swipe({ x: 120, y: 420 }, { x: 220 });
  await expect.poll(left).toBe(0);

  await touch.swipe(EDGE, { x: 220 });
  await expect(page).toHaveURL(/\/bookmarks$/);
});

test('a post opened from the alert history closes onto it', async ({ app, page, sites, touch }) => {
  const { url, title } = sites.emit({ title: DEAL_TITLE });
  await app.open('/alerts', { state: { alerts: aHistory([anAlert({ url, title })]) } });
  await touch.tap(page.getByText(title));
  await shownPage(page).locator('article').waitFor();

  await touch.swipe(EDGE, { x: 220 });

  await expect(page).toHaveURL(/\/alerts$/);
});

test('a post opened by a link closes onto the Boards tab', async ({ app, page, sites, touch }) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })));
  await shownPage(page).locator('article').waitFor();

  await touch.swipe(EDGE, { x: 220 });

  await expect(page.getByRole('tab', { name: 'Boards', selected: true })).toBeVisible();
});

test('a double tap opens a post once', async ({ app, page, sites }) => {
  await app.open('/bookmarks', {
    state: { bookmarks: { items: [bookmarkOf(sites.emit({ title: DEAL_TITLE }))] } },
  });
  await page.getByText(DEAL_TITLE).evaluate((row: HTMLElement) => [row.click(), row.click()]);
  await shownPage(page).locator('article').waitFor();

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page).toHaveURL(/\/bookmarks$/);
});
