import { relayRuleSchema } from '@kkachi/contract/rule';
import { z } from 'zod';

export const alertRuleSchema = relayRuleSchema.omit({ adultFilter: true }).extend({
  enabled: z.boolean(),
  syncState: z.enum(['pending', 'synced', 'failed']),
  updatedAt: z.string(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
