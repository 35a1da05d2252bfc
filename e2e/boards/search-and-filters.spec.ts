import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { button, DEALS, DEALS_PATH, following, row, textsInOrder } from './feed-view';

async function search(page: Page, query: string) {
  await page.getByRole('textbox', { name: 'Search this board' }).fill(query);
  await page.keyboard.press('Enter');
}

test('acceptance 9: only a searchable board has a search icon', async ({ app, page }) => {
  await app.open('/', following([DEALS, 'clien-jirum']));
  await row(page, '알뜰구매').tap();
  await expect(button(page, 'Quick menu')).toBeVisible();
  await expect(button(page, 'Search')).toHaveCount(0);

  await button(page, 'Back').tap();
  await row(page, '뽐뿌게시판').tap();
  await expect(button(page, 'Search')).toBeVisible();
});

test('search needs two characters, and filters its results', async ({ app, page, relay }) => {
  relay.emit({ title: '햅쌀 10kg 1+1' });
  relay.emit({ title: '햅쌀 막걸리 1+1', adult: true });
  relay.emit({ title: '보조배터리' });
  await app.open(DEALS_PATH);
  await button(page, 'Search').tap();
  await search(page, '쌀');
  await expect(page.getByRole('alert')).toHaveText('Type at least 2 characters');

  await search(page, '1+1');
  await expect.poll(() => textsInOrder(page, /^(햅쌀|보조)/)).toEqual(['햅쌀 10kg 1+1']);
  expect(relay.calls().filter(({ path }) => path.includes('/search'))).toHaveLength(1);
  await button(page, '1 hidden').tap();
  await expect(row(page, '햅쌀 막걸리 1+1')).toBeVisible();

  await search(page, '타임머신');
  await expect(page.getByText('No results')).toBeVisible();
});

test('the hidden chip reveals posts until the app is restarted', async ({ app, page, relay }) => {
  relay.emit({ title: 'Post: adult', adult: true });
  relay.emit({ title: 'Post: tagged', spoiler: true });
  relay.emit({ title: 'Post: the FINALE' });
  relay.emit({ title: 'Post: harmless' });
  await app.open(DEALS_PATH, following([DEALS], { settings: { spoilerKeywords: ['finale'] } }));
  const posts = page.getByText(/^Post: /);
  await expect(posts).toHaveText(['Post: harmless']);

  await button(page, '3 hidden').tap();
  await expect(row(page, 'Post: adult')).toContainText('Adult');
  await button(page, 'Back').tap();
  await row(page, '뽐뿌게시판').tap();
  await expect(posts).toHaveCount(4);

  await page.reload();
  await expect(posts).toHaveText(['Post: harmless']);
});

test('pages whose posts are all hidden still page on', async ({ app, page, relay }) => {
  relay.fill(DEALS, 101, (index) => ({ adult: index !== 45 && index !== 100 }));
  await app.open(DEALS_PATH);
  await expect.poll(() => textsInOrder(page, /^Post \d+$/)).toEqual(['Post 46', 'Post 101']);
  await expect(button(page, '99 hidden')).toBeVisible();
});

test('a board that is hidden page after page asks before reading on', async ({ app, page, relay }) => {
  relay.fill(DEALS, 161, (index) => ({ adult: index < 160 }));
  await app.open(DEALS_PATH);
  await expect(button(page, 'Load more')).toBeVisible();
  await expect(button(page, '120 hidden')).toBeVisible();
  await button(page, 'Load more').tap();
  await expect(row(page, 'Post 161')).toBeVisible();
});
