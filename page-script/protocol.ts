import { z } from 'zod';

import { MESSAGE_LIMITS } from './message-limits';

const address = z.string().min(1).max(MESSAGE_LIMITS.addressLength);
const webAddress = address.regex(/^https?:\/\//);
const count = z.int().min(0);
const signedSchema = z.object({ nonce: z.string() });

const pageMessageSchema = z.discriminatedUnion('type', [
  /** Web build only: the shell is listening for a `show-page` command. */
  z.object({ type: z.literal('need-page') }),
  /** The post is guarded and has begun to draw. `url` is its address after redirects. */
  z.object({ type: z.literal('ready'), url: webAddress }),
  /** All of the post's markup is in; photos may still be arriving. */
  z.object({ type: z.literal('loaded'), title: z.string().max(MESSAGE_LIMITS.titleLength) }),
  /** The shell cannot show this address: load it directly, with the fallback script. */
  z.object({ type: z.literal('fallback'), reason: z.enum(['redirect', 'challenge', 'not-html']) }),
  /** `status` is null when the site could not be reached. */
  z.object({ type: z.literal('failed'), status: z.int().nullable() }),
  /** Totals for this page so far, the busiest host first. */
  z.object({
    type: z.literal('blocked'),
    total: count,
    hosts: z
      .array(z.object({ host: z.string().max(MESSAGE_LIMITS.hostLength), count }))
      .max(MESSAGE_LIMITS.hosts),
  }),
  /** The reader tapped their way to this address, of any scheme. The page has stayed where it is. */
  z.object({ type: z.literal('link'), url: address }),
  /** The reader tapped a control whose script may now navigate, which older WebKit cannot intercept. */
  z.object({ type: z.literal('tap') }),
  /** With no tap, the page asked to reload or to move within its site. It has stayed where it is. */
  z.object({ type: z.literal('redirect'), url: webAddress }),
  /** Answers `collect-images`. `found` exceeds the length of `urls` when the post is over the limit. */
  z.object({ type: z.literal('images'), urls: z.array(webAddress).max(MESSAGE_LIMITS.images), found: count }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;

/** Any script or frame in a post can send the app anything, so all but our own valid messages give null. */
export function readPageMessage(data: unknown, nonce: string): PageMessage | null {
  if (typeof data !== 'string' || data.length > MESSAGE_LIMITS.length || !data.includes(nonce)) return null;
  try {
    const json: unknown = JSON.parse(data);
    if (signedSchema.safeParse(json).data?.nonce !== nonce) return null;
    return pageMessageSchema.safeParse(json).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
