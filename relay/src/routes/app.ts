import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';

import type { Handler } from '../listen';
import { addAlertRoutes } from './alert-routes';
import type { Api, ApiParts } from './api';
import { addBoardRoutes } from './board-routes';
import { addDeviceRoutes } from './device-routes';
import { answerError, Refusal, refuseInvalid } from './refusal';
import { addRuleRoutes } from './rule-routes';
import { addServiceRoutes } from './service-routes';

// The last fixed word of a path. Ids and search text never become labels.
const ROUTE_WORD =
  /^[^?]*\/(posts|search|boards|deals|devices|rules|alerts|ack|test|requests|health)(?=[/?]|$)/;

function createApi(parts: ApiParts): Api {
  const api: Api = new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) throw refuseInvalid(result.error);
    },
  });
  api.options('*', cors({ allowMethods: ['GET', 'PUT', 'POST', 'DELETE'], maxAge: 86_400 }));
  for (const add of [addBoardRoutes, addDeviceRoutes, addRuleRoutes, addAlertRoutes, addServiceRoutes]) {
    add(api, parts);
  }
  api.onError((error, c) => answerError(error, c, parts.logger));
  api.notFound((c) =>
    answerError(new Refusal('not_found', 'No such route. See /openapi.json.'), c, parts.logger),
  );
  return api;
}

/** What every call gets is done around Hono, not as its middleware: see `addBusyRead`. */
export function createApp(parts: ApiParts): Handler {
  const api = createApi(parts);

  return (request, bindings) => {
    const { incoming, outgoing } = bindings as HttpBindings;
    const startedAt = performance.now();
    // Any page may call: there are no cookies, so it can do only what its own secret allows.
    outgoing.setHeader('Access-Control-Allow-Origin', '*');
    outgoing.setHeader('Cache-Control', 'no-store');
    outgoing.setHeader('X-Content-Type-Options', 'nosniff');

    function measure(response: Response): Response {
      const route = ROUTE_WORD.exec(incoming.url ?? '')?.[1] ?? 'other';
      parts.metrics.requestSeconds.observe(
        { route, status: response.status },
        (performance.now() - startedAt) / 1000,
      );
      return response;
    }
    const response = api.fetch(request, bindings);
    return response instanceof Promise ? response.then(measure) : measure(response);
  };
}
