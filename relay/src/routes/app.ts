import type { RequestListener } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';

import { addAlertRoutes } from './alert-routes';
import type { Api, ApiParts } from './api';
import { addBoardRoutes } from './board-routes';
import { addDeviceRoutes } from './device-routes';
import { sendFreshPage } from './fresh-pages';
import { answerError, Refusal } from './refusal';
import { addRuleRoutes } from './rule-routes';
import { addServiceRoutes } from './service-routes';

// The last fixed word of a path. Ids and search text never become labels.
const ROUTE_WORD =
  /^[^?]*\/(posts|search|boards|deals|devices|rules|alerts|ack|test|requests|health)(?=[/?]|$)/;

function createApi(parts: ApiParts): Api {
  const api: Api = new OpenAPIHono();
  api.options('*', cors({ allowMethods: ['GET', 'PUT', 'POST', 'DELETE'], maxAge: 86_400 }));
  for (const add of [addBoardRoutes, addDeviceRoutes, addRuleRoutes, addAlertRoutes, addServiceRoutes]) {
    add(api, parts);
  }
  api.onError((error) => answerError(error, parts.logger));
  api.notFound(() =>
    answerError(new Refusal('not_found', 'No such route. See /openapi.json.'), parts.logger),
  );
  return api;
}

/** Calls are timed around Hono, not by a middleware: see `addRoute`. */
export function createApp(parts: ApiParts): RequestListener {
  const api = createApi(parts);

  function measure(route: string, status: number, startedAt: number): void {
    parts.metrics.requestSeconds.observe({ route, status }, (performance.now() - startedAt) / 1000);
  }

  const answer = getRequestListener(async (request, bindings) => {
    const startedAt = performance.now();
    const response = await api.fetch(request, bindings);
    measure(ROUTE_WORD.exec(bindings.incoming.url ?? '')?.[1] ?? 'other', response.status, startedAt);
    return response;
  });

  return (incoming, outgoing) => {
    const startedAt = performance.now();
    if (sendFreshPage(parts.feeds, incoming, outgoing)) measure('posts', 200, startedAt);
    else void answer(incoming, outgoing);
  };
}
