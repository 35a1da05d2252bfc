import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredSlice } from '@/lib/store/stored-slice';

const stateSchema = z.object({
  /** The token that the relay has for this device; null while it does not know the device. */
  pushToken: z.string().nullable(),
  lastCheckedAt: z.string().nullable(),
  /** Android answers alike before its prompt and after a first refusal. */
  wasPermissionAsked: z.boolean(),
  /** Android reports the tap that launched the app again when it is reopened from Recents. */
  tappedIds: z.array(z.string()),
});
type PushState = z.infer<typeof stateSchema>;

const initialState: PushState = {
  pushToken: null,
  lastCheckedAt: null,
  wasPermissionAsked: false,
  tappedIds: [],
};

const TAPS_KEPT = 50;

// The screen counts in minutes, so a write to storage after every poll would be wasted.
const CHECK_PRECISION_MS = 25_000;

const slice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    deviceRegistered(state, { payload }: PayloadAction<{ pushToken: string }>) {
      state.pushToken = payload.pushToken;
    },
    deviceFoundUnknown(state) {
      state.pushToken = null;
    },
    inboxChecked(state, { payload: { now } }: PayloadAction<{ now: number }>) {
      if (state.lastCheckedAt && Math.abs(now - Date.parse(state.lastCheckedAt)) < CHECK_PRECISION_MS) return;
      state.lastCheckedAt = new Date(now).toISOString();
    },
    permissionAsked(state) {
      state.wasPermissionAsked = true;
    },
    notificationTapped(state, { payload }: PayloadAction<{ id: string }>) {
      state.tappedIds = [...state.tappedIds, payload.id].slice(-TAPS_KEPT);
    },
  },
});

export const { deviceRegistered, deviceFoundUnknown, inboxChecked, permissionAsked, notificationTapped } =
  slice.actions;

export const storedPush: StoredSlice<PushState> = {
  reducer: slice.reducer,
  kind: 'cache',
  version: 1,
  schema: stateSchema,
};
