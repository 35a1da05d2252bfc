// The pieces from which routes are declared. A declaration both validates calls and documents them.
import type { RouteConfig } from '@hono/zod-openapi';
import { errorReplySchema } from '@kkachi/contract/errors';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

import type { Api, Call } from './api';
import { Refusal, refuseInvalid } from './refusal';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

function asJson<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> {
  return { content: { 'application/json': { schema } } };
}

export function jsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { ...asJson(schema), required: true };
}

export function replies<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> & { description: string } } {
  const refused = { default: { ...asJson(errorReplySchema), description: 'Refused, or failed' } };
  return { 200: { ...asJson(schema), description: 'Success' }, ...refused };
}

export const DONE = { ok: true } as const;
export const DONE_REPLIES = replies(z.object({ ok: z.literal(true) }));

export function limitBody(kilobytes: number): MiddlewareHandler {
  const maxSize = kilobytes * 1024;
  function refuse(): never {
    throw new Refusal('body_too_large', `This body can have at most ${kilobytes} KB`);
  }
  const countBytes = bodyLimit({ maxSize, onError: refuse });
  // Hono's check opens the body, and an opened body that is left unread stalls the connection's next call.
  return (c, next) => (Number(c.req.header('Content-Length')) > maxSize ? refuse() : countBytes(c, next));
}

export function sendJsonBytes(
  body: Uint8Array<ArrayBuffer> | string,
  headers?: Record<string, string>,
): Response {
  return new Response(body, { headers: { 'Content-Type': 'application/json', ...headers } });
}

/**
 * For the reads that make up nearly all traffic. Hono runs a lone handler without its middleware chain,
 * which saves a cached page much of its time and a held connection much of its memory.
 */
export function addBusyRead<Query extends z.ZodObject>(
  api: Api,
  route: Omit<RouteConfig, 'method'> & { request: { query: Query } },
  handle: (c: Call, query: z.output<Query>) => Response | Promise<Response>,
): void {
  api.openAPIRegistry.registerPath({ ...route, method: 'get' });
  api.get(route.path.replace(/{(\w+)}/g, ':$1'), (c) => {
    const query = route.request.query.safeParse(c.req.query());
    if (!query.success) throw refuseInvalid(query.error);
    return handle(c, query.data as z.output<Query>);
  });
}
