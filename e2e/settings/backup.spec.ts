import type { Page } from '@playwright/test';

import { aBackup } from '../../test/app/backup-files';
import { aBookmark, aRule, numberedId, someBoards } from '../../test/app/builders';
import { driveApp } from '../support/app';
import { corruptStored, downloadBackup, pickFile, refuseWrites } from '../support/backup-steps';
import { expect, test } from '../support/fixtures';

const state = {
  boards: { items: someBoards('clien-jirum', 'ppomppu-ppomppu') },
  bookmarks: { items: [aBookmark()] },
  rules: { items: [aRule()] },
  settings: { theme: 'dark' as const, spoilerKeywords: ['결말'] },
};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();
const stored = (page: Page, slice: string) =>
  page.evaluate((key) => localStorage.getItem(key), `kkachi:${slice}`);

async function deleteAllData(page: Page) {
  await button(page, 'Delete all data').tap();
  await button(page, 'Delete everything').tap();
  await expect(page.getByText('All data deleted')).toBeVisible();
}

async function restore(page: Page, file: object | string, mode: 'Merge' | 'Replace') {
  await pickFile(button(page, /^Restore/), file);
  await button(page, mode).tap();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

test('acceptance 11: after export, delete and restore, everything is back and the rules are synced', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/settings', { state });
  await expect.poll(() => relay.rules()).toHaveLength(1);
  const file = await downloadBackup(page);

  await deleteAllData(page);
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect.poll(() => relay.rules()).toEqual([]);

  await restore(page, file, 'Replace');
  await expect.poll(() => relay.rules()).toMatchObject([{ includeKeywords: ['charger'] }]);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(button(page, 'Remove 결말')).toBeVisible();
  await openTab(page, 'Boards');
  await expect(page.getByText(/^(알뜰구매|뽐뿌게시판)$/)).toHaveText(['알뜰구매', '뽐뿌게시판']);
  await openTab(page, 'Bookmarks');
  await expect(page.getByText(aBookmark().title)).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(page.getByText(/^synced$/i)).toBeVisible();
});

test('a phone that restored a backup still gets alerts after the old phone deletes its data', async ({
  app,
  page,
  relay,
  sites,
  browser,
  webBuild,
}) => {
  await app.open('/settings', { state });
  await expect.poll(() => relay.rules()).toHaveLength(1);
  const [oldDevice] = relay.devices();
  const file = await downloadBackup(page);
  const secret = /"secret":"([^"]+)"/.exec(
    await page.evaluate(() => Object.values(localStorage).join()),
  )![1]!;
  expect(file).not.toContain(secret);
  expect(file).not.toContain(oldDevice!.pushToken!);

  const newPage = await browser.newPage();
  const newApp = await driveApp(newPage, webBuild, { relayUrl: relay.url, sitesOrigin: sites.origin });
  await newApp.open('/settings');
  await restore(newPage, file, 'Merge');
  await expect.poll(() => relay.rules()).toHaveLength(2);

  await deleteAllData(page);
  await expect.poll(() => relay.devices().map(({ id }) => id)).not.toContain(oldDevice!.id);
  relay.emit({ title: 'USB-C charger' });
  await expect.poll(() => newApp.notifications.shown).toHaveLength(1);
  expect(app.notifications.shown).toEqual([]);
  await newApp.close();
});

test('deleting all data offline cleans the phone now, and the relay after a restart', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/settings', { state });
  await expect.poll(() => relay.rules()).toHaveLength(1);
  const reconnect = relay.disturb({ kind: 'drop' });

  await deleteAllData(page);
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toMatch(/charger|clien|결말/);
  expect(relay.rules()).toHaveLength(1);

  reconnect();
  await page.reload();
  await expect.poll(() => relay.devices()).toEqual([]);
});

test('a replace shows what the file holds first, and takes the old rules off the relay', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/settings', { state });
  await expect.poll(() => relay.rules()).toHaveLength(1);
  await pickFile(
    button(page, /^Restore/),
    aBackup({ alertRules: [aRule({ id: numberedId(2), includeKeywords: ['ssd'] })] }),
  );
  await expect(page.getByRole('dialog')).toContainText(/Boards\s*2.*Bookmarks\s*1.*Alert rules\s*1/);
  await button(page, 'Replace').tap();
  await expect.poll(() => relay.rules()).toMatchObject([{ includeKeywords: ['ssd'] }]);
});

test('a bad file is refused with its cause, and changes nothing', async ({ app, page }) => {
  await app.open('/settings', { state });
  const before = await stored(page, 'bookmarks');
  await pickFile(
    button(page, /^Restore/),
    aBackup({ bookmarks: [aBookmark({ url: 'javascript:alert(1)' })] }),
  );
  await expect(page.getByRole('dialog', { name: 'Not a valid backup' })).toContainText(
    'bookmarks[0].url is not an http',
  );
  expect(await stored(page, 'bookmarks')).toBe(before);
});

test('corrupt storage is explained and overwritten nowhere, and a restore mends it', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/settings', { state });
  await expect
    .poll(() =>
      relay
        .calls()
        .map(({ path }) => path)
        .join(),
    )
    .toContain('wait=10');
  await corruptStored(page, 'rules');
  await button(page, 'Retry').tap();
  await expect(page.getByText('It still cannot be read')).toBeVisible();
  expect(await stored(page, 'rules')).toMatch(/"ite$/);
  expect(relay.rules()).toHaveLength(1);

  await restore(page, aBackup(), 'Merge');
  await page.reload();
  await openTab(page, 'Alerts');
  await expect(page.getByText('charger', { exact: true })).toBeVisible();
  expect(relay.calls().filter(({ method }) => method === 'DELETE')).toEqual([]);
});

test('a change that storage refuses is shown as unsaved until a retry saves it', async ({ app, page }) => {
  await app.open('/settings');
  const allowWrites = await refuseWrites(page);
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByText("Can't save your changes")).toBeVisible();

  await allowWrites();
  await button(page, 'Retry').tap();
  await expect(page.getByText("Can't save your changes")).toBeHidden();
  expect(await stored(page, 'settings')).toContain('"theme":"dark"');
});
