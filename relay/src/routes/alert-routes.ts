import { createRoute } from '@hono/zod-openapi';
import { ackBodySchema, alertsReplySchema, type Alert } from '@kkachi/contract/alert';
import { LIMITS } from '@kkachi/contract/limits';
import { z } from 'zod';

import type { Api, ApiParts, Call } from './api';
import { BY_SECRET, deviceKeyOf, deviceParams, requireDevice } from './identity';
import { addBusyRead, DONE, DONE_REPLIES, jsonBody, limitBody, replies, sendJsonBytes } from './shapes';

const waitQuery = z.object({ wait: z.coerce.number().min(0).max(LIMITS.alertWaitSeconds).default(0) });

export function addAlertRoutes(api: Api, { devices, inbox, waitingRoom, limits, metrics }: ApiParts): void {
  const identify = requireDevice(devices);
  const command = { method: 'post', security: BY_SECRET, responses: DONE_REPLIES } as const;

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

  addBusyRead(
    api,
    {
      path: '/devices/{deviceId}/alerts',
      summary: 'List unacknowledged alerts, waiting up to `wait` seconds while there are none.',
      security: BY_SECRET,
      request: { params: deviceParams, query: waitQuery },
      responses: replies(alertsReplySchema),
    },
    async (c, { wait }) => {
      const deviceKey = await deviceKeyOf(c, devices);
      const alerts = await (wait > 0 ? hold(c, deviceKey, wait) : inbox.read(deviceKey));
      return sendJsonBytes(JSON.stringify({ alerts }));
    },
  );

  api.openapi(
    createRoute({
      ...command,
      path: '/devices/{deviceId}/alerts/ack',
      summary: 'Take alerts out of the inbox. Unknown ids are ignored.',
      middleware: [identify, limitBody(256)],
      request: { params: deviceParams, body: jsonBody(ackBodySchema) },
    }),
    async (c) => {
      await inbox.acknowledge({ deviceKey: c.var.deviceKey, ids: c.req.valid('json').ids });
      return c.json(DONE, 200);
    },
  );

  api.openapi(
    createRoute({
      ...command,
      path: '/devices/{deviceId}/alerts/test',
      summary: 'Put a test alert in the inbox.',
      middleware: identify,
      request: { params: deviceParams },
    }),
    async (c) => {
      await limits.countDevice('test alerts', c.var.deviceKey);
      await inbox.sendTest(c.var.deviceKey);
      return c.json(DONE, 200);
    },
  );
}
