import { expect, test } from './fixtures';

test('an uncaught error is a problem', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => void Promise.reject(new Error('planted')));
  await expect.poll(() => app.problems).toEqual([expect.stringContaining('planted')]);
  app.problems.splice(0);
});

test('a request to any name but loopback’s goes nowhere and is a problem', async ({ app, page, relay }) => {
  await app.open();
  // Were it let through, this name would lead to the test's own relay.
  const address = `${relay.url.replace('127.0.0.1', 'elsewhere.localhost')}/boards?ids=planted`;
  await page.evaluate((url) => void (new Image().src = url), address);
  await expect.poll(() => app.problems).toEqual([`Request off loopback: ${address}`]);
  expect(relay.calls().filter(({ path }) => path.includes('planted'))).toEqual([]);
  app.problems.splice(0);
});

test('an address opened in another tab is recorded', async ({ app, page, relay }) => {
  await app.open();
  await page.evaluate((url) => void window.open(url, '_blank', 'noopener'), `${relay.url}/health`);
  await expect.poll(() => app.openedOutside).toEqual([`${relay.url}/health`]);
});

test('a notification shows only with permission, and the answer survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/', { permission: 'default' });
  await page.evaluate(async () => {
    new Notification('Too early');
    await Notification.requestPermission();
  });
  await page.reload();
  await page.evaluate(() => void new Notification('Deal', { body: 'Half price' }));
  await expect.poll(() => app.notifications.shown).toMatchObject([{ title: 'Deal', body: 'Half price' }]);
});
