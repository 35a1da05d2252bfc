import type { FeedItem } from '@kkachi/contract/feed';
import { foldPost } from '@kkachi/contract/match';
import type { RuleBody } from '@kkachi/contract/rule';
import { aPost } from '@test/app/builders';

import { previewRule, type JudgedDeal } from '../preview-rule';
import { adviseOn } from '../rule-advice';
import { BLANK_RULE } from '../rule-form';
import { describeVerdict } from '../rule-words';

function preview(posts: Partial<FeedItem>[], rule: Partial<RuleBody>) {
  const deals = posts.map((post, n) =>
    foldPost(aPost({ id: `p:${n}`, boardId: 'clien-jirum', upvotes: 0, comments: 0, ...post })),
  );
  return previewRule(deals, { ...BLANK_RULE, adultFilter: true, ...rule });
}

const reasons = (deals: JudgedDeal[]) => deals.map(({ verdict }) => describeVerdict(verdict));

test('deals are sorted into matches, climbing and excluded, with what each keyword finds', () => {
  const result = preview(
    [
      { title: '65W 충전기', upvotes: 42 },
      { title: '무선 충전기', upvotes: 3 },
      { title: 'Car CHARGER 충전기', upvotes: 27 },
      { title: '중고 충전기', upvotes: 50 },
      { title: '감귤', upvotes: 30 },
      { title: '충전기', upvotes: 99, boardId: 'zod-deal' },
    ],
    {
      includeKeywords: ['충전기', 'charger', 'ssd'],
      excludeKeywords: ['중고'],
      minUpvotes: 30,
      sourceBoardIds: ['clien-jirum'],
    },
  );

  expect(result.matches.map(({ deal }) => deal.title)).toEqual(['65W 충전기']);
  expect(reasons(result.climbing)).toEqual(['27 of 30 upvotes', '3 of 30 upvotes']);
  expect(reasons(result.excluded)).toEqual(['excluded by 중고']);
  expect(result.finds.map(({ found }) => found)).toEqual([4, 1, 0]);
  expect([result.total, result.reach.minUpvotes]).toEqual([5, 3]);
});

test.each([
  [true, 0],
  [false, 1],
])('with the adult filter %s, an adult deal counts %i time(s)', (adultFilter, count) => {
  const result = preview([{ title: 'charger', adult: true }], { includeKeywords: ['charger'], adultFilter });
  expect([result.total, result.matches.length, result.finds[0]!.found]).toEqual([count, count, count]);
});

test.each([[[10, 40]], [[40, 10]]])('a post listed on two boards with %j upvotes is one match', (counts) => {
  const listings = ['eomisae-fs', 'eomisae-rt'].map((boardId, n) => ({
    id: 'eomisae:1',
    boardId,
    upvotes: counts[n],
  }));
  const result = preview(listings, { minUpvotes: 30 });
  expect([result.total, result.matches.length, result.climbing.length]).toEqual([1, 1, 0]);
});

const A_DAY = Array.from({ length: 200 }, (_, n) => ({ title: `상품 ${n} (무료)`, upvotes: n }));

test.each<[Partial<RuleBody>, string | undefined, string | undefined]>([
  [{ includeKeywords: ['모니터'], excludeKeywords: ['모니'] }, 'neverFires', 'neverFires'],
  [{ includeKeywords: ['ＳＳＤ', '램'], excludeKeywords: ['ssd'] }, 'keywordBlocked', 'keywordBlocked'],
  [{ includeKeywords: ['램'], excludeKeywords: ['램프'] }, undefined, undefined],
  [{ minUpvotes: 0 }, 'tooBroad', 'tooBroad'],
  [{ includeKeywords: ['무료'] }, 'tooBroad', undefined],
  [{ minUpvotes: 100 }, 'tooBusy', undefined],
  [{ minUpvotes: 190 }, undefined, undefined],
  [{ minUpvotes: 5000 }, 'outOfReach', undefined],
])('the advice on %j is %s, and %s offline', (rule, online, offline) => {
  expect(adviseOn({ ...BLANK_RULE, ...rule }, preview(A_DAY, rule))?.kind).toBe(online);
  expect(adviseOn({ ...BLANK_RULE, ...rule }, null)?.kind).toBe(offline);
});
