import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(userDataReplaced, (_state, { payload }) => payload.settings),
});

export const { settingsChanged } = slice.actions;

export const storedSettings: StoredSlice<Settings> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: settingsSchema,
};
