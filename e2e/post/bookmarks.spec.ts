import type { Page } from '@playwright/test';

import { manyBookmarks } from '../../test/app/builders';
import { settle } from '../support/hold-still';
import { expect, test } from './fixtures';
import { DEAL_TITLE, postPath } from './post-view';

async function storedBookmarks(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => localStorage.getItem('kkachi:bookmarks'));
  return JSON.parse(text!).state.items.map(({ title }: { title: string }) => title);
}

test('check 8: a bookmarked post appears in Bookmarks, and a swipe removes it', async ({
  app,
  page,
  sites,
  touch,
}) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })));
  await touch.tap(page.getByRole('button', { name: 'Bookmark', exact: true }));
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
  await touch.tap(page.getByRole('button', { name: 'Back' }));
  await touch.tap(page.getByRole('tab', { name: 'Bookmarks' }));
  await expect(page.getByText(DEAL_TITLE)).toBeVisible();
  await page.reload();

  await touch.swipe(page.getByText(DEAL_TITLE), { x: -170 });

  await expect(page.getByText('No bookmarks')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No bookmarks')).toBeVisible();
});

test('offline, Undo returns a bookmark to its place', async ({ app, context, page, touch }) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(3) } } });
  await context.setOffline(true);
  const top = async (title: string) => (await page.getByText(title).boundingBox())?.y;
  const place = await top('Saved 2');

  // Not a flick, after which Chromium takes the next tap to mean "stop".
  await touch.drag(page.getByText('Saved 2'), { x: 20, y: place! });
  await expect.poll(() => top('Saved 3')).toBe(place);
  await expect(page.getByText('Saved 3')).toBeInViewport({ ratio: 1 });
  await touch.tap(page.getByRole('button', { name: 'Undo' }));

  await expect.poll(() => top('Saved 2')).toBe(place);
  await expect(page.getByText('Saved 2')).toBeInViewport({ ratio: 1 });
});

test('a swipe removes its own bookmark, though the one above goes meanwhile', async ({
  app,
  page,
  touch,
}) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(40) } } });
  const finger = await touch.press(page.getByText('Saved 2', { exact: true }));
  await finger.moveTo({ x: 20, y: 260 });
  await page.getByRole('button', { name: 'Remove bookmark: Saved 1', exact: true }).dispatchEvent('click');
  await settle(page);
  await finger.lift();

  await expect
    .poll(() => storedBookmarks(page))
    .toEqual(
      manyBookmarks(40)
        .slice(2)
        .map(({ title }) => title),
    );
});

test('a swipe removes nothing once its row shows another bookmark', async ({ app, page, touch }) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(40) } } });
  const finger = await touch.press(page.getByText('Saved 2', { exact: true }));
  await finger.moveTo({ x: 150, y: 260 });
  await page.getByRole('textbox').fill('3');
  await expect(page.getByText('Saved 2', { exact: true })).toBeHidden();
  await finger.moveTo({ x: 5, y: 260 });
  await finger.lift();
  await settle(page);

  await expect(page.getByText('of 40 saved posts')).toBeVisible();
});

test('Undo brings the first bookmark of a long list back into view', async ({ app, page }) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(40) } } });
  await page.getByRole('button', { name: 'Remove bookmark: Saved 1', exact: true }).tap();
  await settle(page);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await settle(page);

  await expect(page.getByText('Saved 1', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the list keeps its place when the text grows', async ({ app, page }) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(200) } } });
  const topRow = () =>
    page.evaluate(() => Number(/Saved (\d+)/.exec(document.elementFromPoint(20, 150)!.textContent)?.[1]));
  await page.getByText('Saved 3', { exact: true }).hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(topRow).toBeGreaterThan(30);
  await settle(page);
  const before = await topRow();

  await app.changeSettings({ textScale: 1.5 });

  await expect(page.getByText(`Saved ${before + 1}`, { exact: true })).toHaveCSS('font-size', '24px');
  await expect(page.getByText(`Saved ${before + 1}`, { exact: true })).toBeInViewport();
});

test('5,000 bookmarks draw only a screenful, and the oldest can be found and removed', async ({
  app,
  page,
}) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(5000) } } });
  await expect(page.getByText('Saved 1', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Saved \d+$/).count()).toBeLessThan(50);

  await page.getByRole('textbox', { name: 'Search bookmarks' }).fill('5000 saved');
  await page.getByRole('button', { name: 'Remove bookmark: Saved 5000' }).tap();
  await page.getByRole('button', { name: 'Show all bookmarks' }).tap();

  await expect(page.getByText('4,999 saved posts')).toBeVisible();
});
