import { z } from 'zod';

import { foldedLength } from './fold';
import { LIMITS } from './limits';
import { storableText, webAddressSchema } from './text';

/** The body of `POST /requests`. The relay stores the address and never fetches it. */
export const communityRequestSchema = z.object({
  siteName: storableText(LIMITS.siteNameLength)
    .trim()
    .refine((name) => foldedLength(name) > 0, 'A request needs the name of the site'),
  boardAddress: webAddressSchema,
});
export type CommunityRequest = z.infer<typeof communityRequestSchema>;
