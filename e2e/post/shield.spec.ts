import { AD_ADDRESSES } from '../../dev/sites/post-pages/ads';
import { expect, test } from './fixtures';
import { bookmarkOf, DEAL_TITLE, postPath, shownPage } from './post-view';

const AD_HOSTS = Object.values(AD_ADDRESSES).map((address) => new URL(address).host);

function adHostsIn(requests: string[]) {
  return AD_HOSTS.filter((host) => requests.some((url) => new URL(url).host === host));
}

test('the shield counts and lists what was stopped, and Settings keeps the total', async ({
  app,
  page,
  sites,
  web,
}) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })));

  await page.getByRole('button', { name: 'Ad blocking: 4 requests stopped' }).tap();

  for (const host of AD_HOSTS) await expect(page.getByRole('dialog').getByText(host)).toBeVisible();
  expect(adHostsIn(web.requests)).toEqual([]);
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('4 requests stopped')).toBeVisible();
});

test('allowing ads on one site lets them through there, and nowhere else', async ({
  app,
  page,
  sites,
  web,
}) => {
  const item = sites.emit({ title: DEAL_TITLE });
  await app.open(postPath(item));
  await page.getByRole('button', { name: /^Ad blocking/ }).tap();

  await page.getByRole('switch', { name: /Allow ads on Ppomppu/ }).tap();

  await expect(shownPage(page).getByAltText('Ad').first()).toBeVisible();
  await expect.poll(() => adHostsIn(web.requests)).toEqual(AD_HOSTS);

  await app.reopen(postPath(sites.emit({ boardId: 'clien-jirum', title: 'Elsewhere' })));
  await expect(page.getByRole('button', { name: 'Ad blocking: 4 requests stopped' })).toBeVisible();

  await app.reopen(postPath(item));
  await page.getByRole('button', { name: 'Ad blocking: Ads are allowed here' }).tap();
  await page.getByRole('switch', { checked: true }).tap();
  await expect(page.getByRole('dialog').getByText('4 requests stopped')).toBeVisible();
});

test('the Settings switch turns blocking off, and the shield turns it on again', async ({
  app,
  page,
  sites,
  web,
}) => {
  await app.open('/settings', {
    state: { bookmarks: { items: [bookmarkOf(sites.emit({ title: DEAL_TITLE }))] } },
  });

  await page.getByRole('switch', { name: /Block ads|Ad blocking/ }).tap();
  await page.getByRole('tab', { name: 'Bookmarks' }).tap();
  await page.getByText(DEAL_TITLE).tap();

  await expect.poll(() => adHostsIn(web.requests)).toEqual(AD_HOSTS);
  await page.getByRole('button', { name: 'Ad blocking: Turned off' }).tap();
  await page.getByRole('button', { name: 'Turn on ad blocking' }).tap();
  await expect(page.getByRole('dialog').getByText('4 requests stopped')).toBeVisible();
});
