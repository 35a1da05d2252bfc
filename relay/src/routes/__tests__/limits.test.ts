import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import {
  buildRuleBody,
  callRelay,
  TestDevice,
  untilHolding,
  type Reply,
} from '../../../../test/relay-client';
import { startTestRelay, type TestRelay } from '../../../../test/relay-harness';
import { clientAddress } from '../client-address';

const from = (address: string) => ({ 'X-Forwarded-For': address });

it.each([
  ['ignores X-Forwarded-For by default', 0, '192.0.2.1', '127.0.0.1'],
  ['takes the entry that the trusted proxy added', 1, '198.51.100.9, 192.0.2.1', '192.0.2.1'],
  ['counts back through two proxies', 2, '198.51.100.9, 192.0.2.1, 10.0.0.1', '192.0.2.1'],
  ['ignores an entry that is no address', 1, 'unknown', '127.0.0.1'],
  ['takes a whole IPv6 network for one caller', 1, '2001:db8::1', '8193:3512:0:0'],
])('%s', (_, trustedProxies, forwarded, expected) => {
  const request = {
    headers: { 'x-forwarded-for': forwarded },
    socket: { remoteAddress: '::ffff:127.0.0.1' } as Socket,
  };
  expect(clientAddress(request, trustedProxies)).toBe(expected);
});

function expectLimited({ status, code, headers }: Reply) {
  expect({ status, code }).toEqual({ status: 429, code: 'rate_limited' });
  expect(headers.get('Retry-After')).toMatch(/^[1-9]\d*$/);
}

async function expectAllowance(allowed: number, call: () => Promise<Reply>) {
  for (let count = 0; count < allowed; count++) expect((await call()).status).toBe(200);
  expectLimited(await call());
}

describeOnBothDatabases('at a hundredth of the stated limits', (newDatabase) => {
  let relay: TestRelay;
  beforeAll(async () => {
    const settings = { LIMIT_SCALE: '0.01', TRUSTED_PROXIES: '1', METRICS_PORT: '0', POLL_SECONDS: '30' };
    relay = await startTestRelay({ ...(await newDatabase()), ...settings });
  });
  afterAll(() => relay.stop());

  const register = (address: string, device = new TestDevice(relay.url)) =>
    device.call('PUT', '', { pushToken: null }, from(address));

  it('an address registers 30 devices, which holds up neither those nor other addresses', async () => {
    const known = await relay.newDevice();
    await expectAllowance(30, () => register('192.0.2.1'));
    expect((await register('192.0.2.1', known)).status).toBe(200);
    expect((await register('192.0.2.2')).status).toBe(200);
  });

  it('an address searches 3 times and asks for 1 community', async () => {
    await expectAllowance(3, () => callRelay(`${relay.url}/boards/ppomppu-ppomppu/search?q=ssd`));
    const body = JSON.stringify({ siteName: 'Example', boardAddress: 'https://example.com' });
    await expectAllowance(1, () => callRelay(`${relay.url}/requests`, { method: 'POST', body }));
  });

  it('a device saves 3 rules and sends 1 test alert', async () => {
    const device = await relay.newDevice();
    await expectAllowance(3, () => device.call('PUT', `/rules/${randomUUID()}`, buildRuleBody()));
    await expectAllowance(1, () => device.call('POST', '/alerts/test'));
  });

  it('a device holds 1 connection and an address 100, and both can still read without waiting', async () => {
    const [last, ...devices] = Array.from({ length: 101 }, () => new TestDevice(relay.url));
    await Promise.all([last, ...devices].map((device, index) => register(`198.51.100.${index}`, device)));
    const waits = devices.map((device) => device.alerts(50));
    await untilHolding(relay, 100);

    expectLimited(await devices[0]!.call('GET', '/alerts?wait=50', undefined, from('192.0.2.3')));
    expectLimited(await last!.call('GET', '/alerts?wait=50'));
    expect(await last!.alerts()).toEqual([]);

    await devices[0]!.call('POST', '/alerts/test');
    await waits[0];
    expect(await last!.alerts(0.01)).toEqual([]);
    await Promise.all([relay.stop(), ...waits]);
  });
});
