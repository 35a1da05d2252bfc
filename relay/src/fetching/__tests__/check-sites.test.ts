import { BOARDS } from '@kkachi/contract/catalogue';
import { expect, it } from 'vitest';

import { checkSites } from '../check-sites';
import { DEALS, HUMOR, OTHER_SITE, sendList, startSite } from './scripted-site';

async function check({ source }, boards?) {
  const lines = [];
  return { passed: await checkSites({ source, boards, print: (line) => lines.push(line) }), lines };
}

it('reads each first page once, and says what worked and why the rest did not', async () => {
  const site = await startSite({
    pages: (request, response) =>
      request.url.includes('ozbargain')
        ? response.writeHead(429, { 'Retry-After': '90' }).end()
        : sendList(request, response),
  });
  const { passed, lines } = await check(site, [DEALS, HUMOR, OTHER_SITE]);
  expect(lines.slice(0, 5)).toEqual([
    'ok      ppomppu-ppomppu  1 post, the newest at 2026-07-04 12:10 UTC',
    'ok      ppomppu-humor    1 post, the newest at 2026-07-04 12:10 UTC',
    'FAILED  ozbargain-deals  the site asks for fewer requests (HTTP 429); try again in 90 s',
    '',
    'Working: 2 of 3 boards, 1 of 2 deal boards.',
  ]);
  expect(passed).toBe(false);
  expect(site.asked).toHaveLength(3);
});

it('passes when every board is read', async () => {
  expect((await check(await startSite(), [DEALS])).passed).toBe(true);
});

it('points at the connection when no site answers', async () => {
  const site = await startSite({ robots: (request) => request.socket.destroy() });
  const { lines } = await check(site);
  expect(lines.filter((line) => /^FAILED.*cannot be reached/.test(line))).toHaveLength(BOARDS.length);
  expect(lines.join('\n')).toContain('reaches the internet');
});
