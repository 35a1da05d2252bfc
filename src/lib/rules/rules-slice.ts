import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { alertRuleSchema } from './alert-rule';

const stateSchema = z.object({ items: z.array(alertRuleSchema) });
type RulesState = z.infer<typeof stateSchema>;

const initialState: RulesState = { items: [] };

const slice = createSlice({
  name: 'rules',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(userDataReplaced, (_state, { payload }) => ({ items: payload.alertRules })),
});

export const storedRules: StoredSlice<RulesState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
