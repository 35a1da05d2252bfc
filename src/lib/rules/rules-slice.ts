import { LIMITS } from '@kkachi/contract/limits';
import type { RuleConditions } from '@kkachi/contract/rule';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { deviceFoundUnknown, deviceRegistered } from '@/lib/push/push-slice';
import { settingsChanged } from '@/lib/settings/settings-slice';
import { userDataReplaced } from '@/lib/store/shared-actions';
import type { StoredSlice } from '@/lib/store/stored-slice';

import { alertRuleSchema, type AlertRule } from './alert-rule';

const stateSchema = z.object({ items: z.array(alertRuleSchema) });
type RulesState = z.infer<typeof stateSchema>;

type NewRule = RuleConditions & Pick<AlertRule, 'id' | 'enabled'>;
type RuleChange = Partial<NewRule> & Pick<AlertRule, 'id'>;
type Stamped<Change> = Change & Pick<AlertRule, 'syncState' | 'updatedAt'>;

const initialState: RulesState = { items: [] };

function stamp<Change>(change: Change): Stamped<Change> {
  return { ...change, syncState: 'pending', updatedAt: new Date().toISOString() };
}

function isFull({ items }: RulesState): boolean {
  return items.length >= LIMITS.rulesPerDevice;
}

function findRule({ items }: RulesState, ruleId: string): AlertRule | undefined {
  return items.find(({ id }) => id === ruleId);
}

function resendAll({ items }: RulesState): void {
  for (const rule of items) if (rule.enabled) rule.syncState = 'pending';
}

const slice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    /** The newest comes first, unless an undo puts one back where it was. */
    ruleAdded: {
      prepare: (rule: NewRule, position: number = 0) => ({ payload: { rule: stamp(rule), position } }),
      reducer(state, { payload: { rule, position } }: PayloadAction<{ rule: AlertRule; position: number }>) {
        if (!isFull(state) && !findRule(state, rule.id)) state.items.splice(position, 0, rule);
      },
    },
    ruleChanged: {
      prepare: (change: RuleChange) => ({ payload: stamp(change) }),
      reducer(state, { payload }: PayloadAction<Stamped<RuleChange>>) {
        const rule = findRule(state, payload.id);
        if (rule) Object.assign(rule, payload);
      },
    },
    ruleRemoved(state, { payload }: PayloadAction<Pick<AlertRule, 'id'>>) {
      state.items = state.items.filter(({ id }) => id !== payload.id);
    },
    ruleSyncEnded(state, { payload }: PayloadAction<Pick<AlertRule, 'id' | 'syncState'>>) {
      const rule = findRule(state, payload.id);
      if (rule) rule.syncState = payload.syncState;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataReplaced, (state, { payload }) => {
        state.items = payload.alertRules.map((rule) => ({ ...rule, syncState: 'pending' }));
      })
      .addCase(settingsChanged, (state, { payload }) => {
        if (payload.adultFilter !== undefined) resendAll(state);
      })
      .addCase(deviceRegistered, resendAll)
      .addCase(deviceFoundUnknown, resendAll),
  selectors: {
    selectRules: (state) => state.items,
    selectRule: findRule,
    selectAreRulesFull: isFull,
    selectActiveRuleCount: (state) => state.items.filter(({ enabled }) => enabled).length,
  },
});

export const { ruleAdded, ruleChanged, ruleRemoved, ruleSyncEnded } = slice.actions;
export const { selectRules, selectRule, selectAreRulesFull, selectActiveRuleCount } = slice.selectors;

export const storedRules: StoredSlice<RulesState> = {
  reducer: slice.reducer,
  kind: 'user',
  version: 1,
  schema: stateSchema,
};
