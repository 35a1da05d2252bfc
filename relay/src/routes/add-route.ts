import type { RouteConfig } from '@hono/zod-openapi';
import { errorReplySchema } from '@kkachi/contract/errors';
import { z } from 'zod';

import type { Api, Call } from './api';
import { readJson } from './read-json';
import { validate } from './refusal';

/** Both validates a route's calls and describes it in the OpenAPI document. */
export interface Route<Query extends z.ZodObject, Body extends z.ZodType> extends Pick<
  RouteConfig,
  'method' | 'path' | 'summary' | 'security'
> {
  /** For the document only. Handlers check these themselves, since each has an error of its own. */
  params?: z.ZodObject;
  query?: Query;
  body?: { schema: Body; maxKilobytes: number };
  reply?: z.ZodType;
}

export interface Input<Query, Body> {
  query: z.output<Query>;
  /** Call it after the secret is checked, so that strangers cost no parsing. */
  readBody(): Promise<z.output<Body>>;
}

const doneSchema = z.object({ ok: z.literal(true) });

function asJson(schema: z.ZodType): Record<'application/json', { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}

function describe({
  params,
  query,
  body,
  reply = doneSchema,
  ...operation
}: Route<z.ZodObject, z.ZodType>): RouteConfig {
  return {
    ...operation,
    request: { params, query, body: body && { required: true, content: asJson(body.schema) } },
    responses: {
      200: { description: 'Success', content: asJson(reply) },
      default: { description: 'Refused, or failed', content: asJson(errorReplySchema) },
    },
  };
}

/** A route is one handler with no middleware, which saves a held connection much of its memory. */
export function addRoute<Query extends z.ZodObject = never, Body extends z.ZodType = never>(
  api: Api,
  route: Route<Query, Body>,
  handle: (c: Call, input: Input<Query, Body>) => Response | Promise<Response>,
): void {
  api.openAPIRegistry.registerPath(describe(route));

  const queryNames = Object.keys(route.query?.shape ?? {});
  async function readBody(c: Call): Promise<z.output<Body>> {
    const { schema, maxKilobytes } = route.body!;
    return validate(schema, await readJson(c.env.incoming, maxKilobytes));
  }

  api.on(route.method, route.path.replace(/{(\w+)}/g, ':$1'), (c) => {
    const given: Record<string, string | undefined> = {};
    for (const name of queryNames) given[name] = c.req.query(name);
    const query = (route.query && validate(route.query, given)) as z.output<Query>;
    return handle(c, { query, readBody: readBody.bind(undefined, c) });
  });
}
