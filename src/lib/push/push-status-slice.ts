import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { allDataDeleted } from '@/lib/store/shared-actions';

import type { PushPermission } from './push-channel';
import { inboxChecked } from './push-slice';

interface PushStatus {
  /** Null until the system has answered. */
  permission: PushPermission | null;
  isInboxUnreachable: boolean;
}

const initialState: PushStatus = { permission: null, isInboxUnreachable: false };

function clearFailure(state: PushStatus): void {
  state.isInboxUnreachable = false;
}

export const pushStatusSlice = createSlice({
  name: 'pushStatus',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    inboxCheckFailed(state) {
      state.isInboxUnreachable = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(inboxChecked, clearFailure).addCase(allDataDeleted, clearFailure),
});

export const { permissionRead, inboxCheckFailed } = pushStatusSlice.actions;
