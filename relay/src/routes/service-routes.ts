import { communityRequestSchema } from '@kkachi/contract/community-request';
import { sql } from 'drizzle-orm';

import { description, version } from '../../package.json';
import { addRoute } from './add-route';
import type { Api, ApiParts } from './api';
import { sendDone, sendJson } from './send';

export function addServiceRoutes(api: Api, { database, requestBox, limits }: ApiParts): void {
  addRoute(
    api,
    {
      method: 'post',
      path: '/requests',
      summary: 'Ask for a community to be added. The address is stored, and never fetched.',
      body: { schema: communityRequestSchema, maxKilobytes: 16 },
    },
    async (c, { readBody }) => {
      const request = await readBody();
      await limits.countAddress('requests', c);
      await requestBox(request);
      return sendDone();
    },
  );

  addRoute(
    api,
    { method: 'get', path: '/health', summary: 'Succeeds while the database answers.' },
    async () => {
      await database.queries.execute(sql`select 1`);
      return sendDone();
    },
  );

  api.openAPIRegistry.registerComponent('securitySchemes', 'deviceSecret', {
    type: 'http',
    scheme: 'bearer',
  });
  let document: object | undefined;
  api.get('/openapi.json', () => {
    document ??= api.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Kkachi relay', description, version },
    });
    return sendJson(document);
  });
}
