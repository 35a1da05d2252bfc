import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';

import { pushStatusSlice } from '@/lib/push/push-status-slice';
import { feedsSlice } from '@/lib/feed/feeds-slice';
import { revealedSlice } from '@/lib/feed/revealed-slice';
import { relayApi } from '@/lib/relay/relay-api';

import { storageSlice } from './storage-slice';
import type { StoredReducers, StoredState } from './stored-slices';

/** Slices that last only as long as the app runs. */
const sessionReducers = {
  [relayApi.reducerPath]: relayApi.reducer,
  storage: storageSlice.reducer,
  feeds: feedsSlice.reducer,
  revealed: revealedSlice.reducer,
  pushStatus: pushStatusSlice.reducer,
};

export type RootState = StoredState & StateFromReducersMapObject<typeof sessionReducers>;

export function createRootReducer(storedReducers: StoredReducers): Reducer<RootState> {
  return combineReducers({ ...storedReducers, ...sessionReducers });
}
