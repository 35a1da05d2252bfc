import { BOARDS } from '@kkachi/contract/catalogue';

import { expect, test } from '../support/fixtures';
import { button, following, textsInOrder } from './feed-view';

test('acceptance 1: two boards added to a fresh install appear in the order added', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No boards yet')).toBeVisible();
  await button(page, 'Add boards').tap();
  await page.getByRole('switch', { name: '알뜰구매' }).tap();
  await page.getByRole('switch', { name: '뽐뿌게시판' }).tap();
  await button(page, 'Back').tap();

  await expect(page.getByText('2 boards', { exact: true })).toBeVisible();
  await expect.poll(() => textsInOrder(page, /^(알뜰구매|뽐뿌게시판)$/)).toEqual(['알뜰구매', '뽐뿌게시판']);
});

test('the filter finds 뽐뿌 and ppomppu alike, in both groups', async ({ app, page }) => {
  await app.open('/catalogue');
  for (const name of ['뽐뿌', 'PPOMPPU']) {
    await page.getByRole('textbox').fill('no such site');
    await expect(page.getByText('No board matches')).toBeVisible();
    await page.getByRole('textbox').fill(name);
    await expect(page.getByRole('switch')).toHaveCount(
      BOARDS.filter(({ siteId }) => siteId === 'ppomppu').length,
    );
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Hot deals', 'Boards']);
  }
});

test('a failing board is marked', async ({ app, page, relay }) => {
  relay.setFailing('arca-hotdeal');
  await app.open('/catalogue');
  await expect(page.getByRole('switch', { name: 'Temporarily unavailable' })).toContainText('핫딜 채널');
});

test('a 61st board is refused with the reason, and fits once another is removed', async ({ app, page }) => {
  await app.open('/catalogue', following(BOARDS.slice(1, 61).map(({ id }) => id)));
  const another = page.getByRole('switch', { name: '뽐뿌게시판' });
  await another.tap();
  await expect(page.getByText('You can have up to 60 boards')).toBeVisible();
  await button(page, 'Close').tap();
  await expect(another).not.toBeChecked();

  await page.getByRole('switch', { name: '해외뽐뿌' }).tap();
  await another.tap();
  await expect(another).toBeChecked();
});

test('a request is checked, kept when it cannot be sent, and then sent', async ({ app, page, relay }) => {
  await app.open('/catalogue');
  await page.getByRole('textbox').fill('zod');
  await page.getByRole('link', { name: 'Request a community' }).tap();
  await page.getByLabel('Board address').fill('knitting');
  await button(page, 'Send request').tap();
  await expect(page.getByRole('alert')).toHaveText([/site’s name/, /Enter a web address/]);

  const reconnect = relay.disturb({ kind: 'drop' });
  await page.getByLabel('Site name').fill('뜨개마을');
  await page.getByLabel('Board address').fill('knit.example/free');
  await button(page, 'Send request').tap();
  await expect(page.getByText('Your request was not sent')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();

  reconnect();
  await button(page, 'Send request').tap();
  await expect(page.getByText('Request sent')).toBeVisible();
  expect(relay.requests()).toEqual([{ siteName: '뜨개마을', boardAddress: 'https://knit.example/free' }]);
  await button(page, 'Done').tap();
  await expect(page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();
});
