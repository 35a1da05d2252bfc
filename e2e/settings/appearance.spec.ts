import type { Page } from '@playwright/test';

import { aBookmark, aRule, someBoards } from '../../test/app/builders';
import { expect, test } from '../support/fixtures';

const DARK_TEXT = 'rgb(233, 238, 246)';
const LIGHT_TEXT = 'rgb(16, 26, 43)';

/** The colour painted in the margin beside the cards. */
function groundColor(page: Page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(4, 500)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color !== 'rgba(0, 0, 0, 0)'),
  );
}

test('acceptance 12: with dark and the largest text chosen, every tab and the post are dark and scaled', async ({
  app,
  page,
  sites,
  touch,
}) => {
  const { title, url } = sites.emit({ title: '65W GaN 충전기' });
  await app.open('/settings', {
    state: {
      boards: { items: someBoards('clien-jirum') },
      bookmarks: { items: [aBookmark({ title, url })] },
      rules: { items: [aRule()] },
    },
  });
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await touch.swipe(page.getByRole('slider', { name: 'Text size' }), { x: 130 });
  await expect(page.getByText('150%')).toBeVisible();

  const bodyTextByTab = { Settings: 'Block ads', Boards: '알뜰구매', Alerts: 'charger', Bookmarks: title };
  for (const [name, text] of Object.entries(bodyTextByTab)) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByText(text, { exact: true })).toHaveCSS('font-size', '24px');
    await expect(page.getByText(text, { exact: true })).toHaveCSS('color', DARK_TEXT);
    await expect(page.getByRole('heading', { name, exact: true })).toHaveCSS('font-size', '26px');
    expect(await groundColor(page)).toBe('rgb(11, 17, 28)');
  }

  await page.getByText(title, { exact: true }).tap();
  const paragraph = page.frameLocator('iframe[title="Post"]').locator('article p').first();
  await expect(paragraph).toHaveCSS('font-size', '21px');
  await expect(paragraph).toHaveCSS('color', /^rgb\(2\d\d, 2\d\d, 2\d\d\)$/);
});

test('a keyboard steps through all five sizes, and the choice survives a restart', async ({ app, page }) => {
  await app.open('/settings', { state: { settings: { textScale: 1.5 } } });
  const sample = page.getByText('65W GaN 충전기 50% off');
  for (const size of ['20.8px', '18.4px', '16px', '13.6px']) {
    await page.getByRole('button', { name: 'Smaller text' }).press('Enter');
    await expect(sample).toHaveCSS('font-size', size);
  }
  await page.reload();
  await expect(sample).toHaveCSS('font-size', '13.6px');
});

test('"System" follows the phone live, and a chosen theme does not', async ({ app, page }) => {
  await app.open('/settings');
  const label = page.getByText('Block ads');
  await expect(label).toHaveCSS('color', LIGHT_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(label).toHaveCSS('color', DARK_TEXT);
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(label).toHaveCSS('color', LIGHT_TEXT);
});

test('a site that was allowed ads is listed, and can be blocked again', async ({ app, page }) => {
  await app.open('/settings', { state: { settings: { adsAllowedSiteIds: ['clien'] } } });
  await page.getByRole('button', { name: 'Block ads on Clien again' }).tap();
  await expect(page.getByText('Ads are allowed on')).toBeHidden();
});
