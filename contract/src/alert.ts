import { z } from 'zod';

import { DEAL_BOARDS } from './catalogue';
import { LIMITS } from './limits';
import { idSchema, storableText, webAddressSchema } from './text';

export const alertSchema = z.object({
  /** `ruleId:postId`, so an alert sent again by a relay that lost its data is recognised. */
  id: z.string(),
  ruleId: idSchema,
  postId: z.string(),
  boardId: z.string(),
  title: z.string(),
  url: webAddressSchema,
  upvotes: z.int(),
  comments: z.int(),
  ended: z.boolean(),
  spoiler: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsReplySchema = z.object({ alerts: z.array(alertSchema) });

export const waitSecondsSchema = z.coerce.number().min(0).max(LIMITS.alertWaitSeconds).default(0);

export const ackBodySchema = z.object({ ids: z.array(storableText(200)).max(LIMITS.alertsPerAck) });

export const deviceBodySchema = z.object({ pushToken: storableText(LIMITS.pushTokenLength).nullable() });

export function alertId(ruleId: string, postId: string): string {
  return `${ruleId}:${postId}`;
}

/** Marks an alert that "Send a test alert" caused; no rule has this id. */
export const TEST_RULE_ID = '00000000-0000-0000-0000-000000000000';

/** A test alert leads to a real board, so that tapping it tries the rest of the path too. */
export function makeTestAlert(uniquePart: string): Alert {
  const board = DEAL_BOARDS[0]!;
  const postId = `test:${uniquePart}`;
  return {
    id: alertId(TEST_RULE_ID, postId),
    ruleId: TEST_RULE_ID,
    postId,
    boardId: board.id,
    title: 'Test alert',
    url: board.url,
    upvotes: 0,
    comments: 0,
    ended: false,
    spoiler: false,
  };
}
