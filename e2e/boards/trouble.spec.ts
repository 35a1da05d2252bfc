import { expect, test } from '../support/fixtures';
import { DEALS, DEALS_PATH, following, row, scrollTo, untilStored } from './feed-view';

const FAILING = 'This site is temporarily unavailable';

test('offline, a failing site and a busy relay are told apart, keep the posts and clear by themselves', async ({
  app,
  page,
  relay,
}) => {
  relay.fill(DEALS, 3);
  await app.open(DEALS_PATH, following([DEALS]));
  await untilStored(page, 'cache', 'Post 1');

  const troubles = {
    Offline: () => relay.disturb({ kind: 'drop' }),
    'Kkachi is busy right now': () => relay.disturb({ kind: 'refuse', code: 'rate_limited' }),
    [FAILING]: () => {
      relay.setFailing(DEALS);
      return () => relay.setFailing(DEALS, false);
    },
  };
  for (const [banner, begin] of Object.entries(troubles)) {
    const end = begin();
    await page.reload();
    await expect(page.getByRole('status')).toContainText(banner);
    await expect(row(page, 'Post 1')).toBeVisible();
    end();
    await expect(page.getByRole('status')).toBeHidden();
  }
});

test('with nothing saved, the trouble fills the screen until the posts come', async ({
  app,
  page,
  relay,
}) => {
  relay.setFailing(DEALS);
  await app.open(DEALS_PATH);
  await expect(page.getByRole('heading', { name: FAILING })).toBeVisible();
  relay.fill(DEALS, 1);
  relay.setFailing(DEALS, false);
  await expect(row(page, 'Post 1')).toBeVisible();
});

test('a later page that fails says so at the end, and comes by itself', async ({ app, page, relay }) => {
  relay.fill(DEALS, 21);
  const reconnect = relay.disturb({ kind: 'drop', path: 'page=2' });
  await app.open(DEALS_PATH);
  await scrollTo(page, 'Post 10');
  await expect(page.getByRole('status')).toContainText('OfflineCouldn’t load more posts');
  reconnect();
  await expect(row(page, 'Post 21')).toBeVisible();
});

test('All deals shows its saved deals offline', async ({ app, page, relay }) => {
  relay.fill(DEALS, 3);
  await app.open('/board/all-deals', following([DEALS]));
  await untilStored(page, 'cache', 'Post 1');
  relay.disturb({ kind: 'drop' });
  await page.reload();
  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(row(page, 'Post 3')).toBeVisible();
});
