import { randomUUID } from 'node:crypto';

import { ackBodySchema, deviceBodySchema, makeTestAlert, waitSecondsSchema } from '@kkachi/contract/alert';
import { LIMITS } from '@kkachi/contract/limits';
import { ruleBodySchema } from '@kkachi/contract/rule';
import { idSchema } from '@kkachi/contract/text';
import { Hono, type Context } from 'hono';

import type { MemoryBoards } from './memory-boards';
import { MemoryDevice } from './memory-device';
import { refusal, valid, validBody } from './refusal';

function idOf(c: Context, name: 'deviceId' | 'ruleId'): string {
  const id = valid(idSchema, c.req.param(name));
  // A rule's id comes back as the phone wrote it, or rule sync would never find the two equal.
  return name === 'ruleId' ? id : id.toLowerCase();
}

function secretOf(c: Context): string {
  const secret = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  if (!secret) throw refusal('missing_secret', 'This call needs the secret of the device');
  return secret;
}

export function deviceRoutes(devices: Map<string, MemoryDevice>, boards: MemoryBoards): Hono {
  function ownDevice(c: Context): MemoryDevice {
    const secret = secretOf(c);
    const device = devices.get(idOf(c, 'deviceId'));
    if (!device) throw refusal('unknown_device', 'This device is not registered');
    if (device.secret !== secret) throw refusal('wrong_secret', 'This device has another secret');
    return device;
  }

  return new Hono()
    .put('/:deviceId', async (c) => {
      const secret = secretOf(c);
      const id = idOf(c, 'deviceId');
      const { pushToken } = await validBody(deviceBodySchema, c);
      if (!devices.has(id)) devices.set(id, new MemoryDevice(secret));
      ownDevice(c).pushToken = pushToken;
      return c.json({ ok: true });
    })
    .delete('/:deviceId', (c) => {
      secretOf(c);
      const id = idOf(c, 'deviceId');
      if (devices.has(id)) ownDevice(c);
      devices.delete(id);
      return c.json({ ok: true });
    })
    .get('/:deviceId/rules', (c) => c.json({ rules: [...ownDevice(c).rules.values()] }))
    .put('/:deviceId/rules/:ruleId', async (c) => {
      const device = ownDevice(c);
      const id = idOf(c, 'ruleId');
      const rule = await validBody(ruleBodySchema, c);
      if (!device.rules.has(id) && device.rules.size >= LIMITS.rulesPerDevice) {
        throw refusal('too_many_rules', `A device can have at most ${LIMITS.rulesPerDevice} rules`);
      }
      device.rules.set(id, { id, ...rule });
      for (const post of boards.recentDeals(rule.sourceBoardIds).reverse()) device.check(post);
      return c.json({ ok: true });
    })
    .delete('/:deviceId/rules/:ruleId', (c) => {
      ownDevice(c).rules.delete(idOf(c, 'ruleId'));
      return c.json({ ok: true });
    })
    .get('/:deviceId/alerts', async (c) => {
      const device = ownDevice(c);
      const seconds = valid(waitSecondsSchema, c.req.query('wait'));
      return c.json({ alerts: await device.collect(seconds * 1000, c.req.raw.signal) });
    })
    .post('/:deviceId/alerts/ack', async (c) => {
      const device = ownDevice(c);
      const { ids } = await validBody(ackBodySchema, c);
      for (const id of ids) device.inbox.delete(id);
      return c.json({ ok: true });
    })
    .post('/:deviceId/alerts/test', (c) => {
      ownDevice(c).deliver(makeTestAlert(randomUUID()));
      return c.json({ ok: true });
    });
}
