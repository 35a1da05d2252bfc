import { feedItemSchema } from '@kkachi/contract/feed';
import { storableText } from '@kkachi/contract/text';
import { z } from 'zod';

export const DEMO_SITES_PORT = 8790;
export const DEFAULT_BOARD_ID = 'ppomppu-ppomppu';

/** The same `id`, or without one the same title, emits a post again: only the given fields change. */
export const emitRequestSchema = feedItemSchema
  .omit({ url: true, thumbnailUrl: true })
  .extend({ title: storableText(200).trim().min(1), upvotes: z.int32(), comments: z.int32().min(0) })
  .partial();
export type EmitRequest = z.infer<typeof emitRequestSchema>;
