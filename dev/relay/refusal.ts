import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@kkachi/contract/errors';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod';

export function refusal(code: ErrorCode, message: string): HTTPException {
  const status = ERROR_STATUS[code];
  const reply: ErrorReply = { error: { code, message } };
  const headers = code === 'rate_limited' ? { 'Retry-After': '1' } : undefined;
  return new HTTPException(status, { message, res: Response.json(reply, { status, headers }) });
}

export function valid<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw refusal('invalid_request', result.error.issues.map((issue) => issue.message).join('; '));
}

export async function validBody<Value>(schema: z.ZodType<Value>, c: Context): Promise<Value> {
  const body: unknown = await c.req.json().catch((error: Error) => {
    throw refusal('invalid_request', `The body is not JSON: ${error.message}`);
  });
  return valid(schema, body);
}
