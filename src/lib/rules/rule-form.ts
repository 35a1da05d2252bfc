import { DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { foldText } from '@kkachi/contract/fold';
import { LIMITS } from '@kkachi/contract/limits';
import { findRuleProblems, type RuleConditions, type RuleProblems } from '@kkachi/contract/rule';

import { enterKeywords } from './keyword-entry';

/** A rule as it is being typed. */
export interface RuleForm extends Omit<RuleConditions, 'minUpvotes' | 'minComments'> {
  /** Text that is not a chip yet. It counts all the same. */
  includeDraft: string;
  excludeDraft: string;
  minUpvotes: string;
  minComments: string;
}

export interface FormReading {
  conditions: RuleConditions;
  problems: RuleProblems;
}

export const ALL_SOURCE_IDS = DEAL_BOARDS.map(({ id }) => id);

export const BLANK_RULE: RuleConditions = {
  includeKeywords: [],
  excludeKeywords: [],
  minUpvotes: null,
  minComments: null,
  sourceBoardIds: ALL_SOURCE_IDS,
};

const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/;

/** Null when blank, and NaN, which validation refuses, for anything but plain or grouped digits. */
export function readThreshold(typed: string): number | null {
  const text = foldText(typed);
  if (text === '') return null;
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/,/g, '')) : NaN;
}

/** "1,0" is no number, but may be on its way to "1,000". */
export function isHalfTypedNumber(typed: string): boolean {
  return /\d,\d{0,2}$/.test(typed);
}

export function toForm(rule: RuleConditions): RuleForm {
  return {
    includeKeywords: rule.includeKeywords,
    includeDraft: '',
    excludeKeywords: rule.excludeKeywords,
    excludeDraft: '',
    minUpvotes: String(rule.minUpvotes ?? ''),
    minComments: String(rule.minComments ?? ''),
    // A board that has left the catalogue has no chip with which to take it out.
    sourceBoardIds: ALL_SOURCE_IDS.filter((id) => rule.sourceBoardIds.includes(id)),
  };
}

export function readForm(form: RuleForm): FormReading {
  const include = enterKeywords(form.includeKeywords, form.includeDraft, LIMITS.keywordsPerList);
  const exclude = enterKeywords(form.excludeKeywords, form.excludeDraft, LIMITS.keywordsPerList);
  const conditions = {
    includeKeywords: include.keywords,
    excludeKeywords: exclude.keywords,
    minUpvotes: readThreshold(form.minUpvotes),
    minComments: readThreshold(form.minComments),
    sourceBoardIds: form.sourceBoardIds,
  };
  const problems = findRuleProblems(conditions);
  if (include.problem) problems.includeKeywords = include.problem;
  if (exclude.problem) problems.excludeKeywords = exclude.problem;
  return { conditions, problems };
}
