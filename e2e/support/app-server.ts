import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { listen, type Listening } from '../../dev/tools/listen';
import { markInUse, PLACEHOLDERS } from './web-build';

export interface AppWiring {
  relayUrl: string;
  fetcherUrl: string;
}

/** A page of the app's origin that does not start the app. */
export const BLANK_PATH = '/_blank';

/** Serves a web build on its own origin, wired to this relay and fetcher. */
export function serveApp(build: string, { relayUrl, fetcherUrl }: AppWiring): Promise<Listening> {
  markInUse(build);
  const app = new Hono()
    .get(BLANK_PATH, (context) => context.html(''))
    .get('/_expo/static/js/*', async (context) => {
      const code = (await readFile(join(build, context.req.path), 'utf8'))
        .replaceAll(PLACEHOLDERS.EXPO_PUBLIC_RELAY_URL, relayUrl)
        .replaceAll(PLACEHOLDERS.EXPO_PUBLIC_FETCHER_URL, fetcherUrl);
      return context.body(code, 200, {
        'Content-Type': 'text/javascript; charset=utf-8',
        'Cache-Control': 'max-age=3600',
      });
    })
    .use(serveStatic({ root: build }))
    .use(serveStatic({ root: build, path: 'index.html' }));
  return listen(app.fetch);
}
