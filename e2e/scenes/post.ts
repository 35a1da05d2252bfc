import type { Settings } from '../../src/lib/settings/settings';
import { DEAL_TITLE, linkPath, postPath, shownPage } from '../post/post-view';
import type { Scene, Stage } from '../support/scene';

const FETCHED_PAGE = /\/page\?url=/;
const FETCHED_IMAGE = /\/image\?url=/;

async function openDeal({ app, sites }: Stage, settings: Partial<Settings> = {}): Promise<void> {
  const deal = sites.emit({ title: DEAL_TITLE, upvotes: 42, comments: 17 });
  await app.open(postPath(deal), { state: { settings } });
}

async function readDeal(stage: Stage, settings?: Partial<Settings>): Promise<void> {
  await openDeal(stage, settings);
  await shownPage(stage.page).locator('#comments li').nth(3).waitFor({ state: 'attached' });
}

function press({ page }: Stage, name: string): Promise<void> {
  return page.getByRole('button', { name }).tap();
}

function shieldScene(name: string, settings: Partial<Settings>): Scene {
  return {
    name,
    reach: async (stage) => {
      await readDeal(stage, settings);
      await press(stage, stage.t('post.shield.title'));
      await stage.page.getByRole('dialog').waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'reading', reach: (stage) => readDeal(stage) },
  {
    name: 'loading',
    reach: async (stage) => {
      await stage.page.route(FETCHED_PAGE, () => undefined);
      await openDeal(stage);
      await stage.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'failed',
    reach: async (stage) => {
      await stage.page.route(FETCHED_PAGE, (route) => route.abort());
      await openDeal(stage);
      await stage.page.getByText(stage.t('post.failed.title')).waitFor();
    },
  },
  shieldScene('shield', {}),
  shieldScene('shield with ads allowed', { adsAllowedSiteIds: ['ppomppu'] }),
  shieldScene('shield turned off', { adBlock: false }),
  {
    name: 'text size and theme',
    reach: async (stage) => {
      await readDeal(stage);
      await press(stage, stage.t('post.appearance'));
      await stage.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'saving images',
    reach: async (stage) => {
      let asked = 0;
      await stage.page.route(FETCHED_IMAGE, (route) => (asked += 1) <= 4 && route.continue());
      await readDeal(stage);
      await press(stage, stage.t('post.actions.saveImages'));
      await stage.page.getByText(stage.t('post.images.saving', { current: 5, total: 5 })).waitFor();
    },
  },
  {
    name: 'bookmarked and saved',
    reach: async (stage) => {
      await readDeal(stage);
      await press(stage, stage.t('post.actions.bookmark'));
      await press(stage, stage.t('post.actions.saveImages'));
      await stage.page.getByText(stage.t('post.images.saved', { count: 5 })).waitFor();
    },
  },
  {
    name: 'link outside the catalogue',
    reach: async ({ app, page, t }) => {
      await app.open(linkPath('https://example.com/p/1'));
      await page.getByText(t('post.badLink.title')).waitFor();
    },
  },
];
