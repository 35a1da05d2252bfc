import { LIMITS } from '@kkachi/contract/limits';
import { ruleBodySchema, rulesReplySchema } from '@kkachi/contract/rule';
import { idSchema } from '@kkachi/contract/text';

import { listRules, removeRule, saveRule, type RuleAddress } from '../alerts/rule-store';
import { addRoute } from './add-route';
import type { Api, ApiParts, Call } from './api';
import { deviceKeyOf, OF_DEVICE, refuseDevice } from './identity';
import { Refusal, validate } from './refusal';
import { sendDone, sendJson } from './send';

const OF_RULE = {
  ...OF_DEVICE,
  path: '/devices/{deviceId}/rules/{ruleId}',
  params: OF_DEVICE.params.extend({ ruleId: idSchema }),
};

export function addRuleRoutes(api: Api, { database, devices, limits, metrics, now }: ApiParts): void {
  async function ruleOf(c: Call): Promise<RuleAddress> {
    const deviceKey = await deviceKeyOf(c, devices);
    return { deviceKey, id: validate(OF_RULE.params, c.req.param()).ruleId };
  }

  addRoute(
    api,
    {
      ...OF_DEVICE,
      method: 'get',
      path: '/devices/{deviceId}/rules',
      summary: "List a device's rules.",
      reply: rulesReplySchema,
    },
    async (c) => sendJson({ rules: await listRules(database.queries, await deviceKeyOf(c, devices)) }),
  );

  addRoute(
    api,
    {
      ...OF_RULE,
      method: 'put',
      summary: 'Save a rule, and check it against the last 24 hours.',
      body: { schema: ruleBodySchema, maxKilobytes: 32 },
    },
    async (c, { readBody }) => {
      const rule = await ruleOf(c);
      await limits.countDevice('rule changes', rule.deviceKey);
      await limits.countAddress('saved rules', c);

      const outcome = await saveRule(database, rule, await readBody(), now());
      if (outcome.kind === 'unknown_device') throw refuseDevice(outcome.kind);
      if (outcome.kind !== 'saved') {
        throw new Refusal(outcome.kind, `A device can have at most ${LIMITS.rulesPerDevice} rules`);
      }
      metrics.alertsRecorded.inc(outcome.alerts);
      return sendDone();
    },
  );

  addRoute(
    api,
    { ...OF_RULE, method: 'delete', summary: 'Remove a rule. Succeeds when it is already gone.' },
    async (c) => {
      await removeRule(database, await ruleOf(c), now());
      return sendDone();
    },
  );
}
