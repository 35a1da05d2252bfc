import type { AlertRule } from '../../src/lib/rules/alert-rule';
import { aRule } from '../../test/app/builders';
import type { Scene, Stage } from '../support/scene';
import { CHARGERS, emitSampleDeals, LONGEST, manyRules } from './alert-samples';

function edit({ app }: Stage, rule: AlertRule) {
  return app.open(`/rule/${rule.id}`, { state: { rules: { items: [{ ...rule, enabled: false }] } } });
}

async function editChargers(stage: Stage) {
  emitSampleDeals(stage.relay);
  await edit(stage, CHARGERS);
  await stage.page.getByText(stage.t('rules.preview.brief', { count: 2 })).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'new',
    reach: async ({ app, page, t }) => {
      await app.open('/rule/new');
      await page.getByText(t('rules.preview.prompt')).waitFor();
    },
  },
  { name: 'filled in', reach: editChargers },
  {
    name: 'preview',
    reach: async (stage) => {
      await editChargers(stage);
      await stage.page
        .getByRole('heading', { name: stage.t('rules.preview.title') })
        .evaluate((title) => title.scrollIntoView());
    },
  },
  {
    name: 'from a deal',
    reach: async ({ app, page, relay, t }) => {
      emitSampleDeals(relay);
      await app.open(
        `/rule/new?like=${encodeURIComponent('[네이버] 벨킨 차량용 무선 충전기 15W (12,900원/무료)')}`,
      );
      await page.getByText(t('rules.preview.brief', { count: 3 })).waitFor();
    },
  },
  {
    name: 'refused',
    reach: async ({ app, page, relay, t }) => {
      relay.setFailing('zod-deal');
      await app.open('/rule/new');
      await page.getByRole('textbox', { name: t('rules.form.minUpvotes') }).fill('1e3');
      await page.getByRole('button', { name: t('rules.form.selectNone') }).click();
      await page.getByRole('button', { name: t('rules.form.save') }).click();
      await page.getByText(t('rules.problem.noSource')).waitFor();
    },
  },
  {
    name: 'never fires',
    reach: async (stage) => {
      emitSampleDeals(stage.relay);
      await edit(stage, aRule({ includeKeywords: ['충전기'], excludeKeywords: ['충전'] }));
      await stage.page.getByText(stage.t('rules.preview.brief', { count: 0 })).waitFor();
    },
  },
  {
    name: 'longest',
    reach: async (stage) => {
      emitSampleDeals(stage.relay);
      stage.relay.setFailing('clien-jirum');
      await edit(stage, LONGEST);
      await stage.page.getByText(stage.t('rules.advice.brief.outOfReach')).waitFor();
    },
  },
  {
    name: 'loading',
    reach: async (stage) => {
      stage.relay.disturb({ kind: 'stall', path: '/deals' });
      await edit(stage, CHARGERS);
      await stage.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'offline',
    reach: async (stage) => {
      stage.relay.disturb({ kind: 'drop' });
      await edit(stage, CHARGERS);
      await stage.page.getByText(stage.t('rules.preview.offline')).waitFor();
    },
  },
  {
    name: 'twenty-first',
    reach: async ({ app, page, t }) => {
      await app.open('/rule/new', { state: { rules: { items: manyRules(20) } } });
      await page.getByText(t('rules.full', { limit: 20 })).waitFor();
    },
  },
  {
    name: 'leaving unsaved',
    reach: async ({ app, page, t }) => {
      await app.open('/rule/new');
      await page.getByRole('textbox', { name: t('rules.form.include') }).fill('기저귀');
      await page.getByRole('button', { name: t('common.back') }).click();
      await page.getByText(t('rules.leave.title')).waitFor();
    },
  },
  {
    name: 'gone',
    reach: async ({ app, page, t }) => {
      await app.open(`/rule/${CHARGERS.id}`);
      await page.getByText(t('rules.gone.title')).waitFor();
    },
  },
];
