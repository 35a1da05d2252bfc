import { alertSchema, TEST_RULE_ID, type Alert } from '@kkachi/contract/alert';
import { z } from 'zod';

export const alertEventSchema = alertSchema.extend({
  // Both were checked on arrival. Checking a full history again would slow every launch.
  ruleId: z.string(),
  url: z.string(),
  adult: z.boolean(),
  /** The keyword that matched, kept here because the rule may be edited later. */
  keyword: z.string().nullable(),
  receivedAt: z.string(),
  read: z.boolean(),
  /** False from being stored until its notification has been shown. */
  announced: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export function isTestAlert({ ruleId }: Pick<Alert, 'ruleId'>): boolean {
  return ruleId === TEST_RULE_ID;
}
