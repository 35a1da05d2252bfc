import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  /** Until `open`, the store holds defaults, which must reach neither storage nor the relay. */
  status: 'loading' | 'unreadable' | 'open';
  unreadableSlices: string[];
  isSaveFailing: boolean;
}

const initialState: StorageState = { status: 'loading', unreadableSlices: [], isSaveFailing: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storeOpened(state) {
      state.status = 'open';
    },
    storeUnreadable(state, { payload }: PayloadAction<string[]>) {
      state.unreadableSlices = payload;
      state.status = 'unreadable';
    },
    saveSettled(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.isSaveFailing = payload.failed;
    },
  },
  selectors: {
    selectStorageStatus: (state) => state.status,
    selectUnreadableSlices: (state) => state.unreadableSlices,
    selectIsSaveFailing: (state) => state.isSaveFailing,
  },
});

export const { storeOpened, storeUnreadable, saveSettled } = storageSlice.actions;
export const { selectStorageStatus, selectUnreadableSlices, selectIsSaveFailing } = storageSlice.selectors;
