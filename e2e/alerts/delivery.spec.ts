import type { MemoryRelay } from '../../dev/relay/memory-relay';
import { aRule } from '../../test/app/builders';
import { expect, test } from '../support/fixtures';
import { button, createRule, historyEntries } from './steps';

const oneRule = { rules: { items: [aRule()] } };

/** Once this holds, the app has dealt with everything that the relay had for it. */
function inboxDrained(relay: MemoryRelay) {
  return expect
    .poll(() => relay.devices().map(({ rules, alerts }) => [rules.length, alerts.length]))
    .toEqual([[1, 0]]);
}

test('acceptance 4: a matching post makes one notification and one entry, and a second emit adds none', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/alerts');
  await createRule(page, 'charger', { 'Minimum upvotes': '30' });
  relay.emit({ title: 'charger', upvotes: 42 });
  await expect.poll(() => app.notifications.shown).toMatchObject([{ body: 'charger' }]);
  await expect(page.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeVisible();

  relay.emit({ title: 'charger', upvotes: 50 });
  await page.reload();
  await inboxDrained(relay);
  await expect(page.getByText('Last checked just now')).toBeVisible();
  await expect(historyEntries(page)).toHaveCount(1);
  expect(app.notifications.shown).toHaveLength(1);
});

test('acceptance 5: a post with 10 upvotes alerts once it has 35', async ({ app, page, relay }) => {
  await app.open('/alerts');
  await createRule(page, 'charger', { 'Minimum upvotes': '30' });
  relay.emit({ title: 'charger', upvotes: 10 });
  await inboxDrained(relay);
  await expect(page.getByText('Nothing has matched yet')).toBeVisible();

  relay.emit({ title: 'charger', upvotes: 35 });
  await expect(historyEntries(page)).toHaveCount(1);
  await expect
    .poll(() => app.notifications.shown)
    .toMatchObject([{ title: 'charger · Ppomppu · 35 upvotes' }]);
});

test('acceptance 6: with notifications denied a rule is saved, and the banner shows until they are allowed', async ({
  app,
  page,
  relay,
}) => {
  const banner = page.getByText('Alerts are off — allow notifications');
  await app.open('/alerts', { permission: 'denied' });
  await createRule(page, 'charger');
  await expect(banner).toBeVisible();

  relay.emit({ title: 'charger' });
  await expect(historyEntries(page)).toHaveCount(1);
  await inboxDrained(relay);
  await app.notifications.setPermission('granted');
  await expect(banner).toBeHidden();
  expect(app.notifications.shown).toEqual([]);
});

test('the explainer asks for permission, and a test alert then arrives', async ({ app, page }) => {
  await app.open('/alerts', { state: oneRule, permission: 'default' });
  await button(page, 'Allow notifications').tap();
  await expect(button(page, 'Allow notifications')).toBeHidden();
  await button(page, 'Send a test alert').tap();

  await expect.poll(() => app.notifications.shown).toMatchObject([{ title: 'Test alert' }]);
  await expect(historyEntries(page)).toContainText(['Test alert']);
});

test('a notification and its entry both open the post', async ({ app, page, relay, sites }) => {
  const { title, url } = sites.emit({ title: 'USB-C charger 65W' });
  relay.emit({ title, url });
  await app.open('/', { state: oneRule });
  await expect.poll(() => app.notifications.shown).toHaveLength(1);
  await app.notifications.tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Alerts', exact: true }).tap();
  await historyEntries(page).tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

for (const path of ['/settings', '/catalogue']) {
  test(`a summary tapped at ${path} leads to the history`, async ({ app, page, relay }) => {
    relay.fill('ppomppu-ppomppu', 12, (index) => ({ title: `charger ${index}` }));
    await app.open(path, { state: oneRule });
    await expect.poll(() => app.notifications.shown).toMatchObject([{ title: '12 deals met your rules' }]);
    await app.notifications.tap();

    await expect(page.getByRole('tab', { name: 'Alerts, 12 unread', includeHidden: true })).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await button(page, 'Mark all read').tap();
    await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
  });
}
