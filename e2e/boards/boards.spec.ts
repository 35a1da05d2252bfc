import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { button, DEALS, following, row, textsInOrder, untilStored } from './feed-view';

const THREE = following([DEALS, 'clien-park', 'geeknews-news']);

function boardOrder(page: Page) {
  return expect.poll(() => textsInOrder(page, /^(뽐뿌게시판|모두의공원|News)$/));
}

test('acceptance 2: a board dragged to the top is still there after a restart', async ({
  app,
  page,
  touch,
}) => {
  await app.open('/', THREE);
  await button(page, 'Edit boards').tap();
  // The list takes drags once it has measured and placed its rows, sooner than a finger can get there.
  await expect(
    page.locator('[style*="position: absolute"]', {
      has: button(page, 'News'),
      hasNot: button(page, '뽐뿌게시판'),
    }),
  ).toBeVisible();
  const third = (await button(page, 'News').boundingBox())!;
  const first = (await button(page, '뽐뿌게시판').boundingBox())!;
  const x = third.x + third.width + 28;
  await touch.drag({ x, y: third.y + third.height / 2 }, { x, y: first.y + 10 }, 400);
  await untilStored(page, 'boards', /geeknews.*ppomppu/);
  await button(page, 'Done').tap();

  await page.reload();
  await boardOrder(page).toEqual(['News', '뽐뿌게시판', '모두의공원']);
});

test('a board swiped away comes back to its place with Undo', async ({ app, page, touch }) => {
  await app.open('/', THREE);
  await button(page, 'Edit boards').tap();
  await touch.swipe(button(page, '모두의공원'), { x: -150 });
  await boardOrder(page).toEqual(['뽐뿌게시판', 'News']);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Undo').tap();
  await boardOrder(page).toEqual(['뽐뿌게시판', '모두의공원', 'News']);
});

test('boards can be moved and removed with no gesture', async ({ app, page }) => {
  await app.open('/', THREE);
  await button(page, 'Edit boards').tap();
  for (const [board, action] of [
    ['News', 'Move to top'],
    ['뽐뿌게시판', 'Move down'],
    ['모두의공원', 'Remove'],
    ['뽐뿌게시판', 'Move up'],
  ] as const) {
    await button(page, board).tap();
    await button(page, action).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await boardOrder(page).toEqual(['뽐뿌게시판', 'News']);
});

test('a dot marks a board with new posts until it is read', async ({ app, page, relay }) => {
  relay.fill(DEALS, 3);
  await app.open('/', THREE);
  const dots = page.getByRole('img', { name: 'New posts' });
  await expect(page.getByText('3 boards · 1 with new posts')).toBeVisible();

  await row(page, '뽐뿌게시판').tap();
  await expect(row(page, 'Post 1')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('3 boards', { exact: true })).toBeVisible();
  await expect(dots).toHaveCount(0);

  relay.emit({ title: 'Fresh' });
  await page.getByRole('tab', { name: 'Bookmarks' }).tap();
  await page.getByRole('tab', { name: 'Boards' }).tap();
  await expect(row(page, '뽐뿌게시판').filter({ has: dots })).toBeVisible();
});

test('the Quick menu jumps to another board, and Back still leads to Boards', async ({
  app,
  page,
  relay,
}) => {
  relay.emit({ boardId: 'clien-park', title: 'A walk in the park' });
  await app.open('/', THREE);
  await row(page, '뽐뿌게시판').tap();
  await button(page, 'Quick menu').tap();
  await expect(page.getByRole('radio', { name: '뽐뿌게시판' })).toBeChecked();

  await page.getByRole('radio', { name: '모두의공원' }).tap();
  await expect(row(page, 'A walk in the park')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').tap();
  await expect(button(page, 'Edit boards')).toBeVisible();
});
