import { randomUUID } from 'node:crypto';

import { TEST_RULE_ID } from '@kkachi/contract/alert';
import { dealsReplySchema, type FeedItem } from '@kkachi/contract/feed';
import { HOUR_MS } from '@kkachi/contract/limits';
import { beforeEach, expect, it } from 'vitest';

import type { EmitRequest } from '../../dev/sites/emit-request';
import { callRelay, TestDevice } from '../relay-client';
import { EVENTUALLY, type Subject } from './subject';

export function describeAlerts(relay: Subject): void {
  let device: TestDevice;
  /** This test's own keyword, since all tests share the boards. */
  let word: string;
  beforeEach(async () => {
    device = await new TestDevice(relay.url).register();
    word = `w${randomUUID().slice(0, 8)}`;
  });

  /** A deal is listed and matched in one step, so once it is listed, a missing alert is not just late. */
  async function publish(request: EmitRequest): Promise<FeedItem> {
    const post = relay.emit({ title: word, ...request });
    const { id, upvotes, comments } = post;
    await expect
      .poll(
        async () => dealsReplySchema.parse((await callRelay(`${relay.url}/deals`)).body).items,
        EVENTUALLY,
      )
      .toContainEqual(expect.objectContaining({ id, upvotes, comments }));
    return post;
  }

  it('wakes a waiting device, and keeps the alert until it is acknowledged', async () => {
    const ruleId = await device.putRule({ includeKeywords: [word.toUpperCase()], minUpvotes: 30 });
    const waiting = device.alerts(50);
    const {
      id: postId,
      boardId,
      title,
      url,
    } = relay.emit({ title: `충전기 ${word}`, upvotes: 42, comments: 17 });

    const alerts = await waiting;
    const facts = { boardId, title, url, upvotes: 42, comments: 17, ended: false, spoiler: false };
    expect(alerts).toEqual([{ id: `${ruleId}:${postId}`, ruleId, postId, ...facts }]);
    expect(await device.alerts(50)).toEqual(alerts);
    await device.acknowledge([...alerts, { id: 'unknown' }]);
    expect(await device.alerts(0.1)).toEqual([]);
  });

  it('alerts once both counts have grown enough, and never again', async () => {
    await device.putRule({ includeKeywords: [word], minUpvotes: 30, minComments: 5 });
    await publish({ upvotes: 10, comments: 4 });
    await publish({ upvotes: 30 });
    expect(await device.alerts()).toEqual([]);

    await publish({ comments: 5 });
    expect(await device.alerts()).toMatchObject([{ upvotes: 30, comments: 5 }]);
    await device.acknowledge(await device.alerts());
    await publish({ upvotes: 90 });
    expect(await device.alerts()).toEqual([]);
  });

  it('stays quiet for an excluded word, another source, and an adult post while the filter is on', async () => {
    const rule = { includeKeywords: [word], excludeKeywords: ['중고'] };
    const ruleId = await device.putRule(rule);
    const [adult] = await Promise.all([
      publish({ title: `[19금] ${word}` }),
      publish({ title: `중고 ${word}` }),
      publish({ boardId: 'clien-jirum' }),
    ]);
    expect(await device.alerts()).toEqual([]);
    await device.putRule({ ...rule, adultFilter: false }, ruleId);
    expect(await device.alerts()).toMatchObject([{ postId: adult.id }]);
  });

  it('checks a new rule against the last 24 hours, and no further', async () => {
    const ago = (hours: number): string => new Date(Date.now() - hours * HOUR_MS).toISOString();
    relay.emit({ title: `old ${word}`, postedAt: ago(25) });
    const recent = await publish({ postedAt: ago(23) });
    await device.putRule({ includeKeywords: [word] });
    expect(await device.alerts()).toMatchObject([{ postId: recent.id }]);
  });

  it('repeats nothing when a rule is edited, or disabled and enabled', async () => {
    const ruleId = await device.putRule({ includeKeywords: [word] });
    await publish({ upvotes: 3 });
    await device.acknowledge(await device.alerts());

    await device.putRule({ includeKeywords: [word], minUpvotes: 1 }, ruleId);
    expect(await device.alerts()).toEqual([]);
    await device.call('DELETE', `/rules/${ruleId}`);
    await device.putRule({ includeKeywords: [word] }, ruleId);
    expect(await device.alerts()).toEqual([]);
  });

  it('keeps two devices apart when a restored backup gave both the same rule', async () => {
    const twin = await new TestDevice(relay.url).register();
    const ruleId = await device.putRule({ includeKeywords: [word] });
    await twin.putRule({ includeKeywords: [word] }, ruleId);
    await publish({});
    await twin.acknowledge(await twin.alerts());
    await twin.call('DELETE', `/rules/${ruleId}`);
    await publish({ title: `second ${word}` });
    expect([(await device.alerts()).length, (await twin.alerts()).length]).toEqual([2, 0]);
  });

  it('sends a test alert each time it is asked', async () => {
    await device.call('POST', '/alerts/test');
    await device.call('POST', '/alerts/test');
    expect(await device.alerts()).toMatchObject([{ ruleId: TEST_RULE_ID }, { ruleId: TEST_RULE_ID }]);
  });

  it.each(['51', '-1', 'long'])('refuses to wait for %s seconds', async (wait) => {
    expect((await device.call('GET', `/alerts?wait=${wait}`)).code).toBe('invalid_request');
  });
}
