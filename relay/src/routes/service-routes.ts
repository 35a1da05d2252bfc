import { createRoute } from '@hono/zod-openapi';
import { communityRequestSchema } from '@kkachi/contract/community-request';
import { sql } from 'drizzle-orm';

import { description, version } from '../../package.json';
import type { Api, ApiParts } from './api';
import { DONE, DONE_REPLIES, jsonBody, limitBody } from './shapes';

export function addServiceRoutes(api: Api, { database, requestBox, limits }: ApiParts): void {
  api.openapi(
    createRoute({
      method: 'post',
      path: '/requests',
      summary: 'Ask for a community to be added. The address is stored, and never fetched.',
      middleware: limitBody(16),
      request: { body: jsonBody(communityRequestSchema) },
      responses: DONE_REPLIES,
    }),
    async (c) => {
      await limits.countAddress('requests', c);
      await requestBox(c.req.valid('json'));
      return c.json(DONE, 200);
    },
  );

  api.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Succeeds while the database answers.',
      responses: DONE_REPLIES,
    }),
    async (c) => {
      await database.queries.execute(sql`select 1`);
      return c.json(DONE, 200);
    },
  );

  api.openAPIRegistry.registerComponent('securitySchemes', 'deviceSecret', {
    type: 'http',
    scheme: 'bearer',
  });
  let document: object | undefined;
  api.get('/openapi.json', (c) => {
    document ??= api.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Kkachi relay', description, version },
    });
    return c.json(document);
  });
}
