import { expect, it } from 'vitest';

import { buildRuleBody, TestDevice } from '../relay-client';
import type { Subject } from './subject';

type Call = [method: string, path: string, body?: object];

const RULE_ID = '3f0c1a52-8f0e-4a57-9d51-0c6f2b7a9e11';

const CALLS_OF_A_KNOWN_DEVICE: Call[] = [
  ['GET', '/rules'],
  ['PUT', `/rules/${RULE_ID}`, buildRuleBody({ includeKeywords: ['replaced'] })],
  ['DELETE', `/rules/${RULE_ID}`],
  ['GET', '/alerts'],
  ['POST', '/alerts/ack', { ids: [] }],
  ['POST', '/alerts/test'],
];
const ALL_CALLS: Call[] = [
  ['PUT', '', { pushToken: 'replaced' }],
  ['DELETE', ''],
  ...CALLS_OF_A_KNOWN_DEVICE,
];

export function describeDevices(relay: Subject): void {
  async function deviceWithRuleAndAlert(): Promise<TestDevice> {
    const device = await new TestDevice(relay.url).register();
    await device.putRule({ includeKeywords: ['never posted'] }, RULE_ID);
    await device.call('POST', '/alerts/test');
    return device;
  }

  it.for(ALL_CALLS)(
    "lets another device's secret read and change nothing with %s %s",
    async ([method, path, body]) => {
      const owner = await deviceWithRuleAndAlert();
      const [rules, alerts] = [await owner.rules(), await owner.alerts()];
      const neighbour = await new TestDevice(relay.url).register();
      const stranger = new TestDevice(relay.url, owner.id, neighbour.secret);

      const reply = await stranger.call(method, path, body && { ...body, ids: alerts.map(({ id }) => id) });

      expect(reply.status).toBe(403);
      expect(reply.body).toEqual({ error: { code: 'wrong_secret', message: expect.any(String) } });
      expect([await owner.rules(), await owner.alerts()]).toEqual([rules, alerts]);
    },
  );

  it.for(ALL_CALLS)('wants a secret for %s %s', async ([method, path, body]) => {
    const device = await new TestDevice(relay.url).register();
    expect(await device.call(method, path, body, { Authorization: '' })).toMatchObject({
      status: 401,
      code: 'missing_secret',
    });
  });

  it.for(CALLS_OF_A_KNOWN_DEVICE)('tells an unregistered device so on %s %s', async (call) => {
    expect(await new TestDevice(relay.url).call(...call)).toMatchObject({
      status: 404,
      code: 'unknown_device',
    });
  });

  it('does not let an id be claimed again in capitals', async () => {
    const { id } = await new TestDevice(relay.url).register();
    const reply = await new TestDevice(relay.url, id.toUpperCase()).call('PUT', '', { pushToken: null });
    expect(reply.code).toBe('wrong_secret');
  });

  it('refuses an id that is no UUID, and a token that is no text', async () => {
    expect((await new TestDevice(relay.url, 'phone').call('PUT', '', { pushToken: null })).status).toBe(400);
    expect((await new TestDevice(relay.url).call('PUT', '', { pushToken: 7 })).status).toBe(400);
  });

  it('keeps rules and alerts when the push token changes', async () => {
    const device = await deviceWithRuleAndAlert();
    expect((await device.call('PUT', '', { pushToken: 'new' })).status).toBe(200);
    expect([(await device.rules()).length, (await device.alerts()).length]).toEqual([1, 1]);
  });

  it('erases a device with its rules and alerts, also a second time', async () => {
    const device = await deviceWithRuleAndAlert();
    expect([(await device.call('DELETE')).status, (await device.call('DELETE')).status]).toEqual([200, 200]);
    expect((await device.call('GET', '/rules')).code).toBe('unknown_device');
    await device.register();
    expect([await device.rules(), await device.alerts()]).toEqual([[], []]);
  });
}
