import type { FeedPage } from '@kkachi/contract/feed';

import { selectBoards } from '@/lib/boards/boards-slice';
import { boardPagesApi } from '@/lib/relay/board-pages';
import { dealsApi } from '@/lib/relay/deals';
import type { AppThunk } from '@/lib/store/create-store';

import { pageCached } from './cache-slice';
import { canPage } from './feed';
import { ALL_DEALS, feedKey, listIdOf, type FeedSource } from './feed-source';
import { pageArrived, pageFailed, pageRequested } from './feeds-slice';
import { troubleOf } from './trouble';

interface PageOutcome {
  data?: FeedPage;
  error?: { code?: string };
}

const ASK_NOW = { subscribe: false, forceRefetch: true };

function askRelay(source: FeedSource, page: number): AppThunk<Promise<PageOutcome>> {
  return async (dispatch) => {
    if (source.kind !== 'deals') {
      return dispatch(boardPagesApi.endpoints.boardPage.initiate({ ...source, page }, ASK_NOW));
    }
    const { data: items, error } = await dispatch(
      dealsApi.endpoints.deals.initiate(source.boardIds, ASK_NOW),
    );
    return {
      data: items && { items, failing: false, hasMore: false, fetchedAt: new Date().toISOString() },
      error,
    };
  };
}

function loadPage(source: FeedSource, page: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = feedKey(source);
    dispatch(pageRequested({ key, page }));
    const { data: reply, error } = await dispatch(askRelay(source, page));
    if (error || !reply) return void dispatch(pageFailed({ key, page, trouble: troubleOf(error?.code) }));

    dispatch(pageArrived({ key, page, reply }));
    // The feed is gone if history was cleared meanwhile, and then its page must not come back.
    if (page === 1 && source.kind !== 'search' && reply.items.length > 0 && getState().feeds.byKey[key]) {
      const keptIds = [ALL_DEALS, ...selectBoards(getState()).map(({ id }) => id)];
      dispatch(pageCached({ listId: listIdOf(source), page: reply, keptIds }));
    }
  };
}

export function refreshFeed(source: FeedSource): AppThunk<Promise<void>> {
  return loadPage(source, 1);
}

export function loadNextPage(source: FeedSource): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const feed = getState().feeds.byKey[feedKey(source)];
    if (feed && canPage(feed)) await dispatch(loadPage(source, feed.page + 1));
  };
}
