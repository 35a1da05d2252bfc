import { createRoute } from '@hono/zod-openapi';
import { deviceBodySchema } from '@kkachi/contract/alert';

import type { Api, ApiParts } from './api';
import { BY_SECRET, credentialsOf, deviceParams, refuseDevice } from './identity';
import { DONE, DONE_REPLIES, jsonBody, limitBody } from './shapes';

export function addDeviceRoutes(api: Api, { devices, limits }: ApiParts): void {
  const common = { path: '/devices/{deviceId}', security: BY_SECRET, responses: DONE_REPLIES };

  api.openapi(
    createRoute({
      ...common,
      method: 'put',
      summary: 'Register a device. The first call claims the id for its secret.',
      middleware: limitBody(8),
      request: { params: deviceParams, body: jsonBody(deviceBodySchema) },
    }),
    async (c) => {
      const credentials = credentialsOf(c);
      // Only new devices count, so a flood from a shared address locks out nobody who is registered.
      const { kind } = await devices.identify(credentials);
      if (kind === 'unknown_device') await limits.countAddress('registrations', c);
      const isOwner =
        kind !== 'wrong_secret' && (await devices.register(credentials, c.req.valid('json').pushToken));
      if (!isOwner) throw refuseDevice('wrong_secret');
      return c.json(DONE, 200);
    },
  );

  api.openapi(
    createRoute({
      ...common,
      method: 'delete',
      summary: 'Erase a device with its rules and alerts. Succeeds when it is already gone.',
      request: { params: deviceParams },
    }),
    async (c) => {
      const device = await devices.identify(credentialsOf(c));
      if (device.kind === 'wrong_secret') throw refuseDevice(device.kind);
      if (device.kind === 'known') await devices.erase(device.key);
      return c.json(DONE, 200);
    },
  );
}
