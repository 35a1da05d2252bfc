import { aBookmark, manyBookmarks } from '@test/app/builders';
import { launchStore } from '@test/app/launch-store';

import { bookmarkAdded, bookmarkRemoved, selectBookmarks } from '../bookmarks-slice';
import { searchBookmarks } from '../search-bookmarks';

test.each([0, 1, 2])('undoing the removal of bookmark %i puts it back in its place', async (index) => {
  const items = manyBookmarks(3);
  const store = await launchStore({ bookmarks: { items } });
  store.dispatch(bookmarkRemoved(items[index]!));
  expect(selectBookmarks(store.getState())).not.toContainEqual(items[index]);
  store.dispatch(bookmarkAdded(items[index]!));
  expect(selectBookmarks(store.getState())).toEqual(items);
});

test('a post bookmarked again is there once, at the top, after a restart', async () => {
  const store = await launchStore({ bookmarks: { items: manyBookmarks(2) } });
  store.dispatch(bookmarkAdded(aBookmark({ postId: 'clien:2', savedAt: '2027-02-01T00:00:00.000Z' })));
  await store.persistence.saveNow();
  expect(selectBookmarks((await launchStore()).getState())).toMatchObject([
    { postId: 'clien:2' },
    { postId: 'clien:1' },
  ]);
});

test('a search finds titles with every word, in any case, width or order', () => {
  const bookmarks = ['65W ＧａＮ 충전기', '무선 충전기', 'GaN cable'].map((title) => aBookmark({ title }));
  expect(searchBookmarks(bookmarks, ` ${'충전'.normalize('NFD')}  gan`)).toEqual([bookmarks[0]]);
  expect(searchBookmarks(bookmarks, ' ')).toBe(bookmarks);
});
