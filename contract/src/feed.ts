import { z } from 'zod';

import { foldedLength } from './fold';
import { LIMITS } from './limits';
import { storableText, timestampSchema, webAddressSchema } from './text';

export const feedItemSchema = z.object({
  boardId: z.string(),
  /** `siteId:postNo`. One post can be listed on several boards. */
  id: z.string(),
  title: z.string(),
  url: webAddressSchema,
  author: z.string(),
  postedAt: timestampSchema,
  /** Negative on sites that subtract downvotes; 0 where the board has no such count. */
  upvotes: z.int(),
  comments: z.int(),
  thumbnailUrl: webAddressSchema.nullable(),
  adult: z.boolean(),
  ended: z.boolean(),
  spoiler: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  failing: z.boolean(),
  hasMore: z.boolean(),
  /** Null when the site has never answered. */
  fetchedAt: timestampSchema.nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const boardStatusSchema = z.object({
  id: z.string(),
  failing: z.boolean(),
  checkedAt: timestampSchema.nullable(),
  latestPostId: z.string().nullable(),
});
export type BoardStatus = z.infer<typeof boardStatusSchema>;

export const boardsReplySchema = z.object({ boards: z.array(boardStatusSchema) });

export const dealsReplySchema = z.object({ items: z.array(feedItemSchema) });

export const pageNumberSchema = z.coerce.number().int().min(1).max(LIMITS.feedPage).default(1);

export const searchQuerySchema = storableText(LIMITS.searchQueryMax * 4)
  .trim()
  .normalize('NFC')
  .refine(
    (query) => foldedLength(query) >= LIMITS.searchQueryMin,
    `A search needs at least ${LIMITS.searchQueryMin} characters`,
  )
  .refine(
    (query) => foldedLength(query) <= LIMITS.searchQueryMax,
    `A search can have at most ${LIMITS.searchQueryMax} characters`,
  );
