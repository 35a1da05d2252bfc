import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildRuleBody, TestDevice, type Reply } from '../relay-client';
import type { Subject } from './subject';

const BAD_RULES: [flaw: string, overrides: object, reason: RegExp][] = [
  ['no condition', { includeKeywords: [], excludeKeywords: ['used'] }, /one keyword or one minimum/],
  ['no source', { sourceBoardIds: [] }, /at least one source/],
  ['a general board', { sourceBoardIds: ['clien-park'] }, /hot-deal board/],
  ['a blank keyword', { includeKeywords: [' '] }, /blank/],
  ['a long keyword', { includeKeywords: ['가'.repeat(41)] }, /at most 40 characters/],
  ['a NUL in a keyword', { includeKeywords: ['a\0b'] }, /cannot be stored/],
  ['11 keywords', { excludeKeywords: [...'abcdefghijk'] }, /at most 10 keywords/],
  ['a negative minimum', { minUpvotes: -1 }, /from 0 to 100000/],
  ['a huge minimum', { minComments: 100_001 }, /from 0 to 100000/],
  ['a fractional minimum', { minUpvotes: 1.5 }, /whole number/],
  ['no adult filter', { adultFilter: undefined }, /boolean/],
];

export function describeRules(relay: Subject): void {
  let device: TestDevice;
  beforeEach(async () => {
    device = await new TestDevice(relay.url).register();
  });
  const putNew = (body: unknown): Promise<Reply> => device.call('PUT', `/rules/${randomUUID()}`, body);

  it("gives a rule's id back in the letter case that it was put in", async () => {
    const id = await device.putRule({}, randomUUID().toUpperCase());
    expect(await device.rules()).toMatchObject([{ id }]);
  });

  it('saves a rule tidied, replaces it, and removes it, also a second time', async () => {
    const id = await device.putRule({ includeKeywords: [' SSD ', 'ssd', '충전기'], minUpvotes: 0 });
    expect(await device.rules()).toEqual([
      { id, ...buildRuleBody({ includeKeywords: ['SSD', '충전기'], minUpvotes: 0 }) },
    ]);

    await device.putRule({ adultFilter: false }, id);
    expect(await device.rules()).toEqual([{ id, ...buildRuleBody({ adultFilter: false }) }]);

    await device.call('DELETE', `/rules/${id}`);
    expect(await device.rules()).toEqual([]);
    expect((await device.call('DELETE', `/rules/${id}`)).status).toBe(200);
  });

  it.each(BAD_RULES)(
    'refuses a rule with %s, says why, and keeps the one before',
    async (_flaw, overrides, reason) => {
      const id = await device.putRule();
      expect(await device.call('PUT', `/rules/${id}`, buildRuleBody(overrides))).toMatchObject({
        status: 400,
        body: { error: { code: 'invalid_request', message: expect.stringMatching(reason) } },
      });
      expect(await device.rules()).toEqual([{ id, ...buildRuleBody() }]);
    },
  );

  it.each(['{"includeKeywords":', '[]', 'null', ''])('refuses the body %j', async (body) => {
    expect(await putNew(body)).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('refuses a 21st rule with the reason, but lets the 20 be edited or replaced', async () => {
    const [first] = await Promise.all(Array.from({ length: 20 }, () => device.putRule()));
    expect(await putNew(buildRuleBody())).toMatchObject({
      status: 409,
      body: { error: { code: 'too_many_rules', message: expect.stringContaining('20 rules') } },
    });
    await device.putRule({ minUpvotes: 5 }, first);
    await device.call('DELETE', `/rules/${first}`);
    await device.putRule();
    expect(await device.rules()).toHaveLength(20);
  });
}
