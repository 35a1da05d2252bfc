import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoredSlice } from '@/lib/store/stored-slice';

const stateSchema = z.object({ stoppedTotal: z.number() });
type ShieldRecord = z.infer<typeof stateSchema>;

const initialState: ShieldRecord = { stoppedTotal: 0 };

const slice = createSlice({
  name: 'shield',
  initialState,
  reducers: {
    requestsStopped(state, { payload }: PayloadAction<number>) {
      state.stoppedTotal += payload;
    },
  },
  selectors: { selectStoppedTotal: (state) => state.stoppedTotal },
});

export const { requestsStopped } = slice.actions;
export const { selectStoppedTotal } = slice.selectors;

export const storedShield: StoredSlice<ShieldRecord> = {
  reducer: slice.reducer,
  kind: 'cache',
  version: 1,
  schema: stateSchema,
};
