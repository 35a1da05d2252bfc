import { randomUUID } from 'node:crypto';

import { TEST_RULE_ID } from '@kkachi/contract/alert';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { buildRuleBody, TestDevice, untilHolding } from '../../../../test/relay-client';
import { startTestRelay, type TestRelay } from '../../../../test/relay-harness';
import { buildDeal } from '../../../../test/scripted-source';

describeOnBothDatabases('a device', (newDatabase) => {
  let relay: TestRelay;
  beforeAll(async () => void (relay = await startTestRelay({ ...(await newDatabase()), METRICS_PORT: '0' })));
  afterAll(() => relay.stop());

  it('is closed to every other secret', async () => {
    const [owner, other] = [await relay.newDevice(), await relay.newDevice()];
    const ruleId = await owner.putRule({ includeKeywords: ['private'] });
    await relay.poll(buildDeal({ title: 'private' }));
    await owner.call('POST', '/alerts/test');
    const before = { rules: await owner.rules(), alerts: await owner.alerts() };

    const calls: [string, string, unknown?][] = [
      ['PUT', '', { pushToken: 'taken' }],
      ['DELETE', ''],
      ['GET', '/rules'],
      ['PUT', `/rules/${ruleId}`, buildRuleBody()],
      ['DELETE', `/rules/${ruleId}`],
      ['GET', '/alerts'],
      ['POST', '/alerts/ack', { ids: before.alerts.map(({ id }) => id) }],
      ['POST', '/alerts/test'],
    ];
    for (const call of calls) {
      const withSecret = (secret: string) => new TestDevice(relay.url, owner.id, secret).call(...call);
      expect(await withSecret(other.secret)).toMatchObject({ status: 403, code: 'wrong_secret' });
      expect(await withSecret('')).toMatchObject({ status: 401, code: 'missing_secret' });
    }
    // Nor do the owner's ids reach anything from under the other device's own.
    await other.putRule({ includeKeywords: ['private'] }, ruleId);
    await other.acknowledge(before.alerts);
    await other.call('DELETE', `/rules/${ruleId}`);

    expect(before.alerts).toHaveLength(2);
    expect({ rules: await owner.rules(), alerts: await owner.alerts() }).toEqual(before);
  });

  it('belongs to exactly one of several secrets that claim it at once', async () => {
    const id = randomUUID();
    const claims = Array.from({ length: 10 }, () =>
      new TestDevice(relay.url, id).call('PUT', '', { pushToken: null }),
    );
    expect((await Promise.all(claims)).map(({ status }) => status).sort()).toEqual([
      200,
      ...Array<number>(9).fill(403),
    ]);
  });

  it('is left with 20 rules when 40 are put at once, and can still edit and replace them', async () => {
    const device = await relay.newDevice();
    const puts = Array.from({ length: 40 }, () =>
      device.call('PUT', `/rules/${randomUUID()}`, buildRuleBody()),
    );
    expect((await Promise.all(puts)).filter(({ code }) => code === 'too_many_rules')).toHaveLength(20);
    const rules = await device.rules();
    expect(rules).toHaveLength(20);

    await device.putRule({ minUpvotes: 3 }, rules[0]!.id);
    await device.call('DELETE', `/rules/${rules[1]!.id}`);
    await device.putRule();
    expect(await device.rules()).toHaveLength(20);
  });

  it('gets its rules back tidied, under the ids that it gave', async () => {
    const device = await new TestDevice(relay.url, randomUUID().toUpperCase(), 's').register();
    const id = await device.putRule(
      { includeKeywords: [' SSD ', 'ssd'] },
      'ABCDEF00-1111-1111-1111-111111111111',
    );
    expect(await device.rules()).toEqual([{ id, ...buildRuleBody({ includeKeywords: ['SSD'] }) }]);
  });

  it('is woken by an alert, along with every other device that waits', async () => {
    const devices = await Promise.all(Array.from({ length: 30 }, relay.newDevice));
    const ruleIds = await Promise.all(devices.map((device) => device.putRule({ includeKeywords: ['wake'] })));
    const waits = devices.map((device) => device.alerts(50));
    await untilHolding(relay, 30);
    await relay.poll(buildDeal({ title: 'wake up' }));
    expect(await Promise.all(waits)).toMatchObject(ruleIds.map((ruleId) => [{ ruleId }]));
  });

  it('is offered a test alert until it acknowledges it', async () => {
    const device = await relay.newDevice();
    const waiting = device.alerts(50);
    await untilHolding(relay, 1);
    await device.call('POST', '/alerts/test');
    const alerts = await waiting;
    expect(alerts).toMatchObject([{ ruleId: TEST_RULE_ID }]);

    await device.acknowledge([{ id: 'unknown' }, { id: '' }, { id: ':' }]);
    expect(await device.alerts()).toEqual(alerts);
    await device.acknowledge([...alerts, ...alerts]);
    expect(await device.alerts(0.05)).toEqual([]);
  });

  it('gives its place back when it hangs up', async () => {
    const { id, secret } = await relay.newDevice();
    const hangUp = new AbortController();
    const headers = { Authorization: `Bearer ${secret}` };
    const waiting = fetch(`${relay.url}/devices/${id}/alerts?wait=50`, { headers, signal: hangUp.signal });
    await untilHolding(relay, 1);
    hangUp.abort();
    await expect(waiting).rejects.toThrow('aborted');
    await untilHolding(relay, 0);
  });

  it('is answered, not dropped, when the relay stops', async () => {
    const waiting = (await relay.newDevice()).alerts(50);
    await untilHolding(relay, 1);
    await relay.stop();
    expect(await waiting).toEqual([]);
  });
});
