import { idSchema } from '@kkachi/contract/text';
import { z } from 'zod';

import type { Credentials, DeviceStore } from '../db/devices';
import type { Call } from './api';
import { Refusal } from './refusal';

/** What the routes of a device have in common. */
export const OF_DEVICE = { params: z.object({ deviceId: idSchema }), security: [{ deviceSecret: [] }] };

const BEARER = /^Bearer +(\S{1,1024})$/i;

const MESSAGES = {
  unknown_device: 'This device is not registered',
  wrong_secret: 'This device id belongs to another secret',
};

export function refuseDevice(code: keyof typeof MESSAGES): Refusal {
  return new Refusal(code, MESSAGES[code]);
}

export function credentialsOf(c: Call): Credentials {
  const secret = BEARER.exec(c.env.incoming.headers.authorization ?? '')?.[1];
  if (!secret) throw new Refusal('missing_secret', 'Send the header Authorization: Bearer <secret>');
  const id = idSchema.safeParse(c.req.param('deviceId'));
  if (!id.success) throw new Refusal('invalid_request', 'A device id is a UUID');
  return { id: id.data, secret };
}

export async function deviceKeyOf(c: Call, devices: DeviceStore): Promise<number> {
  const device = await devices.identify(credentialsOf(c));
  if (device.kind !== 'known') throw refuseDevice(device.kind);
  return device.key;
}
