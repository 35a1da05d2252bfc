import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';
import { DEAL_TITLE, postPath, shownPage } from './post-view';

const DARK_GROUND = 'rgb(11, 17, 28)';

/** From 0 for black to 255 for white. */
function brightness(element: Locator, property: 'color' | 'backgroundColor') {
  return element.evaluate((node, name) => {
    const [red = 0, green = 0, blue = 0] = getComputedStyle(node)
      [name].match(/[\d.]+/g)!
      .map(Number);
    return (red + green + blue) / 3;
  }, property);
}

test('check 12: in dark mode at the largest size, the post is dark and its text scaled', async ({
  app,
  page,
  sites,
}) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })), {
    state: { settings: { theme: 'dark', textScale: 1.5 } },
  });
  const post = shownPage(page);
  const paragraph = post.locator('article p').first();

  await expect(paragraph).toHaveCSS('font-size', '21px');
  await expect.poll(() => brightness(paragraph, 'color')).toBeGreaterThan(180);
  await expect.poll(() => brightness(post.locator('body'), 'backgroundColor')).toBeLessThan(40);
  await expect(post.getByAltText('Photo 1')).toHaveCSS('filter', 'none');
  await expect(post.locator('#comments li').nth(3)).toHaveCSS('font-size', '21px');
  await expect(page.getByText('Share link')).toHaveCSS('font-size', '14.3px');
  expect(await brightness(page.getByRole('toolbar').locator('..'), 'backgroundColor')).toBeLessThan(40);
});

test('the sheet changes size and theme with no reload, and changes them back', async ({
  app,
  page,
  sites,
  t,
  web,
}) => {
  const item = sites.emit({ title: DEAL_TITLE });
  await app.open(postPath(item));
  const paragraph = shownPage(page).locator('article p').first();
  await expect(paragraph).toHaveCSS('font-size', '14px');

  await page.getByRole('button', { name: 'Text size and theme' }).tap();
  await page.getByRole('button', { name: t('settings.textSize.larger') }).tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(paragraph).toHaveCSS('font-size', '16.1px');
  await expect.poll(() => brightness(paragraph, 'color')).toBeGreaterThan(180);

  await page.getByRole('button', { name: t('settings.textSize.smaller') }).tap();
  await page.getByRole('radio', { name: 'System' }).tap();
  await expect(paragraph).toHaveCSS('font-size', '14px');
  await expect(paragraph).toHaveCSS('color', 'rgb(34, 34, 34)');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => brightness(paragraph, 'color')).toBeGreaterThan(180);
  expect(web.requests.filter((url) => url === item.url)).toHaveLength(1);
});

test("the text size applies on top of the system's font scale", async ({ app, page, sites }) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })), { state: { settings: { textScale: 1.5 } } });

  await page.evaluate(() => {
    document.documentElement.style.fontSize = '32px';
    window.dispatchEvent(new Event('resize'));
  });

  await expect(shownPage(page).locator('article p').first()).toHaveCSS('font-size', '42px');
});

test('nothing is white while a post loads, and settings changed meanwhile reach it', async ({
  app,
  page,
  sites,
  web,
}) => {
  const item = sites.emit({ title: DEAL_TITLE });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  web.answer(item.url, () => released.then(() => fetch(item.url.replace('https:/', sites.origin))));
  await app.open(postPath(item), { state: { settings: { theme: 'dark' } } });
  await expect(page.getByRole('progressbar', { name: 'Loading the post' })).toBeVisible();

  await expect(page.locator('iframe')).toHaveCSS('background-color', DARK_GROUND);
  await expect(shownPage(page).locator('html')).toHaveCSS('background-color', DARK_GROUND);
  await app.changeSettings({ textScale: 1.5 });
  release();

  await expect(shownPage(page).locator('article p').first()).toHaveCSS('font-size', '21px');
  await expect(page.getByRole('progressbar')).toBeHidden();
});
