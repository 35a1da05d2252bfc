import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@kkachi/contract/limits';
import type { RuleBody } from '@kkachi/contract/rule';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import type { TestDevice } from '../../../../test/relay-client';
import { startTestRelay, type TestRelay } from '../../../../test/relay-harness';
import { buildDeal, DEAL_BOARD_ID } from '../../../../test/scripted-source';
import type { ListedPost } from '../../sites/listed-post';

const hoursAgo = (hours: number) => new Date(Date.now() - hours * HOUR_MS).toISOString();

describeOnBothDatabases('a post and a rule', (newDatabase) => {
  let database: Record<string, string>;
  let relay: TestRelay;
  let device: TestDevice;
  // The tests share a relay, so each has a keyword of its own.
  let word: string;

  const deal = (overrides: Partial<ListedPost> = {}) => buildDeal({ title: `${word} 65W`, ...overrides });
  const putRule = (overrides: Partial<RuleBody> = {}, id?: string) =>
    device.putRule({ includeKeywords: [word], ...overrides }, id);
  async function drain() {
    const alerts = await device.alerts();
    await device.acknowledge(alerts);
    return alerts;
  }

  beforeAll(async () => {
    database = await newDatabase();
    relay = await startTestRelay(database);
  });
  afterAll(() => relay.stop());
  beforeEach(async () => {
    device = await relay.newDevice();
    word = randomUUID().slice(0, 8);
  });

  it('alert once, at 17, when the minimum is 17 and votes go 16, 17, 15, 20', async () => {
    const ruleId = await putRule({ minUpvotes: 17 });
    const post = deal({ comments: 3, spoiler: true });
    const drains = [];
    for (const upvotes of [16, 17, 15, 20]) {
      await relay.poll({ ...post, upvotes });
      drains.push(await drain());
    }
    const { id: postId, boardId, title, url } = post;
    const alert = { id: `${ruleId}:${postId}`, ruleId, postId, boardId, title, url };
    expect(drains).toEqual([
      [],
      [{ ...alert, upvotes: 17, comments: 3, ended: false, spoiler: true }],
      [],
      [],
    ]);
  });

  it('alert when only the comments cross their minimum, 5 hours on and on page 3', async () => {
    await putRule({ minUpvotes: 5, minComments: 10 });
    const post = deal({ postedAt: hoursAgo(5), upvotes: 8, comments: 9 });
    await relay.poll(post);
    expect(await drain()).toEqual([]);

    relay.source.show(DEAL_BOARD_ID, [buildDeal()], [buildDeal()], [{ ...post, comments: 10 }]);
    await relay.source.stored(DEAL_BOARD_ID, 3);
    expect(await drain()).toMatchObject([{ postId: post.id, comments: 10 }]);
  });

  it('alert once in all when the post vanishes, returns edited, and the relay restarts', async () => {
    await putRule();
    const post = deal();
    await relay.poll(post);
    expect(await drain()).toHaveLength(1);

    await relay.poll(buildDeal());
    await relay.poll({ ...post, title: `${word} (price cut)` });
    await relay.stop();
    relay = await startTestRelay(database);
    device.relayUrl = relay.url;
    await relay.poll({ ...post, title: `${word} (again)`, upvotes: 50 });
    expect(await drain()).toEqual([]);
  });

  it('do not alert when a 30-hour-old post rises to page 1, with or without a time of day', async () => {
    await putRule({ minUpvotes: 10 });
    const timed = deal({ postedAt: hoursAgo(30), upvotes: 10 });
    await relay.poll(timed, deal({ postedAt: hoursAgo(30), timePrecision: 'day', upvotes: 10 }));
    // The same post again, dated only by the end of its day.
    await relay.poll({ ...timed, postedAt: hoursAgo(12), timePrecision: 'day', upvotes: 99 });
    await putRule();
    expect(await drain()).toEqual([]);
  });

  it('alert when a finer time shows the post to be recent after all', async () => {
    await putRule();
    const post = deal({ postedAt: hoursAgo(24.5), timePrecision: 'hour' });
    await relay.poll(post);
    await relay.poll({ ...post, postedAt: hoursAgo(23.6), timePrecision: 'exact' });
    expect(await drain()).toHaveLength(1);
  });

  it('alert once for each rule that the post meets, however many of its keywords do', async () => {
    const ruleIds = [
      await putRule({ includeKeywords: ['ssd', '1tb'] }),
      await putRule({ includeKeywords: ['삼성'] }),
    ];
    await relay.poll(deal({ title: '삼성 SSD 1TB' }));
    expect((await drain()).map(({ ruleId }) => ruleId).sort()).toEqual(ruleIds.sort());
  });

  it('give a new rule the 12 posts of the last day at once, oldest first', async () => {
    const posts = Array.from({ length: 12 }, (_, index) => deal({ postedAt: hoursAgo(index * 2) }));
    await relay.poll(...posts, deal({ postedAt: hoursAgo(24.1) }));
    await putRule();
    expect((await drain()).map(({ postId }) => postId)).toEqual(posts.map(({ id }) => id).reverse());
  });

  it('repeat nothing when the rule is switched off and on, or edited', async () => {
    const ruleId = await putRule();
    const [first, whileOff] = [deal(), deal()];
    await relay.poll(first);
    expect(await drain()).toHaveLength(1);

    await device.call('DELETE', `/rules/${ruleId}`);
    await relay.poll(whileOff, first);
    expect(await drain()).toEqual([]);

    await putRule({}, ruleId);
    expect(await drain()).toMatchObject([{ postId: whileOff.id }]);
    await putRule({ minUpvotes: 0, excludeKeywords: ['used'] }, ruleId);
    await relay.poll(deal({ title: `used ${word}` }), whileOff, { ...first, upvotes: 5 });
    expect(await drain()).toEqual([]);
  });

  it('alert once when two of its sources list the post, or one lists it twice', async () => {
    await putRule({ sourceBoardIds: ['eomisae-fs', 'eomisae-os'] });
    const post = deal({ id: `eomisae:${word}`, boardId: 'eomisae-os' });
    await relay.poll(post, post);
    await relay.poll({ ...post, boardId: 'eomisae-fs' });
    expect(await drain()).toMatchObject([{ boardId: 'eomisae-os' }]);
  });

  it('keep judging the whole title after the site starts to cut it', async () => {
    await putRule({ minUpvotes: 5 });
    const post = deal({ title: `a long title that ends in ${word}` });
    await relay.poll(post);
    await relay.poll({ ...post, title: 'a long title th...', titleCut: true, upvotes: 5 });
    expect(await drain()).toMatchObject([{ title: post.title }]);
  });

  it('are not held up by a count too large for the database', async () => {
    await putRule({ minUpvotes: 100_000 });
    await relay.poll(deal({ upvotes: 1e15 }));
    expect(await drain()).toHaveLength(1);
  });

  it('never miss each other when they arrive at the same moment', async () => {
    const posts: ListedPost[] = [];
    const saves: Promise<string>[] = [];
    for (let round = 0; round < 20; round++) {
      posts.unshift(deal(), deal(), deal());
      relay.source.reads.once(DEAL_BOARD_ID, () => saves.push(putRule()));
      await relay.poll(...posts);
    }
    await Promise.all(saves);
    // 20 rules times 60 posts, and a call returns no more than one call can acknowledge.
    expect([(await drain()).length, (await drain()).length]).toEqual([1000, 200]);
  });

  it('still meet after the board failed for a while', async () => {
    await putRule();
    relay.source.answer(DEAL_BOARD_ID, { kind: 'failed', cause: 'HTTP 503' });
    await relay.source.stored(DEAL_BOARD_ID);
    await relay.poll(deal());
    expect(await drain()).toHaveLength(1);
    expect(relay.logLines.join('')).toMatch(/HTTP 503.*board failing[^]*board recovered/);
  });
});
