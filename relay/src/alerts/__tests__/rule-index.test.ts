import { randomUUID } from 'node:crypto';

import { alertId } from '@kkachi/contract/alert';
import { foldPost, foldRule, judgePost } from '@kkachi/contract/match';
import { ruleBodySchema, type RuleBody } from '@kkachi/contract/rule';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { buildRuleBody } from '../../../../test/relay-client';
import { openTestStore, type TestStore } from '../../../../test/relay-store';
import { buildDeal } from '../../../../test/scripted-source';
import { posts, rules } from '../../db/schema';
import type { ListedPost } from '../../sites/listed-post';
import { removeRule, saveRule } from '../rule-store';

// Text that folds, outruns an anchor, lies outside the BMP, or means something to LIKE or an array literal.
const PIECES = [
  ...[
    'ssd',
    'SSD',
    'ｓｓｄ',
    's',
    '삼성',
    '삼성'.normalize('NFD'),
    '성',
    'ㅋㅋ',
    '㈜',
    'İ',
    'Σ',
    '🔥',
    '\u200B',
  ],
  ...[' ', ' ', ' ', '%', '_', '\\', '"', "'", '{', ',', 'NULL', 'abcdefghijkl', 'abcdefghijklm'],
];
const BOARD_IDS = ['eomisae-fs', 'eomisae-os'];
const RULE_IDS = Array.from({ length: 8 }, (_, index) => `aaaaaaaa-0000-4000-8000-00000000000${index}`);

const text = (minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...PIECES), minLength, maxLength });
const minimum = fc.option(fc.integer({ min: 0, max: 3 }), { freq: 2 });
const ruleBody = fc
  .record({
    includeKeywords: fc.array(fc.oneof(text(1, 1), text(2, 3), fc.constant('s s')), { maxLength: 3 }),
    excludeKeywords: fc.array(text(1, 2), { maxLength: 2 }),
    minUpvotes: minimum,
    minComments: minimum,
    sourceBoardIds: fc.subarray(BOARD_IDS, { minLength: 1 }),
    adultFilter: fc.boolean(),
  })
  .map((body) => ruleBodySchema.safeParse(body).data);
const ruleStep = fc.record({
  ruleId: fc.constantFrom(...RULE_IDS),
  body: fc.option(ruleBody, { nil: undefined }),
});
// A field left out stays as it was, so that many steps change only a count.
const postStep = fc.record({
  id: fc.constantFrom('eomisae:1', 'eomisae:2', 'eomisae:3'),
  boardId: fc.constantFrom(...BOARD_IDS),
  title: fc.option(text(4, 20), { freq: 2, nil: undefined }),
  adult: fc.constantFrom(undefined, undefined, true, false),
  upvotes: fc.integer({ min: -2, max: 4 }),
  comments: fc.integer({ min: 0, max: 4 }),
});

describeOnBothDatabases('the rule index', (newDatabase) => {
  let store: TestStore;
  beforeAll(async () => void (store = await openTestStore(await newDatabase())));
  afterAll(() => store.database.close());

  it('records exactly what the match formula says, in any order of rules, edits and polls', async () => {
    let alertsSeen = 0;
    const steps = fc.array(fc.oneof(ruleStep, postStep), { minLength: 25, maxLength: 35 });
    const property = fc.asyncProperty(steps, async (history) => {
      await store.database.queries.delete(posts);
      await store.database.queries.delete(rules);
      const deviceKey = await store.addDevice();
      const liveRules = new Map<string, RuleBody>();
      const listed = new Map<string, ListedPost>();
      const expected = new Set<string>();

      for (const step of history) {
        if ('boardId' in step) {
          const last = listed.get(step.boardId + step.id) ?? buildDeal({ title: 'ssds ssd' });
          const post = { ...last, ...step, title: step.title ?? last.title, adult: step.adult ?? last.adult };
          listed.set(step.boardId + step.id, post);
          await store.storePage([post]);
        } else if (step.body) {
          liveRules.set(step.ruleId, step.body);
          await saveRule(store.database, { deviceKey, id: step.ruleId }, step.body, Date.now());
        } else {
          liveRules.delete(step.ruleId);
          await removeRule(store.database, { deviceKey, id: step.ruleId }, Date.now());
        }
        for (const [ruleId, body] of liveRules) {
          const met = [...listed.values()].filter(
            (post) => judgePost(foldPost(post), foldRule(body)).kind === 'match',
          );
          for (const post of met) expected.add(alertId(ruleId, post.id));
        }
      }

      const recorded = await store.inbox.read(deviceKey);
      expect(recorded.map(({ id }) => id).sort()).toEqual([...expected].sort());
      alertsSeen += recorded.length;
    });
    await fc.assert(property, { seed: 8, numRuns: 60, endOnFailure: true });
    expect(alertsSeen).toBeGreaterThan(200);
  }, 180_000);

  it('holds the largest rule that the contract allows', async () => {
    const keyword = (seed: number) =>
      String.fromCodePoint(
        ...Array.from({ length: 40 }, (_, index) => 0x20000 + (((seed * 40 + index) * 7919) % 40_000)),
      );
    const keywords = (first: number) => Array.from({ length: 10 }, (_, index) => keyword(first + index));
    const body = ruleBodySchema.parse(
      buildRuleBody({ includeKeywords: keywords(0), excludeKeywords: keywords(10) }),
    );
    const deviceKey = await store.addDevice();
    await saveRule(store.database, { deviceKey, id: randomUUID() }, body, Date.now());

    const wanted = buildDeal({ title: `new${keyword(9)}!` });
    await store.storePage([
      wanted,
      buildDeal({ title: keyword(9) + keyword(19) }),
      buildDeal({ title: keyword(9).slice(0, -2) }),
    ]);
    expect(await store.inbox.read(deviceKey)).toMatchObject([{ postId: wanted.id }]);
  });
});
