import { ackBodySchema, alertsReplySchema, waitSecondsSchema, type Alert } from '@kkachi/contract/alert';
import { z } from 'zod';

import { addRoute } from './add-route';
import type { Api, ApiParts, Call } from './api';
import { deviceKeyOf, OF_DEVICE } from './identity';
import { sendDone, sendJson } from './send';

export function addAlertRoutes(api: Api, { devices, inbox, waitingRoom, limits, metrics }: ApiParts): void {
  async function hold(c: Call, deviceKey: number, seconds: number): Promise<Alert[]> {
    const { outgoing } = c.env;
    if (outgoing.closed) return [];
    const giveBack = limits.holdConnection(c, deviceKey);
    metrics.heldConnections.inc();
    try {
      const { alerts, leave } = waitingRoom.wait(deviceKey, seconds * 1000);
      outgoing.on('close', leave);
      return await alerts;
    } finally {
      metrics.heldConnections.dec();
      giveBack();
    }
  }

  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'get',
      path: '/devices/{deviceId}/alerts',
      summary: 'List unacknowledged alerts, waiting up to `wait` seconds while there are none.',
      query: z.object({ wait: waitSecondsSchema }),
      reply: alertsReplySchema,
    },
    async (c, { query: { wait } }) => {
      const deviceKey = await deviceKeyOf(c, devices);
      return sendJson({ alerts: await (wait > 0 ? hold(c, deviceKey, wait) : inbox.read(deviceKey)) });
    },
  );

  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'post',
      path: '/devices/{deviceId}/alerts/ack',
      summary: 'Take alerts out of the inbox. Unknown ids are ignored.',
      body: { schema: ackBodySchema, maxKilobytes: 256 },
    },
    async (c, { readBody }) => {
      const deviceKey = await deviceKeyOf(c, devices);
      await inbox.acknowledge({ deviceKey, ids: (await readBody()).ids });
      return sendDone();
    },
  );

  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'post',
      path: '/devices/{deviceId}/alerts/test',
      summary: 'Put a test alert in the inbox.',
    },
    async (c) => {
      const deviceKey = await deviceKeyOf(c, devices);
      await limits.countDevice('test alerts', deviceKey);
      await inbox.sendTest(deviceKey);
      return sendDone();
    },
  );
}
