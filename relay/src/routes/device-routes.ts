import { deviceBodySchema } from '@kkachi/contract/alert';

import { addRoute } from './add-route';
import type { Api, ApiParts } from './api';
import { credentialsOf, OF_DEVICE, refuseDevice } from './identity';
import { sendDone } from './send';

export function addDeviceRoutes(api: Api, { devices, limits }: ApiParts): void {
  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'put',
      path: '/devices/{deviceId}',
      summary: 'Register a device. The first call claims the id for its secret.',
      body: { schema: deviceBodySchema, maxKilobytes: 8 },
    },
    async (c, { readBody }) => {
      const credentials = credentialsOf(c);
      const { kind } = await devices.identify(credentials);
      if (kind === 'wrong_secret') throw refuseDevice(kind);
      // Only new devices count, so a flood from a shared address locks out nobody who is registered.
      if (kind === 'unknown_device') await limits.countAddress('registrations', c);

      const { pushToken } = await readBody();
      if (!(await devices.register(credentials, pushToken))) throw refuseDevice('wrong_secret');
      return sendDone();
    },
  );

  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'delete',
      path: '/devices/{deviceId}',
      summary: 'Erase a device with its rules and alerts. Succeeds when it is already gone.',
    },
    async (c) => {
      const device = await devices.identify(credentialsOf(c));
      if (device.kind === 'wrong_secret') throw refuseDevice(device.kind);
      if (device.kind === 'known') await devices.erase(device.key);
      return sendDone();
    },
  );
}
