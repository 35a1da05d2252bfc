import { z } from 'zod';

import { findBoard } from './catalogue';
import { findKeywordProblem, tidyKeywords } from './keywords';
import { LIMITS } from './limits';
import { idSchema } from './text';

const PROBLEM_MESSAGES = {
  keywordEmpty: 'A keyword cannot be blank',
  keywordTooLong: `A keyword can have at most ${LIMITS.keywordLength} characters`,
  keywordUnreadable: 'A keyword holds a character that cannot be stored',
  tooManyKeywords: `A list can have at most ${LIMITS.keywordsPerList} keywords`,
  badThreshold: `A minimum is a whole number from 0 to ${LIMITS.threshold}`,
  noCondition: 'A rule needs at least one keyword or one minimum',
  noSource: 'A rule needs at least one source',
  unknownSource: 'A source must be a hot-deal board of the catalogue',
} as const;

/** Why a rule is refused. The app translates it; the relay sends the English message. */
export type RuleProblem = keyof typeof PROBLEM_MESSAGES;

function asIssue(problem: RuleProblem): { message: string; params: { problem: RuleProblem } } {
  return { message: PROBLEM_MESSAGES[problem], params: { problem } };
}

export const keywordSchema = z.string().superRefine((keyword, context) => {
  const problem = findKeywordProblem(keyword);
  if (problem) context.addIssue({ code: 'custom', ...asIssue(problem) });
});

const keywordListSchema = z
  .array(keywordSchema)
  .overwrite(tidyKeywords)
  .refine((keywords) => keywords.length <= LIMITS.keywordsPerList, asIssue('tooManyKeywords'));

const thresholdSchema = z
  .number()
  .refine(
    (value) => Number.isInteger(value) && value >= 0 && value <= LIMITS.threshold,
    asIssue('badThreshold'),
  )
  .nullable();

const sourcesSchema = z
  .array(z.string())
  .overwrite((ids) => [...new Set(ids)])
  .refine((ids) => ids.length > 0, asIssue('noSource'))
  .refine((ids) => ids.every((id) => findBoard(id)?.alertable), asIssue('unknownSource'));

/** What a person sets in the rule editor. */
export const ruleConditionsSchema = z
  .object({
    includeKeywords: keywordListSchema,
    excludeKeywords: keywordListSchema,
    minUpvotes: thresholdSchema,
    minComments: thresholdSchema,
    sourceBoardIds: sourcesSchema,
  })
  .refine(
    (rule) => rule.includeKeywords.length > 0 || rule.minUpvotes !== null || rule.minComments !== null,
    {
      ...asIssue('noCondition'),
      path: ['includeKeywords'],
    },
  );
export type RuleConditions = z.infer<typeof ruleConditionsSchema>;

/** The body of `PUT /devices/{id}/rules/{ruleId}`. */
export const ruleBodySchema = ruleConditionsSchema.safeExtend({ adultFilter: z.boolean() });
export type RuleBody = z.infer<typeof ruleBodySchema>;

// Shape only: a rule whose board has since left the catalogue must still be listed, to be mended.
export const relayRuleSchema = z.object({
  id: idSchema,
  includeKeywords: z.array(z.string()),
  excludeKeywords: z.array(z.string()),
  minUpvotes: z.int().nullable(),
  minComments: z.int().nullable(),
  sourceBoardIds: z.array(z.string()),
  adultFilter: z.boolean(),
});
export type RelayRule = z.infer<typeof relayRuleSchema>;

export const rulesReplySchema = z.object({ rules: z.array(relayRuleSchema) });

export type RuleProblems = Partial<Record<keyof RuleConditions, RuleProblem>>;

/** The first problem of each field, for showing beside it. Empty when the rule is valid. */
export function findRuleProblems(conditions: RuleConditions): RuleProblems {
  const problems: RuleProblems = {};
  for (const issue of ruleConditionsSchema.safeParse(conditions).error?.issues ?? []) {
    // Typed conditions can fail a built-in check in one way only: a threshold of NaN.
    const problem = issue.code === 'custom' ? (issue.params?.problem as RuleProblem) : 'badThreshold';
    problems[issue.path[0] as keyof RuleConditions] ??= problem;
  }
  return problems;
}
