import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { postOpened } from '@/lib/post/post-opened';
import { dealsApi } from '@/lib/relay/deals';
import { historyCleared } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { alertEventSchema, setAsideAlertSchema, type AlertEvent, type SetAsideAlert } from './alert-event';
import { capHistory, capSeen, HISTORY_LIMITS, type SeenAlert } from './history-limits';

// One key in storage: an id saved as seen without its entry would lose the alert for good.
const stateSchema = z.object({
  /** Newest first. */
  history: z.array(alertEventSchema),
  /** Outlives the history, so that an alert sent again is recognised after Clear history too. */
  seen: z.array(z.tuple([z.string(), z.number()])),
  setAside: z.array(setAsideAlertSchema).default([]),
});
export type AlertsState = z.infer<typeof stateSchema>;

const initialState: AlertsState = { history: [], seen: [], setAside: [] };

/** Searches the plain entries, since drafting a thousand of them would delay a tap. */
function mark(
  state: AlertsState,
  flag: 'read' | 'announced' | 'ended' | 'adult',
  isMeant: (entry: AlertEvent) => boolean,
  value = true,
): void {
  const { history } = current(state);
  const isDue = (entry: AlertEvent): boolean => entry[flag] !== value && isMeant(entry);
  if (history.some(isDue))
    state.history = history.map((entry) => (isDue(entry) ? { ...entry, [flag]: value } : entry));
}

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsArrived(
      state,
      { payload: { entries, now } }: PayloadAction<{ entries: AlertEvent[]; now: number }>,
    ) {
      const { history, seen, setAside } = current(state);
      return {
        setAside,
        history: capHistory([...entries, ...history]),
        seen: capSeen([...entries.map(({ id }): SeenAlert => [id, now]), ...seen], now),
      };
    },
    alertsSetAside(state, { payload }: PayloadAction<SetAsideAlert[]>) {
      state.setAside = payload.slice(0, HISTORY_LIMITS.setAside);
    },
    postsAnnounced(state, { payload }: PayloadAction<{ postIds: string[] }>) {
      const postIds = new Set(payload.postIds);
      mark(state, 'announced', ({ postId }) => postIds.has(postId));
    },
    allAlertsRead(state) {
      mark(state, 'read', () => true);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(postOpened, (state, { payload }) =>
        mark(state, 'read', ({ postId }) => postId === payload.postId),
      )
      .addCase(historyCleared, (state) => {
        state.history = [];
        state.setAside = [];
      })
      // A deal usually ends after its alert, and an alert does not carry the site's own adult mark.
      .addMatcher(dealsApi.endpoints.deals.matchFulfilled, (state, { payload }) => {
        const deals = new Map(payload.map((deal) => [deal.id, deal]));
        mark(state, 'ended', ({ postId }) => deals.get(postId)?.ended === true);
        mark(state, 'ended', ({ postId }) => deals.get(postId)?.ended === false, false);
        mark(state, 'adult', ({ postId }) => deals.get(postId)?.adult === true);
      }),
  selectors: { selectAlertHistory: (state) => state.history },
});

export const { alertsArrived, alertsSetAside, postsAnnounced, allAlertsRead } = slice.actions;
export const { selectAlertHistory } = slice.selectors;

export const selectUnreadAlertCount = createSelector(
  selectAlertHistory,
  (history) => history.filter(({ read }) => !read).length,
);

export const selectSeenAlertIds = createSelector(
  (state: { alerts: AlertsState }) => state.alerts.seen,
  (seen): ReadonlySet<string> => new Set(seen.map(([id]) => id)),
);

export const storedAlerts: StoredSlice<AlertsState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
