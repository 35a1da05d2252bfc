import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Feeds } from '../feeds/feeds';
import { replyHeaders } from './send';

// Only as the app spells it. Anything else needs the route's validation.
const PAGE_ADDRESS = /^\/boards\/([\w-]+)\/posts(?:\?page=([1-9]\d?))?$/;

/** Answers the commonest call, a page that is fresh in memory, before Hono's routing doubles its cost. */
export function sendFreshPage(
  feeds: Feeds,
  { method, url = '' }: IncomingMessage,
  outgoing: ServerResponse,
): boolean {
  const address = method === 'GET' ? PAGE_ADDRESS.exec(url) : null;
  const body = address && feeds.freshPage(address[1]!, Number(address[2] ?? 1));
  if (body) outgoing.writeHead(200, replyHeaders({ 'Content-Length': String(body.length) })).end(body);
  return Boolean(body);
}
