import { createRoute } from '@hono/zod-openapi';
import { LIMITS } from '@kkachi/contract/limits';
import { ruleBodySchema, rulesReplySchema } from '@kkachi/contract/rule';
import { idSchema } from '@kkachi/contract/text';

import { listRules, removeRule, saveRule } from '../alerts/rule-store';
import type { Api, ApiParts } from './api';
import { BY_SECRET, deviceParams, refuseDevice, requireDevice } from './identity';
import { Refusal } from './refusal';
import { DONE, DONE_REPLIES, jsonBody, limitBody, replies } from './shapes';

const ruleParams = deviceParams.extend({ ruleId: idSchema });

export function addRuleRoutes(api: Api, { database, devices, limits, metrics, now }: ApiParts): void {
  const identify = requireDevice(devices);
  const oneRule = {
    path: '/devices/{deviceId}/rules/{ruleId}',
    security: BY_SECRET,
    responses: DONE_REPLIES,
  };

  api.openapi(
    createRoute({
      method: 'get',
      path: '/devices/{deviceId}/rules',
      summary: "List a device's rules.",
      security: BY_SECRET,
      middleware: identify,
      request: { params: deviceParams },
      responses: replies(rulesReplySchema),
    }),
    async (c) => c.json({ rules: await listRules(database.queries, c.var.deviceKey) }, 200),
  );

  api.openapi(
    createRoute({
      ...oneRule,
      method: 'put',
      summary: 'Save a rule, and check it against the last 24 hours.',
      middleware: [identify, limitBody(32)],
      request: { params: ruleParams, body: jsonBody(ruleBodySchema) },
    }),
    async (c) => {
      const { deviceKey } = c.var;
      await limits.countDevice('rule changes', deviceKey);
      await limits.countAddress('saved rules', c);

      const rule = { deviceKey, id: c.req.valid('param').ruleId };
      const outcome = await saveRule(database, rule, c.req.valid('json'), now());
      if (outcome.kind === 'unknown_device') throw refuseDevice(outcome.kind);
      if (outcome.kind !== 'saved') {
        throw new Refusal(outcome.kind, `A device can have at most ${LIMITS.rulesPerDevice} rules`);
      }
      metrics.alertsRecorded.inc(outcome.alerts);
      return c.json(DONE, 200);
    },
  );

  api.openapi(
    createRoute({
      ...oneRule,
      method: 'delete',
      summary: 'Remove a rule. Succeeds when it is already gone.',
      middleware: identify,
      request: { params: ruleParams },
    }),
    async (c) => {
      await removeRule(database, { deviceKey: c.var.deviceKey, id: c.req.valid('param').ruleId }, now());
      return c.json(DONE, 200);
    },
  );
}
