import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { buildRuleBody, callRelay, type TestDevice } from '../../../../test/relay-client';
import { startTestRelay, type TestRelay } from '../../../../test/relay-harness';

const RULE_PATH = `/rules/${randomUUID()}`;

describeOnBothDatabases('bad input', (newDatabase) => {
  let relay: TestRelay;
  let device: TestDevice;
  beforeAll(async () => {
    relay = await startTestRelay({ ...(await newDatabase()), POLL_SECONDS: '30', LIMIT_SCALE: '100' });
    device = await relay.newDevice();
  });
  afterEach(() => expect(relay.logLines.filter((line) => line.includes('"level":"error"'))).toEqual([]));
  afterAll(() => relay.stop());

  const postRequest = (body: string) => callRelay(`${relay.url}/requests`, { method: 'POST', body });
  const sendEverywhere = (body: string) =>
    Promise.all([
      device.call('PUT', '', body),
      device.call('PUT', RULE_PATH, body),
      device.call('POST', '/alerts/ack', body),
      postRequest(body),
    ]);
  const sendInEveryField = (text: string) =>
    Promise.all([
      device.call('PUT', '', { pushToken: text }),
      device.call('PUT', RULE_PATH, buildRuleBody({ includeKeywords: [text] })),
      device.call('PUT', RULE_PATH, buildRuleBody({ excludeKeywords: [text] })),
      device.call('PUT', RULE_PATH, buildRuleBody({ sourceBoardIds: [text] })),
      device.call('POST', '/alerts/ack', { ids: [text] }),
      postRequest(JSON.stringify({ siteName: text, boardAddress: 'https://example.com' })),
      postRequest(JSON.stringify({ siteName: 'Example', boardAddress: `https://example.com/${text}` })),
      postRequest(JSON.stringify({ siteName: 'Example', boardAddress: `https://${text}` })),
    ]);

  it.each([
    ['an empty body', '', 400],
    ['broken JSON', '{"ids": [', 400],
    ['JSON of another type', 'null', 400],
    ['deep nesting', '['.repeat(4000) + ']'.repeat(4000), 400],
    ['deep nesting in a field', `{"ids":${'['.repeat(4000)}${']'.repeat(4000)}}`, 400],
    ['an oversized body', JSON.stringify({ padding: 'x'.repeat(300_000) }), 413],
  ])('refuses %s on every route', async (_, body, status) => {
    expect((await sendEverywhere(body)).map((reply) => reply.status)).toEqual(Array(4).fill(status));
  });

  it.each(['a\u0000b', 'a\uD83Db', 'a\uDE00b'])('refuses %j in every field', async (text) => {
    expect((await sendInEveryField(text)).map(({ code }) => code)).toEqual(Array(8).fill('invalid_request'));
  });

  it('never fails on any text in any field', async () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
    const property = fc.asyncProperty(text, async (value) => {
      for (const { status } of await sendInEveryField(value)) expect([200, 400]).toContain(status);
    });
    await fc.assert(property, { seed: 8, numRuns: 40 });
  });

  it('refuses an oversized body that states no length', async () => {
    const body = new Blob(['x'.repeat(100_000)]).stream();
    const reply = await callRelay(`${relay.url}/requests`, { method: 'POST', body, duplex: 'half' });
    expect(reply.code).toBe('body_too_large');
  });

  it('takes a body that breaks off for no fault of its own', async () => {
    const socket = connect(Number(new URL(relay.url).port), '127.0.0.1').resume();
    socket.end(
      'POST /requests HTTP/1.1\r\nHost: relay\r\nContent-Type: application/json\r\nTransfer-Encoding: chunked\r\n\r\n1\r\n{\r\n',
    );
    await once(socket, 'close');
    expect((await callRelay(`${relay.url}/health`)).status).toBe(200);
  });

  it('says why a rule is refused, and keeps the rule as it was', async () => {
    await device.call('PUT', RULE_PATH, buildRuleBody());
    const { body } = await device.call('PUT', RULE_PATH, buildRuleBody({ minUpvotes: 1.5 }));
    expect(body).toEqual({
      error: {
        code: 'invalid_request',
        message: 'A minimum is a whole number from 0 to 100000 (minUpvotes)',
      },
    });
    expect(await device.rules()).toMatchObject([buildRuleBody()]);
  });

  it.each([
    ['/boards/ppomppu-ppomppu/posts?page=0', 'invalid_request'],
    ['/boards/ppomppu-ppomppu/posts?page=1e9', 'invalid_request'],
    ['/boards/ppomppu-ppomppu/search?q=a', 'invalid_request'],
    ['/boards/ppomppu-ppomppu/search?q=a%00b', 'invalid_request'],
    ['/boards/clien-jirum/search?q=ssd', 'not_searchable'],
    ['/boards/__proto__/posts', 'unknown_board'],
    ['/boards/%E0%A4%A/posts', 'unknown_board'],
    ['/devices/%00/alerts', 'invalid_request'],
    ['/metrics', 'not_found'],
  ])('answers %s with %s', async (path, code) => {
    expect((await callRelay(relay.url + path, { headers: { Authorization: 'Bearer x' } })).code).toBe(code);
  });
});
