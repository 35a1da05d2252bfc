import { aBookmark } from '../../test/app/builders';
import { expect, test } from './fixtures';
import { DEAL_TITLE, linkPath, postPath, shownPage } from './post-view';

const POST = 'https://m.clien.net/service/board/park/1';

test('a failed load says so, and Retry loads the post', async ({ app, page, sites, web }) => {
  const item = sites.emit({ title: DEAL_TITLE });
  const mend = web.answer(item.url, () => new Response('Down', { status: 500 }));
  await app.open(postPath(item));
  await expect(page.getByText("Can't load this page")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save all images' })).toBeDisabled();

  mend();
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(shownPage(page).getByRole('heading', { name: DEAL_TITLE })).toBeVisible();
});

test('a post opened offline loads by itself when the network returns', async ({
  app,
  context,
  page,
  web,
}) => {
  web.page(POST, '<p>Back online</p>');
  await app.open('/bookmarks', {
    state: { bookmarks: { items: [aBookmark({ url: POST, title: 'Later' })] } },
  });
  await context.setOffline(true);
  await page.getByText('Later').tap();
  await expect(page.getByText("Can't load this page")).toBeVisible();

  await context.setOffline(false);

  await expect(shownPage(page).getByText('Back online')).toBeVisible();
});

test('escapes in an address and markup in a title arrive as they are, also after a restart', async ({
  app,
  page,
  web,
}) => {
  const url = `${POST}?q=%EC%B6%A9%26x%3D1&p=100%25`;
  const title = '50%25 off `${1}` "</script><b>';
  web.page(url, '<p>The right page</p>');
  await app.open('/bookmarks', { state: { bookmarks: { items: [aBookmark({ url, title })] } } });
  await page.getByText(title).tap();
  await expect(shownPage(page).getByText('The right page')).toBeVisible();

  await page.reload();

  await expect(shownPage(page).getByText('The right page')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
});

test('a link with only an address follows a redirect within the site, and takes its title', async ({
  app,
  page,
  web,
}) => {
  web.answer('https://www.clien.net/1', () => Response.redirect(POST));
  web.page(POST, '<p>Moved here</p>', 'The page’s own title');

  await app.open(linkPath('https://www.clien.net/1'));

  await expect(page.getByRole('heading', { name: 'The page’s own title' })).toBeVisible();
});

test('a link to a site outside the catalogue opens nothing', async ({ app, page, web }) => {
  await app.open(linkPath('https://example.com/p/88123'));

  await expect(page.getByText("Can't open this link")).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  expect(web.requests).toEqual([]);
});

test('the same address opens from inside the app', async ({ app, page }) => {
  const url = 'https://example.com/p/88123';
  await app.open('/bookmarks', {
    state: { bookmarks: { items: [aBookmark({ url, title: 'USB-C charger' })] } },
  });

  await page.getByText('USB-C charger').tap();
  await page.getByRole('button', { name: 'Open in browser' }).tap();

  await expect.poll(() => app.openedOutside).toEqual([url]);
});

test('Share link copies the address in a browser that cannot share', async ({
  app,
  context,
  page,
  sites,
}) => {
  const item = sites.emit({ title: DEAL_TITLE });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await app.open(postPath(item));

  await page.getByRole('button', { name: 'Share link' }).tap();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(item.url);
});
