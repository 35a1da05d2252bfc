import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { relayApi } from '@/lib/relay/relay-api';

import { Persistence } from './persistence';
import { createRootReducer, type RootState } from './root-reducer';

interface ThunkExtra {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & ThunkExtra & { dispatch: AppDispatch };

export function createAppStore(): AppStore {
  const persistence: Persistence = new Persistence(() => store);
  const store = configureStore({
    reducer: createRootReducer(persistence.reducers),
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole state on every action, thousands of bookmarks included.
      getDefaultMiddleware({
        thunk: { extraArgument: { persistence } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(relayApi.middleware),
  });
  return { ...store, persistence };
}
