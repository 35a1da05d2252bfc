import type { Reducer, UnknownAction } from '@reduxjs/toolkit';

import { storedAlerts } from '@/lib/alerts/alerts-slice';
import { storedBoards } from '@/lib/boards/boards-slice';
import { storedBookmarks } from '@/lib/bookmarks/bookmarks-slice';
import { storedCache } from '@/lib/feed/cache-slice';
import { storedOpened } from '@/lib/feed/opened-slice';
import { storedShield } from '@/lib/post/shield-slice';
import { storedPush } from '@/lib/push/push-slice';
import { storedRules } from '@/lib/rules/rules-slice';
import { storedSettings } from '@/lib/settings/settings-slice';

/** By name in the state, which is also the name in storage. */
export const STORED_SLICES = {
  settings: storedSettings,
  boards: storedBoards,
  cache: storedCache,
  opened: storedOpened,
  bookmarks: storedBookmarks,
  shield: storedShield,
  rules: storedRules,
  alerts: storedAlerts,
  push: storedPush,
};

export type SliceName = keyof typeof STORED_SLICES;
export type StoredReducers = { [Name in SliceName]: (typeof STORED_SLICES)[Name]['reducer'] };
export type StoredState = { [Name in SliceName]: ReturnType<StoredReducers[Name]> };

export const SLICE_NAMES = Object.keys(STORED_SLICES) as SliceName[];

/** What an action would make of the stored slices, away from the store. A missing slice starts afresh. */
export function reduceStored(states: Partial<StoredState>, action: UnknownAction): StoredState {
  return Object.fromEntries(
    SLICE_NAMES.map((name) => [name, (STORED_SLICES[name].reducer as Reducer)(states[name], action)]),
  ) as StoredState;
}
