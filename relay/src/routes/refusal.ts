import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@kkachi/contract/errors';
import type { Logger } from 'pino';
import type { z } from 'zod';

import { isOutage } from '../db/outage';
import { sendJsonBytes } from './send';

/** Thrown anywhere in a route, and answered in the API's error format. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export function validate<Schema extends z.ZodType>(schema: Schema, given: unknown): z.output<Schema> {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw new Refusal('invalid_request', path.length > 0 ? `${message} (${path.join('.')})` : message);
}

function toRefusal(error: Error, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal('unavailable', 'The relay cannot reach its database', 2000);
  logger.error({ error }, 'call failed');
  return new Refusal('internal', 'The relay failed to handle this call');
}

export function answerError(error: Error, logger: Logger): Response {
  const { code, message, retryAfterMs } = toRefusal(error, logger);
  const headers: Record<string, string> = {};
  if (retryAfterMs !== undefined) {
    headers['Retry-After'] = String(Math.max(1, Math.ceil(retryAfterMs / 1000)));
    headers['Access-Control-Expose-Headers'] = 'Retry-After';
  }
  if (code === 'missing_secret') headers['WWW-Authenticate'] = 'Bearer';

  const reply: ErrorReply = { error: { code, message } };
  return sendJsonBytes(JSON.stringify(reply), headers, ERROR_STATUS[code]);
}
