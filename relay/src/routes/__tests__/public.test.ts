import { dealsReplySchema, feedPageSchema } from '@kkachi/contract/feed';
import { HOUR_MS } from '@kkachi/contract/limits';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { callRelay } from '../../../../test/relay-client';
import { startTestRelay, type TestRelay } from '../../../../test/relay-harness';
import { buildDeal, ScriptedSource } from '../../../../test/scripted-source';
import { toFeedItem } from '../../sites/listed-post';

describeOnBothDatabases('the public routes', (newDatabase) => {
  let database: Record<string, string>;
  let relay: TestRelay;
  let hoursAhead = 0;
  const now = () => Date.now() + hoursAhead * HOUR_MS;
  beforeAll(async () => {
    database = await newDatabase();
    relay = await startTestRelay(database, { now });
  });
  afterAll(() => relay.stop());

  async function deals(query = '', encoding = 'gzip') {
    const { body, headers } = await callRelay(`${relay.url}/deals${query}`, {
      headers: { 'Accept-Encoding': encoding },
    });
    expect(headers.get('Content-Encoding') ?? 'identity').toBe(encoding);
    return dealsReplySchema.parse(body).items;
  }

  it('list the last 24 hours of deals, newest first, and follow each change at once', async () => {
    const older = buildDeal({ postedAt: new Date(now() - 23 * HOUR_MS).toISOString() });
    const newer = buildDeal({ boardId: 'clien-jirum', id: 'clien:1' });
    await relay.poll(older);
    await relay.poll(newer);
    expect(await deals()).toEqual([newer, older].map(toFeedItem));
    expect(await deals('?sources=clien-jirum,clien-park,gone', 'identity')).toEqual([toFeedItem(newer)]);

    await relay.poll({ ...newer, upvotes: 9, ended: true });
    expect(await deals()).toMatchObject([{ upvotes: 9, ended: true }, { id: older.id }]);
    hoursAhead = 2;
    expect(await deals()).toMatchObject([{ id: newer.id }]);
  });

  it('give a cached page the same reply however its address is spelled', async () => {
    await relay.poll(buildDeal());
    const [routed, direct] = await Promise.all(
      ['?page=1&from=link', '?page=1'].map(async (query) => {
        const { body, headers } = await callRelay(`${relay.url}/boards/ppomppu-ppomppu/posts${query}`);
        return {
          items: feedPageSchema.parse(body).items,
          headers: { ...Object.fromEntries(headers), date: null },
        };
      }),
    );
    expect(direct).toEqual(routed);
    expect(direct!.items).toHaveLength(1);
  });

  it('answer a browser on any origin, errors included', async () => {
    const preflight = await fetch(`${relay.url}/devices/any/rules/any`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'PUT',
        'Access-Control-Request-Headers': 'authorization,x-device-id',
      },
    });
    expect(Object.fromEntries(preflight.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET,PUT,POST,DELETE',
      'access-control-allow-headers': 'authorization,x-device-id',
    });
    expect((await callRelay(`${relay.url}/nothing`)).headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('describe themselves with the schemas of the contract', async () => {
    const { paths } = (await callRelay(`${relay.url}/openapi.json`)).body as {
      paths: Record<string, object>;
    };
    expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(14);
    expect(paths['/devices/{deviceId}/rules/{ruleId}']).toHaveProperty(
      ['put', 'requestBody', 'content', 'application/json', 'schema', 'required'],
      ['includeKeywords', 'excludeKeywords', 'minUpvotes', 'minComments', 'sourceBoardIds', 'adultFilter'],
    );
    expect(relay.metricsUrl).toBeUndefined();
  });

  it("keep a failing board's last good posts across a restart", async () => {
    const post = buildDeal({ boardId: 'zod-deal', id: 'zod:1' });
    await relay.poll(post);
    await relay.stop();
    const source = new ScriptedSource();
    source.answer('zod-deal', { kind: 'failed', cause: 'HTTP 403' });
    relay = await startTestRelay(database, { source, now });
    await source.stored('zod-deal');

    const { body } = await callRelay(`${relay.url}/boards/zod-deal/posts`);
    expect(feedPageSchema.parse(body)).toMatchObject({ failing: true, items: [toFeedItem(post)] });
  });
});
