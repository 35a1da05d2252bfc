import { SHOP_LINK } from '../../dev/sites/post-pages/post-page';
import { expect, test } from './fixtures';
import { DEAL_TITLE, linkPath, postPath, shownPage } from './post-view';

const POST = 'https://m.clien.net/service/board/park/1';
const NEXT_POST = 'https://m.clien.net/service/board/park/2';
const SHOP = 'https://shop.example/item/1';
const FAR_DOWN = '<div style="height:3000px"></div>';

test('a tapped shop link opens outside unchanged, though its host is on the ad list', async ({
  app,
  page,
  sites,
}) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })));

  await shownPage(page).locator('a.shop').tap();

  await expect.poll(() => app.openedOutside).toEqual([SHOP_LINK]);
  await expect(shownPage(page).getByRole('heading', { name: DEAL_TITLE })).toBeVisible();
});

test("a site's own redirect to a shop opens outside, and the reader keeps their place", async ({
  app,
  page,
  web,
}) => {
  web.page(POST, `${FAR_DOWN}<a href="/buy/1">Buy</a>`);
  web.answer('https://m.clien.net/buy/1', () => Response.redirect(SHOP));
  await app.open(linkPath(POST));

  await shownPage(page).getByRole('link').tap();

  await expect.poll(() => app.openedOutside).toEqual(['https://m.clien.net/buy/1']);
  await expect(shownPage(page).getByRole('link')).toBeInViewport();
});

test('an intent link opens its web fallback', async ({ app, page, web }) => {
  const fallback = `S.browser_fallback_url=${encodeURIComponent(SHOP)}`;
  web.page(
    POST,
    `<a href="intent://item/1#Intent;scheme=shop;package=example.shop;${fallback};end">In the app</a>`,
  );
  await app.open(linkPath(POST));

  await shownPage(page).getByRole('link').tap();

  await expect.poll(() => app.openedOutside).toEqual([SHOP]);
});

test('a link within the site opens in place, and Back finds the post as it was left', async ({
  app,
  page,
  web,
}) => {
  web.page(POST, `${FAR_DOWN}<a href="${NEXT_POST}">Part two</a>`, 'First');
  web.page(NEXT_POST, '<p>The sequel</p>', 'Second');
  await app.open(linkPath(POST));

  await shownPage(page).getByRole('link').tap();
  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('heading', { name: 'First' })).toBeVisible();
  await expect(shownPage(page).getByRole('link')).toBeInViewport();
  expect(web.requests).toEqual([POST, NEXT_POST]);
});

test('with no tap, a page can open nothing, by script or by message', async ({ app, page, web }) => {
  const script = `
    open('${SHOP}');
    document.querySelector('#shop').click();
    parent.postMessage(JSON.stringify({ type: 'link', url: '${SHOP}', nonce: 'guess' }), '*');`;
  web.page(
    POST,
    `<a id="shop" href="${SHOP}"></a><a href="${SHOP}?tapped">Buy</a><script>${script}</script>`,
  );
  await app.open(linkPath(POST));

  await shownPage(page).getByText('Buy').tap();

  await expect.poll(() => app.openedOutside).toEqual([`${SHOP}?tapped`]);
});

test('a page that gets away from its frame is put back', async ({ app, page, web }) => {
  web.page(POST, '<p>Still here</p>');
  await app.open(linkPath(POST));

  await shownPage(page)
    .getByText('Still here')
    .evaluate(() => void setTimeout(() => location.assign('about:blank')));

  await expect.poll(() => web.requests).toEqual([POST, POST]);
  await expect(shownPage(page).getByText('Still here')).toBeVisible();
});
