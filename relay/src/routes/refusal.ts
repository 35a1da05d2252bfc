import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@kkachi/contract/errors';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import type { z } from 'zod';

import { isOutage } from '../db/outage';
import type { Call } from './api';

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

export function refuseInvalid({ issues: [issue] }: z.core.$ZodError): Refusal {
  const field = issue?.path.join('.');
  return new Refusal('invalid_request', `${issue?.message}${field ? ` (${field})` : ''}`);
}

function toRefusal(error: Error, c: Call, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Hono's validators throw the first, and the second is a body that broke off.
  if (error instanceof HTTPException || error === c.env.incoming.errored) {
    return new Refusal('invalid_request', 'The body must be JSON, sent as application/json');
  }
  if (isOutage(error)) return new Refusal('unavailable', 'The relay cannot reach its database', 2000);
  logger.error({ error }, 'call failed');
  return new Refusal('internal', 'The relay failed to handle this call');
}

export function answerError(error: Error, c: Call, logger: Logger): Response {
  const { code, message, retryAfterMs } = toRefusal(error, c, logger);
  if (retryAfterMs !== undefined) {
    c.header('Retry-After', String(Math.max(1, Math.ceil(retryAfterMs / 1000))));
    c.header('Access-Control-Expose-Headers', 'Retry-After');
  }
  // The rest of a half-read body stands in the way of any further call.
  if (c.env.incoming.readableDidRead && !c.env.incoming.complete) c.header('Connection', 'close');
  if (code === 'missing_secret') c.header('WWW-Authenticate', 'Bearer');
  return c.json({ error: { code, message } } satisfies ErrorReply, ERROR_STATUS[code]);
}
