import { BOARDS } from '@kkachi/contract/catalogue';
import { LONG_TITLE, longBookmarks } from '@test/app/backup-files';
import { anAlert, aPost, aRule, numberedId, someBoards } from '@test/app/builders';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';
import { Platform } from 'react-native';

import { alertsArrived } from '@/lib/alerts/alerts-slice';
import { selectUserData } from '@/lib/backup/select-user-data';
import { pageCached } from '@/lib/feed/cache-slice';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { userDataReplaced } from '../shared-actions';

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

it("keeps 60 full caches, 5,000 bookmarks and a full history within Android's limits", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const keptIds = BOARDS.slice(0, 60).map(({ id }) => id);
  const data = {
    userBoards: someBoards(...keptIds),
    bookmarks: longBookmarks(5000),
    alertRules: times(20, (index) => aRule({ id: numberedId(index + 1), syncState: 'pending' })),
    settings: DEFAULT_SETTINGS,
  };
  const entries = times(5000, (index) =>
    anAlert({ postId: `ppomppu:ppomppu-${700_000 + index}`, title: LONG_TITLE }),
  );
  const items = times(200, (index) => aPost({ id: `zod:${index}`, title: LONG_TITLE }));

  const store = await launchStore();
  store.dispatch(userDataReplaced(data));
  store.dispatch(alertsArrived({ entries, now: Date.now() }));
  for (const listId of keptIds) {
    store.dispatch(
      pageCached({ listId, keptIds, page: { items, failing: false, hasMore: true, fetchedAt: null } }),
    );
  }
  await store.persistence.saveNow();
  expect(phoneStorage.rows.has('kkachi:bookmarks#1')).toBe(true);

  const restarted = (await launchStore()).getState();
  expect(selectUserData(restarted)).toEqual(data);
  expect(restarted.alerts.history).toEqual(store.getState().alerts.history);
  expect(restarted.alerts.history.length).toBeGreaterThan(900);
  expect(Object.keys(restarted.cache.feeds)).toEqual(keptIds);
});
