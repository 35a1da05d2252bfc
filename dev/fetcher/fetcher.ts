import { webAddressSchema } from '@kkachi/contract/text';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';

import { listen, type Listening } from '../tools/listen';
import { fetchFromSite, isCatalogueAddress, type SiteReply } from './fetch-from-site';
import { withDetour } from './with-detour';

export interface FetcherOptions {
  port?: number;
  /** Stand-in sites, which then answer for every host. */
  sitesOrigin?: string;
}

function isLoopback(address: string): boolean {
  return URL.canParse(address) && ['localhost', '127.0.0.1', '[::1]'].includes(new URL(address).hostname);
}

function addressIn(context: Context, parameter: string): URL {
  const address = webAddressSchema.safeParse(context.req.query(parameter));
  if (!address.success) throw new HTTPException(400, { message: `"${parameter}" must be a web address` });
  return new URL(address.data);
}

/** The person's browser is the visitor, so the site sees its name and language, but no cookies. */
function visitorHeaders(context: Context): Record<string, string> {
  const all = Object.entries(context.req.header());
  return Object.fromEntries(all.filter(([name]) => name === 'user-agent' || name === 'accept-language'));
}

function toResponse({ body, status, contentType, finalUrl }: SiteReply, cacheSeconds: number): Response {
  return new Response(body.length > 0 ? body : null, {
    status,
    headers: {
      'Content-Type': contentType,
      'X-Final-Url': finalUrl,
      'Cache-Control': `private, max-age=${status === 200 ? cacheSeconds : 0}`,
      // Opened directly, a site's page must not run as this server.
      'Content-Security-Policy': 'sandbox',
    },
  });
}

/** Reads catalogue sites for the web build, which CORS keeps from reading them itself. */
export function startFetcher({ port, sitesOrigin }: FetcherOptions = {}): Promise<Listening> {
  const app = new Hono();

  app.use(async (context, next) => {
    const caller = context.req.header('Origin') ?? context.req.url;
    if (isLoopback(context.req.url) && isLoopback(caller)) return next();
    return context.text('The fetcher serves only pages on this machine', 403);
  });
  app.use(cors({ origin: (origin) => origin, exposeHeaders: ['X-Final-Url'] }));

  app.get('/page', async (context) => {
    const url = addressIn(context, 'url');
    const headers = visitorHeaders(context);
    const reply = await fetchFromSite({ url, headers, sitesOrigin, mayFetch: isCatalogueAddress });
    const isStandInPage = sitesOrigin && reply.contentType.startsWith('text/html');
    return toResponse(isStandInPage ? { ...reply, body: withDetour(reply.body, sitesOrigin) } : reply, 0);
  });

  app.get('/image', async (context) => {
    const url = addressIn(context, 'url');
    const headers = { ...visitorHeaders(context), referer: addressIn(context, 'referer').href };
    const mayFetch = sitesOrigin ? (target: URL) => target.port === '' : isCatalogueAddress;
    // An image kept elsewhere is the browser's own business.
    if (!mayFetch(url)) return context.redirect(url.href, 307);
    return toResponse(await fetchFromSite({ url, headers, sitesOrigin, mayFetch }), 3600);
  });

  app.onError((error, context) =>
    context.text(error.message, error instanceof HTTPException ? error.status : 502),
  );

  return listen(app.fetch, { port });
}
