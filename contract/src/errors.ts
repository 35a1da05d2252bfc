import { z } from 'zod';

/** Every error that the relay answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  not_searchable: 400,
  missing_secret: 401,
  wrong_secret: 403,
  unknown_device: 404,
  unknown_board: 404,
  not_found: 404,
  too_many_rules: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

// The code is any text, so that an installed app can read the errors of a newer relay.
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;
