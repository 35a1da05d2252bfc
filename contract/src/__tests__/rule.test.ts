import { describe, expect, it } from 'vitest';

import { findRuleProblems, ruleBodySchema, ruleConditionsSchema, type RuleConditions } from '../rule';

function conditions(overrides: Partial<RuleConditions>): RuleConditions {
  const none = { excludeKeywords: [], minUpvotes: null, minComments: null };
  return { ...none, includeKeywords: ['ssd'], sourceBoardIds: ['clien-jirum'], ...overrides };
}

const words = (count: number) => Array.from({ length: count }, (_, index) => `word${index}`);

describe('rule validation', () => {
  it.each<[string, Partial<RuleConditions>]>([
    ['a keyword alone', {}],
    ['a minimum of 0 alone', { includeKeywords: [], minComments: 0 }],
    ['the largest minimum', { minUpvotes: 100_000 }],
    ['ten keywords in each list', { includeKeywords: words(10), excludeKeywords: words(10) }],
    ['eleven keywords of which two are the same', { includeKeywords: [...words(10), 'WORD0'] }],
    ['40 decomposed syllables', { includeKeywords: ['뷁'.repeat(40).normalize('NFD')] }],
    ['40 emoji', { includeKeywords: ['🔥'.repeat(40)] }],
  ])('accepts %s', (_name, overrides) => {
    expect(findRuleProblems(conditions(overrides))).toEqual({});
  });

  it.each<[Partial<RuleConditions>, string]>([
    [{ includeKeywords: [] }, 'noCondition'],
    [{ includeKeywords: ['\u200B'] }, 'keywordEmpty'],
    [{ excludeKeywords: ['\u3164'] }, 'keywordEmpty'],
    [{ includeKeywords: ['가'.repeat(41)] }, 'keywordTooLong'],
    [{ includeKeywords: ['㎏'.repeat(21)] }, 'keywordTooLong'],
    [{ includeKeywords: ['a\u0000'] }, 'keywordUnreadable'],
    [{ includeKeywords: ['a\uD83D'] }, 'keywordUnreadable'],
    [{ excludeKeywords: words(11) }, 'tooManyKeywords'],
    [{ minUpvotes: -1 }, 'badThreshold'],
    [{ minUpvotes: 100_001 }, 'badThreshold'],
    [{ minComments: 1.5 }, 'badThreshold'],
    [{ minComments: NaN }, 'badThreshold'],
    [{ sourceBoardIds: [] }, 'noSource'],
    [{ sourceBoardIds: ['clien-park'] }, 'unknownSource'],
  ])('refuses %j as %s, on that field', (overrides, problem) => {
    expect(findRuleProblems(conditions(overrides))).toEqual({ [Object.keys(overrides)[0]!]: problem });
  });

  it('names both faults of an empty form', () => {
    expect(findRuleProblems(conditions({ includeKeywords: [], sourceBoardIds: [] }))).toEqual({
      includeKeywords: 'noCondition',
      sourceBoardIds: 'noSource',
    });
  });

  it('trims keywords and keeps the first spelling of each', () => {
    const rule = ruleConditionsSchema.parse(
      conditions({ includeKeywords: [' SSD ', 'ssd', 'ＳＳＤ', '990  pro'] }),
    );
    expect(rule.includeKeywords).toEqual(['SSD', '990 pro']);
  });

  it('holds the body sent to the relay to the same rules, with the reason in words', () => {
    const body = { ...conditions({ includeKeywords: [] }), adultFilter: true };
    expect(ruleBodySchema.safeParse(body).error?.issues[0]?.message).toMatch(/one keyword or one minimum/);
  });
});
