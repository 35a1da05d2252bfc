import { aRule, numberedId } from '../../test/app/builders';
import type { Scene, Stage } from '../support/scene';
import { CHARGERS, LONGEST, manyRules, sampleHistory, TALKED_ABOUT } from './alert-samples';

const oneRule = { rules: { items: [CHARGERS] } };

function checked({ page, t }: Stage) {
  return page.getByText(t('alerts.lastChecked', { when: t('common.time.now') })).waitFor();
}

async function openWithHistory(stage: Stage, items = [CHARGERS, TALKED_ABOUT]) {
  await stage.app.open('/alerts', { state: { rules: { items }, alerts: sampleHistory() } });
  await checked(stage);
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    reach: async ({ app, page, t }) => {
      await app.open('/alerts');
      await page.getByRole('button', { name: t('alerts.empty.create') }).waitFor();
    },
  },
  { name: 'rules and history', reach: openWithHistory },
  {
    name: 'history with a test alert',
    reach: async (stage) => {
      const { page, t } = stage;
      await openWithHistory(stage, [TALKED_ABOUT]);
      await page.getByRole('button', { name: t('alerts.test.send') }).click();
      await page.getByText(t('alerts.test.body')).evaluate((entry) => entry.scrollIntoView());
    },
  },
  {
    name: 'permission explainer',
    reach: async (stage) => {
      await stage.app.open('/alerts', { state: oneRule, permission: 'default' });
      await checked(stage);
    },
  },
  {
    name: 'permission denied',
    reach: async (stage) => {
      await stage.app.open('/alerts', { state: oneRule, permission: 'denied' });
      await checked(stage);
    },
  },
  {
    name: 'syncing',
    reach: async ({ app, page, relay, t }) => {
      relay.disturb({ kind: 'stall', method: 'PUT', path: '/rules/' });
      await app.open('/alerts', { state: oneRule });
      await page.getByText(t('rules.status.pending')).waitFor();
    },
  },
  {
    name: 'offline',
    reach: async ({ app, page, relay, t }) => {
      relay.disturb({ kind: 'drop' });
      const items = [
        { ...CHARGERS, syncState: 'pending' as const },
        { ...TALKED_ABOUT, enabled: false },
      ];
      await app.open('/alerts', { state: { rules: { items } } });
      await page.getByText(t('alerts.offlineDetail')).waitFor();
    },
  },
  {
    name: 'twenty rules, with warnings',
    reach: async (stage) => {
      stage.relay.setFailing('clien-jirum');
      const blocked = aRule({ id: numberedId(4), includeKeywords: ['모니터'], excludeKeywords: ['모니'] });
      await openWithHistory(stage, [blocked, LONGEST, ...manyRules(18)]);
    },
  },
  {
    name: 'no room for a rule',
    reach: async (stage) => {
      await openWithHistory(stage, manyRules(20));
      await stage.page.getByRole('button', { name: stage.t('rules.create') }).click();
      await stage.page.getByText(stage.t('rules.fullHint')).waitFor();
    },
  },
  {
    name: 'exclude a word',
    reach: async (stage) => {
      await openWithHistory(stage);
      await stage.page
        .getByRole('button', { name: stage.t('alerts.history.options', { title: '[11번가]' }) })
        .click();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'how soon alerts arrive',
    reach: async (stage) => {
      await openWithHistory(stage);
      await stage.page.getByRole('button', { name: stage.t('alerts.timing.brief') }).click();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
];
