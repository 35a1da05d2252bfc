import type { FeedPage } from '@kkachi/contract/feed';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted, historyCleared } from '@/lib/store/shared-actions';

import type { DealOrder } from './deal-order';
import { atPlace, withFirstPage, withNextPage, type Feed } from './feed';
import type { Trouble } from './trouble';

/** The feeds read lately, by `feedKey`, each with all its pages and the reader's place. */
interface FeedsState {
  byKey: Partial<Record<string, Feed>>;
  leftAt: Record<string, number>;
  dealOrder: DealOrder;
}

type FeedAction<Payload> = PayloadAction<{ key: string } & Payload>;

// After this long, people come back for what is new and not for where they were.
const PLACE_KEPT_MS = 30 * MINUTE_MS;

const initialState: FeedsState = { byKey: {}, leftAt: {}, dealOrder: 'newest' };

// Works on the plain feed: a draft would wrap each of its thousands of posts in a proxy.
function change(state: FeedsState, key: string, update: (feed: Feed) => Feed): void {
  const feed = original(state)?.byKey[key];
  if (feed) state.byKey[key] = update(feed);
}

function loadOf(page: number): 'refresh' | 'paging' {
  return page === 1 ? 'refresh' : 'paging';
}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedOpened(state, { payload: { key, feed, now } }: FeedAction<{ feed: Feed; now: number }>) {
      for (const [other, leftAt] of Object.entries(state.leftAt)) {
        if (other !== key && now - leftAt < PLACE_KEPT_MS) continue;
        delete state.byKey[other];
        delete state.leftAt[other];
      }
      state.byKey[key] = feed;
    },
    feedLeft(state, { payload: { key, now } }: FeedAction<{ now: number }>) {
      state.leftAt[key] = now;
    },
    placeChanged(state, { payload: { key, place } }: FeedAction<{ place: string | null }>) {
      change(state, key, (feed) => (feed.place === place ? feed : atPlace(feed, place)));
    },
    /** Does nothing to a feed that has been sent back to its top. */
    placeRefined(state, { payload: { key, place } }: FeedAction<{ place: string }>) {
      change(state, key, (feed) => (feed.place === null ? feed : { ...feed, place }));
    },
    dealOrderChosen(state, { payload }: PayloadAction<DealOrder>) {
      state.dealOrder = payload;
    },
    pageRequested(state, { payload: { key, page } }: FeedAction<{ page: number }>) {
      const load = loadOf(page);
      change(state, key, (feed) => ({ ...feed, [load]: { ...feed[load], isRunning: true } }));
    },
    pageArrived(state, { payload: { key, page, reply } }: FeedAction<{ page: number; reply: FeedPage }>) {
      change(state, key, (feed) =>
        page === 1 ? withFirstPage(feed, reply) : withNextPage(feed, page, reply),
      );
    },
    pageFailed(state, { payload: { key, page, trouble } }: FeedAction<{ page: number; trouble: Trouble }>) {
      change(state, key, (feed) => ({ ...feed, [loadOf(page)]: { isRunning: false, trouble } }));
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(historyCleared, allDataDeleted), () => initialState),
  selectors: {
    /** The feed, unless it was left too long before `now` to go on from. */
    selectFeed: (state, key: string, now: number) =>
      now - (state.leftAt[key] ?? now) < PLACE_KEPT_MS ? state.byKey[key] : undefined,
  },
});

export const {
  feedOpened,
  feedLeft,
  placeChanged,
  placeRefined,
  dealOrderChosen,
  pageRequested,
  pageArrived,
  pageFailed,
} = feedsSlice.actions;
export const { selectFeed } = feedsSlice.selectors;
