import { BOARDS } from '@kkachi/contract/catalogue';

import { someBoards } from '../../test/app/builders';
import type { Scene, Stage } from '../support/scene';
import { openAsReader } from './reader';

async function openEditor(stage: Stage) {
  await openAsReader(stage, '/');
  await stage.page.getByRole('button', { name: stage.t('boards.edit.title') }).tap();
  await stage.page.getByRole('button', { name: /New deals/ }).waitFor();
}

async function sendRequest({ app, page, t }: Stage, siteName: string, address: string) {
  await app.open('/request');
  await page.getByLabel(t('boards.request.siteName')).fill(siteName);
  await page.getByLabel(t('boards.request.boardAddress')).fill(address);
  await page.getByRole('button', { name: t('boards.request.send') }).tap();
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    reach: async ({ app, page, t }) => {
      await app.open('/');
      await page.getByText(t('boards.empty.title')).waitFor();
    },
  },
  {
    name: 'list',
    reach: async (stage) => {
      stage.relay.setFailing('theqoo-hot');
      await openAsReader(stage, '/');
      await stage.page.getByText(stage.t('boards.failing')).waitFor();
    },
  },
  { name: 'editing', reach: openEditor },
  {
    name: 'options of a board',
    reach: async (stage) => {
      await openEditor(stage);
      await stage.page.getByRole('button', { name: /New deals/ }).tap();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'removed with undo',
    reach: async (stage) => {
      await openEditor(stage);
      await stage.touch.swipe(stage.page.getByRole('button', { name: /New deals/ }), { x: -150 });
      await stage.page.getByRole('button', { name: stage.t('common.undo') }).waitFor();
    },
  },
  {
    name: 'catalogue',
    reach: async (stage) => {
      stage.relay.setFailing('quasarzone-qb_saleinfo');
      await openAsReader(stage, '/catalogue');
      await stage.page.getByText(stage.t('boards.failing')).waitFor();
    },
  },
  {
    name: 'catalogue with no match',
    reach: async ({ app, page, t }) => {
      await app.open('/catalogue');
      await page.getByRole('textbox').fill('뜨개마을');
      await page.getByText(t('boards.catalogue.noMatch.title')).waitFor();
    },
  },
  {
    name: 'catalogue at the limit',
    reach: async ({ app, page }) => {
      const items = someBoards(...BOARDS.slice(1, 61).map(({ id }) => id));
      await app.open('/catalogue', { state: { boards: { items } } });
      await page.getByRole('switch', { name: /뽐뿌게시판/ }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'request refused',
    reach: async (stage) => {
      await sendRequest(stage, '', 'knitting');
      await stage.page.getByText(stage.t('boards.request.nameMissing')).waitFor();
    },
  },
  {
    name: 'request not sent',
    reach: async (stage) => {
      stage.relay.disturb({ kind: 'drop', path: '/requests' });
      await sendRequest(stage, '뜨개마을', 'knit.example/free');
      await stage.page.getByText(stage.t('boards.request.failed')).waitFor();
    },
  },
  {
    name: 'request sent',
    reach: async (stage) => {
      await sendRequest(stage, '뜨개마을', 'knit.example/free');
      await stage.page.getByText(stage.t('boards.request.sent.title')).waitFor();
    },
  },
];
