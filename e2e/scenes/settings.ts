import { aBackup } from '../../test/app/backup-files';
import { aRule, someBoards } from '../../test/app/builders';
import { corruptStored, pickFile, refuseWrites } from '../support/backup-steps';
import type { Scene } from '../support/scene';

type Stage = Parameters<Scene['reach']>[0];

async function restoreFrom({ app, page, t }: Stage, content: object | string) {
  await app.open('/settings');
  await pickFile(page.getByRole('button', { name: t('backup.restore.hint') }), content);
  await page.getByRole('dialog').waitFor();
}

function question(name: 'clearHistory' | 'deleteAll'): Scene['reach'] {
  return async ({ app, page, t }) => {
    await app.open('/settings');
    await page.getByRole('button', { name: t(`settings.${name}.label`) }).tap();
    await page.getByRole('dialog').waitFor();
  };
}

export const scenes: Scene[] = [
  {
    name: 'as installed',
    reach: async ({ app, page, t }) => {
      await app.open('/settings');
      await page.getByText(t('settings.notifications.allowed'), { exact: true }).waitFor();
    },
  },
  {
    name: 'all set',
    reach: async ({ app, page, t }) => {
      const settings = {
        spoilerKeywords: ['결말', '범인', 'season finale'],
        adsAllowedSiteIds: ['quasarzone', 'inven'],
        quietHours: { enabled: true, fromHour: 23, toHour: 7 },
      };
      await app.open('/settings', {
        state: { settings, shield: { stoppedTotal: 1284 } },
        permission: 'denied',
      });
      await page
        .getByRole('heading', { name: t('settings.sections.reading') })
        .evaluate((title) => title.scrollIntoView());
    },
  },
  {
    name: 'backup saved',
    reach: async ({ app, page, t }) => {
      await app.open('/settings');
      await page.getByRole('button', { name: t('backup.export.hint') }).tap();
      await page.getByText(t('backup.export.saved')).waitFor();
    },
  },
  { name: 'merge or replace', reach: (stage) => restoreFrom(stage, aBackup()) },
  { name: 'not a backup', reach: (stage) => restoreFrom(stage, '{"version":1,') },
  {
    name: 'left out of a restore',
    reach: async (stage) => {
      const { page, t } = stage;
      await restoreFrom(
        stage,
        aBackup({
          userBoards: someBoards('closed-free'),
          alertRules: [aRule({ sourceBoardIds: ['closed-deals'] })],
        }),
      );
      await page.getByRole('button', { name: t('backup.restore.merge') }).tap();
      await page.getByText(t('backup.leftOut.intro')).waitFor();
    },
  },
  { name: 'clear history', reach: question('clearHistory') },
  { name: 'delete all data', reach: question('deleteAll') },
  {
    name: 'about',
    reach: async ({ app, page, t }) => {
      await app.open('/about');
      await page.getByText(t('settings.about.tagline')).waitFor();
    },
  },
  {
    name: 'licences',
    reach: async ({ app, page }) => {
      await app.open('/licences');
      await page.getByText('Pretendard').waitFor();
    },
  },
  {
    name: 'unreadable storage',
    reach: async ({ app, page, t }) => {
      await app.open('/settings');
      await corruptStored(page, 'bookmarks');
      await page.getByText(t('backup.storage.unreadable')).waitFor();
    },
  },
  {
    name: 'full storage',
    reach: async ({ app, page, t }) => {
      await app.open('/settings');
      const allowWrites = await refuseWrites(page);
      await page.getByRole('switch', { name: t('settings.adBlock.label') }).tap();
      await page.getByText(t('backup.storage.saveFailing')).waitFor();
      await allowWrites();
    },
  },
];
