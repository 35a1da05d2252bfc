import { BOARDS } from '@kkachi/contract/catalogue';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';

import { postOpened } from '@/lib/post/post-opened';
import { historyCleared } from '@/lib/store/shared-actions';

import { pageCached, selectCachedPage } from '../cache-slice';
import { CACHE_BYTES } from '../cached-page';
import { startFeed } from '../feed';
import { ALL_DEALS } from '../feed-source';
import { feedLeft, feedOpened, selectFeed } from '../feeds-slice';
import { OPENED_POSTS_KEPT, selectOpenedIds } from '../opened-slice';
import { aPage, postNo } from './feed-builders';

it('stays within its bytes, with something of each of 60 boards and of All deals after a restart', async () => {
  const store = await launchStore();
  const keptIds = [ALL_DEALS, ...BOARDS.slice(0, 60).map(({ id }) => id)];
  const items = Array.from({ length: 100 }, (_, number) =>
    postNo(number, { title: '"감귤" 🍊 '.repeat(12) }),
  );
  for (const listId of keptIds) store.dispatch(pageCached({ listId, page: aPage([], { items }), keptIds }));
  await store.persistence.saveNow();

  const bytes = Buffer.byteLength(phoneStorage.rows.get('kkachi:cache')!);
  expect(bytes).toBeLessThanOrEqual(CACHE_BYTES);
  expect(bytes).toBeGreaterThan(CACHE_BYTES * 0.9);
  const restarted = (await launchStore()).getState();
  for (const listId of keptIds)
    expect(selectCachedPage(restarted, listId)?.items.slice(0, 20)).toEqual(items.slice(0, 20));
});

it('gives no room to a board that is not followed', async () => {
  const store = await launchStore();
  store.dispatch(pageCached({ listId: 'removed', page: aPage([1]), keptIds: ['removed', 'kept'] }));
  store.dispatch(pageCached({ listId: 'kept', page: aPage([2]), keptIds: ['kept'] }));
  store.dispatch(pageCached({ listId: 'linked', page: aPage([3]), keptIds: ['kept'] }));
  expect(Object.keys(store.getState().cache.feeds)).toEqual(['kept']);
});

it('forgets the posts opened longest ago', async () => {
  const postIds = Array.from({ length: OPENED_POSTS_KEPT }, (_, number) => `clien:${number}`);
  const store = await launchStore({ opened: { postIds } });
  for (const postId of ['clien:0', 'clien:new']) store.dispatch(postOpened({ postId }));
  const opened = selectOpenedIds(store.getState());
  expect([opened.size, opened.has('clien:0'), opened.has('clien:1')]).toEqual([
    OPENED_POSTS_KEPT,
    true,
    false,
  ]);
});

it('keeps a feed for half an hour after it is left, and for as long as it is open', async () => {
  const { dispatch, getState } = await launchStore();
  for (const key of ['open', 'left']) dispatch(feedOpened({ key, feed: startFeed(), now: 0 }));
  dispatch(feedLeft({ key: 'left', now: 0 }));
  expect(selectFeed(getState(), 'left', 29 * MINUTE_MS)).toBeDefined();
  expect(selectFeed(getState(), 'left', 30 * MINUTE_MS)).toBeUndefined();
  dispatch(feedOpened({ key: 'next', feed: startFeed(), now: 30 * MINUTE_MS }));
  expect(Object.keys(getState().feeds.byKey)).toEqual(['open', 'next']);
});

it('is emptied by Clear history, with the opened posts and this session’s searches', async () => {
  const store = await launchStore({ opened: { postIds: ['clien:1'] } });
  store.dispatch(pageCached({ listId: 'kept', page: aPage([1]), keptIds: ['kept'] }));
  store.dispatch(feedOpened({ key: 'kept?gift', feed: startFeed(), now: 0 }));
  store.dispatch(historyCleared());
  const { cache, opened, feeds } = store.getState();
  expect([cache.feeds, opened.postIds, feeds.byKey]).toEqual([{}, [], {}]);
});
