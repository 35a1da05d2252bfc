import { once } from 'node:events';
import { createServer } from 'node:http';

import { findBoard } from '@kkachi/contract/catalogue';
import { onTestFinished, vi } from 'vitest';

import { createBoardSource } from '../create-board-source';

export const DEALS = findBoard('ppomppu-ppomppu');
export const HUMOR = findBoard('ppomppu-humor');
export const OTHER_SITE = findBoard('ozbargain-deals');

export function rss(items) {
  const rows = items.map(
    ({ title, link }) =>
      `<item><title>${title}</title><link>${link.replaceAll('&', '&amp;')}</link>` +
      '<pubDate>Sat, 04 Jul 2026 12:10:00 GMT</pubDate></item>',
  );
  return `<rss version="2.0"><channel>${rows.join('')}</channel></rss>`;
}

/** One post, in a form that the readers of Ppomppu and OzBargain both take. */
export function listFor(request, title = 'USB-C charger') {
  const key = new URL(request.url, 'http://site').searchParams.get('id');
  return rss([{ title, link: `https://site/node/7?id=${key}&no=7` }]);
}

export const sendList = (request, response) => response.end(listFor(request));
export const reply =
  (status, headers = {}, body = '') =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);
export const hang = () => {};
export const until = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 5 });

/** Every site, on loopback. A test may swap `site.pages` and `site.robots`, and move `site.time`. */
export async function startSite({ pages = sendList, robots = reply(404), ...options } = {}) {
  const site = { pages, robots, time: Date.parse('2026-07-04T13:00:00Z'), asked: [], robotsAsked: [] };
  const server = createServer((request, response) => {
    const isRobots = request.url.endsWith('/robots.txt');
    (isRobots ? site.robotsAsked : site.asked).push({ url: request.url, headers: request.headers, response });
    (isRobots ? site.robots : site.pages)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;

  function newSource() {
    const source = createBoardSource({
      pollSeconds: 0.01,
      sitesOrigin: origin,
      now: () => site.time,
      ...options,
    });
    onTestFinished(() => source.close());
    return source;
  }
  const source = newSource();
  const poll = (page = 1) => source.list(DEALS, page, 'polling');
  return Object.assign(site, { origin, server, source, newSource, poll });
}
