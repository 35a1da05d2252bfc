import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { foldPost, foldRule, isInAlertWindow, judgePost, type MatchablePost } from '../match';
import type { RuleBody } from '../rule';

function judge(post: Partial<MatchablePost>, rule: Partial<RuleBody>) {
  return judgePost(
    foldPost({ boardId: 'zod-deal', title: '삼성 SSD 1TB', upvotes: 0, comments: 0, adult: false, ...post }),
    foldRule({
      includeKeywords: [],
      excludeKeywords: [],
      minUpvotes: null,
      minComments: null,
      sourceBoardIds: ['zod-deal'],
      adultFilter: true,
      ...rule,
    }),
  );
}

describe('a keyword', () => {
  it.each([
    ['기저귀'.normalize('NFD'), '팬티 기저귀'],
    ['기저귀', '팬티 기저귀'.normalize('NFD')],
    ['ssd', 'ＳＳＤ １ＴＢ'],
    ['10kg', '쌀 10㎏'],
    ['500ml', '생수 500㎖'],
    ['2l', '생수 2ℓ'],
    ['모니터', '모니\u200B터'],
    ['990 pro', '990\u00A0PRO'],
    ['990 pro', '990\u3000PRO'],
    ['990 pro', '990  PRO'],
    ['1+1', '만두 1+1'],
    ['9,900', '19,900원'],
    ['쌀', '햅쌀 10kg'],
    ['램', 'LG 그램'],
    ['배', '보조배터리'],
    ['ㅋㅋ', 'ㅋㅋㅠㅠ'],
    ['ΟΣ', 'ΟΣΑ'],
  ])('%s is found in %s, to include or to exclude', (keyword, title) => {
    expect(judge({ title }, { includeKeywords: [keyword] })).toEqual({ kind: 'match', keyword });
    expect(judge({ title }, { excludeKeywords: [keyword] })).toEqual({ kind: 'excluded', keyword });
  });

  it.each([
    ['배', '백미'],
    ['커피', '커필'],
    ['990 pro', '990PRO'],
    ['제로콜라', '콜라 제로'],
    ['m.2', 'M12 드릴'],
    ['9900', '9,900원'],
  ])('%s is not found in %s', (keyword, title) => {
    expect(judge({ title }, { includeKeywords: [keyword] })).toEqual({ kind: 'noKeyword' });
  });

  it('copied from a title is found there in any case and normal form', () => {
    const word = fc.string({
      unit: fc.constantFrom(...'aZ9é가뷁똠ㅋㅠＳ㎏+.%_'),
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(word, word, word, (before, middle, after) => {
        const keyword = middle.toUpperCase().normalize('NFD');
        expect(judge({ title: before + middle + after }, { includeKeywords: [keyword] }).kind).toBe('match');
      }),
      { seed: 7 },
    );
  });
});

describe('a rule', () => {
  it('needs only one of its keywords, and names it', () => {
    expect(judge({}, { includeKeywords: ['hdd', 'Ssd'] })).toEqual({ kind: 'match', keyword: 'Ssd' });
  });

  it('ignores boards that are not its sources', () => {
    expect(judge({ boardId: 'clien-jirum' }, { includeKeywords: ['ssd'] })).toEqual({ kind: 'otherSource' });
  });

  it('matches at each minimum and says how far a post is below it', () => {
    const rule = { minUpvotes: 30, minComments: 5 };
    expect(judge({ upvotes: 30, comments: 5 }, rule)).toEqual({ kind: 'match', keyword: null });
    expect(judge({ upvotes: 29, comments: 5 }, rule)).toEqual({
      kind: 'belowUpvotes',
      count: 29,
      minimum: 30,
    });
    expect(judge({ upvotes: 30, comments: 4 }, rule)).toEqual({
      kind: 'belowComments',
      count: 4,
      minimum: 5,
    });
  });

  it('tells a minimum of 0 from none, for a post voted below zero', () => {
    expect(judge({ upvotes: -2 }, { minUpvotes: 0 }).kind).toBe('belowUpvotes');
    expect(judge({ upvotes: -2 }, { includeKeywords: ['ssd'] }).kind).toBe('match');
  });

  it('is quiet for an adult post only while the filter is on', () => {
    expect(judge({ adult: true }, { minUpvotes: 0 }).kind).toBe('adult');
    expect(judge({ adult: true }, { minUpvotes: 0, adultFilter: false }).kind).toBe('match');
  });
});

it('a post can alert for 24 hours from when it was posted', () => {
  const now = Date.parse('2027-01-02T00:00:00Z');
  expect(isInAlertWindow('2027-01-01T09:00:01+09:00', now)).toBe(true);
  expect(isInAlertWindow('2027-01-01T00:00:00Z', now)).toBe(false);
});
