import { aRule, numberedId } from '../../test/app/builders';
import type { Scene, Stage } from '../support/scene';
import { openAsReader } from './reader';

const DEALS = '/board/ppomppu-ppomppu';

async function openFeed(stage: Stage, path = DEALS, state = {}) {
  await openAsReader(stage, path, state);
  await menuButton(stage).waitFor();
}

function menuButton({ page, t }: Stage) {
  return page.getByRole('button', { name: t('feed.menu.open') }).first();
}

async function press({ page }: Stage, name: string) {
  await page.getByRole('button', { name }).tap();
}

async function search(stage: Stage, query: string) {
  await openAsReader(stage, `${DEALS}/search`);
  await stage.page.getByRole('textbox').fill(query);
  await stage.page.keyboard.press('Enter');
}

export const scenes: Scene[] = [
  { name: 'deal board', reach: (stage) => openFeed(stage) },
  {
    name: 'revealed posts',
    reach: async (stage) => {
      stage.relay.emit({
        boardId: 'theqoo-hot',
        title: '[스포] 어제 마지막 회 결말 정리',
        spoiler: true,
        comments: 214,
      });
      await openFeed(stage, '/board/theqoo-hot');
      await stage.page.getByRole('button', { name: /hidden|숨긴 글/ }).tap();
    },
  },
  {
    name: 'new posts above',
    reach: async (stage) => {
      await openFeed(stage);
      await stage.touch.drag({ x: 180, y: 700 }, { x: 180, y: 200 }, 0);
      stage.relay.emit({ title: '[쿠팡] 제주 감귤 10kg (15,900원/무료)' });
      await stage.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await stage.page.getByRole('button', { name: stage.t('feed.newPosts') }).waitFor();
    },
  },
  {
    name: 'no posts',
    reach: async ({ app, page, t }) => {
      await app.open(DEALS);
      await page.getByText(t('feed.empty.title')).waitFor();
    },
  },
  {
    name: 'loading',
    reach: async (stage) => {
      stage.relay.disturb({ kind: 'stall', path: '/posts' });
      await openAsReader(stage, DEALS);
      await stage.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'offline',
    reach: async (stage) => {
      await openFeed(stage);
      stage.relay.disturb({ kind: 'drop' });
      await press(stage, stage.t('feed.refresh'));
      await stage.page.getByText(stage.t('feed.trouble.offline')).waitFor();
    },
  },
  {
    name: 'failing site',
    reach: async ({ app, relay, page, t }) => {
      relay.emit({ title: '[11번가] 65W GaN 3포트 충전기 (17,900원/무료)', upvotes: 42, comments: 17 });
      relay.setFailing('ppomppu-ppomppu');
      await app.open(DEALS);
      await page.getByText(t('feed.moreOnSite')).waitFor();
    },
  },
  {
    name: 'failing with nothing saved',
    reach: async ({ app, relay, page, t }) => {
      relay.setFailing('ppomppu-ppomppu');
      await app.open(DEALS);
      await page.getByText(t('feed.trouble.failing')).waitFor();
    },
  },
  {
    name: 'all hidden',
    reach: async ({ app, relay, page, t }) => {
      relay.fill('ppomppu-ppomppu', 200, () => ({ adult: true }));
      await app.open(DEALS);
      await page.getByText(t('feed.loadMore')).waitFor();
    },
  },
  {
    name: 'quick menu',
    reach: async (stage) => {
      await openFeed(stage);
      await press(stage, stage.t('feed.quickMenu.title'));
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'menu of a deal',
    reach: async (stage) => {
      await openFeed(stage);
      await menuButton(stage).tap();
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'why no alert',
    reach: async (stage) => {
      stage.relay.emit({ title: '[11번가] 중고 65W GaN 충전기 (9,900원/무료)', upvotes: 27, comments: 8 });
      const items = [
        aRule({ id: numberedId(1), includeKeywords: ['충전기'], minUpvotes: 30 }),
        aRule({ id: numberedId(2), includeKeywords: ['GaN'], excludeKeywords: ['중고'] }),
        aRule({ id: numberedId(3), sourceBoardIds: ['ozbargain-deals'] }),
      ];
      await openFeed(stage, DEALS, { rules: { items } });
      await menuButton(stage).tap();
      await press(stage, stage.t('feed.menu.why'));
      await stage.page.getByRole('heading', { name: stage.t('feed.menu.why') }).waitFor();
    },
  },
  {
    name: 'all deals',
    reach: async (stage) => {
      stage.relay.setFailing('clien-jirum');
      await openFeed(stage, '/board/all-deals');
      await stage.page.getByRole('radio', { name: stage.t('feed.deals.hottest') }).tap();
    },
  },
  {
    name: 'all deals with no boards',
    reach: async ({ app, page, t }) => {
      await app.open('/board/all-deals');
      await page.getByText(t('feed.deals.noBoards.title')).waitFor();
    },
  },
  {
    name: 'search too short',
    reach: async (stage) => {
      await search(stage, '쌀');
      await stage.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'search results',
    reach: async (stage) => {
      await search(stage, '무료');
      await menuButton(stage).waitFor();
    },
  },
  {
    name: 'search with no results',
    reach: async (stage) => {
      await search(stage, '타임머신');
      await stage.page.getByText(stage.t('feed.search.empty.title')).waitFor();
    },
  },
];
