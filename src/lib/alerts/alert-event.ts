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

/** An alert that no rule wanted on arrival. The relay never repeats it, so it waits in case of an Undo. */
export const setAsideAlertSchema = alertSchema.extend({ receivedAt: z.string() });
export type SetAsideAlert = z.infer<typeof setAsideAlertSchema>;

export function isTestAlert({ ruleId }: Pick<Alert, 'ruleId'>): boolean {
  return ruleId === TEST_RULE_ID;
}
