import { BOARDS, SITES } from '@kkachi/contract/catalogue';
import { MINUTE_MS } from '@kkachi/contract/limits';

import { sampleItems } from '../../dev/sites/sample-items';
import { bookmarkOf } from '../post/post-view';
import type { Scene, Stage } from '../support/scene';

async function openBookmarks({ app, page, t }: Stage, count: number): Promise<void> {
  const items = SITES.slice(0, count).map(({ id }, index) => {
    const board = BOARDS.find(({ siteId }) => siteId === id)!;
    const savedAt = new Date(Date.now() - 4 ** (index + 1) * MINUTE_MS).toISOString();
    return { ...bookmarkOf(sampleItems(board.id)[index]!), savedAt };
  });
  await app.open('/bookmarks', { state: { bookmarks: { items } } });
  await page.getByText(items[0]?.title ?? t('bookmarks.empty.title')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', reach: (stage) => openBookmarks(stage, 0) },
  { name: 'full', reach: (stage) => openBookmarks(stage, 9) },
  {
    name: 'one removed',
    reach: async (stage) => {
      const { page, t } = stage;
      await openBookmarks(stage, 3);
      await page
        .getByRole('button', { name: t('bookmarks.remove', { title: '' }) })
        .first()
        .tap();
      await page.getByText(t('bookmarks.removed')).waitFor();
    },
  },
  {
    name: 'no matches',
    reach: async (stage) => {
      await openBookmarks(stage, 9);
      await stage.page.getByRole('textbox').fill('telescope');
      await stage.page.getByText(stage.t('bookmarks.noMatch.title')).waitFor();
    },
  },
];
