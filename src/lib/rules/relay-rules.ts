import type { RelayRule } from '@kkachi/contract/rule';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/lib/store/root-reducer';

import { selectRules } from './rules-slice';

/** What the relay should hold: the enabled rules, each with the adult filter, by id. */
export const selectWantedRules = createSelector(
  [selectRules, (state: RootState) => state.settings.adultFilter],
  (rules, adultFilter): ReadonlyMap<string, RelayRule> =>
    new Map(
      rules
        .filter(({ enabled }) => enabled)
        .map(({ enabled, syncState, updatedAt, ...rule }) => [rule.id, { ...rule, adultFilter }]),
    ),
);

/** Equal for rules that match alike, in whatever order their lists are. */
export function signatureOf(rule: RelayRule | undefined): string {
  if (!rule) return '';
  const lists = [rule.includeKeywords, rule.excludeKeywords, rule.sourceBoardIds].map((list) =>
    [...list].sort(),
  );
  return JSON.stringify([rule.id, lists, rule.minUpvotes, rule.minComments, rule.adultFilter]);
}
