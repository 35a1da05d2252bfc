import { get } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listen } from '../../tools/listen';
import { isCatalogueAddress, MAX_BYTES } from '../fetch-from-site';
import { startFetcher } from '../fetcher';

const POST = 'https://m.clien.net/service/board/jirum/1';

async function fetcherOn(answer: (path: string) => Response) {
  const requests: { path: string; headers: Record<string, string> }[] = [];
  const sites = await listen((request) => {
    const path = request.url.slice(sites.url.length);
    requests.push({ path, headers: Object.fromEntries(request.headers) });
    return answer(path);
  });
  const fetcher = await startFetcher({ sitesOrigin: sites.url });
  onTestFinished(sites.close);
  onTestFinished(fetcher.close);
  const ask = (route: string, query: Record<string, string>, headers = {}) =>
    fetch(`${fetcher.url}/${route}?${new URLSearchParams(query)}`, { headers, redirect: 'manual' });
  return { ask, requests, sites, fetcher };
}

const redirectTo = (location: string) => new Response(null, { status: 302, headers: { location } });

describe('the web build’s fetcher', () => {
  it('keeps a page’s status, charset and bytes', async () => {
    const cp949 = Buffer.from('8c63b9e6b0a2c7cf', 'hex');
    const headers = { 'Content-Type': 'text/html; charset=euc-kr' };
    const page = Buffer.concat([Buffer.from('<html><head></head>'), cp949]);
    const { ask } = await fetcherOn(() => new Response(page, { status: 404, headers }));

    const reply = await ask('page', { url: POST }, { Origin: 'http://localhost:8081' });

    expect(reply.status).toBe(404);
    expect(reply.headers.get('Content-Type')).toBe(headers['Content-Type']);
    expect(reply.headers.get('Access-Control-Allow-Origin')).toBe('http://localhost:8081');
    expect(Buffer.from(await reply.arrayBuffer()).subarray(-cp949.length)).toEqual(cp949);
  });

  it('follows a redirect within the catalogue and names where it ended', async () => {
    const { ask } = await fetcherOn((path) =>
      path.startsWith('/www.') ? redirectTo(POST) : new Response('post'),
    );
    const reply = await ask('page', { url: 'https://www.clien.net/1' });
    expect([reply.headers.get('X-Final-Url'), await reply.text()]).toEqual([POST, 'post']);
  });

  it('refuses a page outside the catalogue, asked for or redirected to', async () => {
    const { ask, requests, sites } = await fetcherOn(() => redirectTo(`${sites.url}/private`));
    expect((await ask('page', { url: `${sites.url}/private` })).status).toBe(403);
    expect((await ask('page', { url: POST })).status).toBe(403);
    expect(requests.map(({ path }) => path)).toEqual(['/m.clien.net/service/board/jirum/1']);
  });

  it.each([
    'https://notclien.net/',
    'https://clien.net.example/',
    'https://clien.net@example.com/',
    'https://clien.net:8443/',
    'ftp://clien.net/',
  ])('does not take %s for a catalogue site', (address) => {
    expect(isCatalogueAddress(new URL(address))).toBe(false);
  });

  it('sends an image’s Referer, and none of the browser’s cookies', async () => {
    const { ask, requests } = await fetcherOn(() => new Response('image'));
    await ask('image', { url: 'https://img.clien.net/1.png', referer: POST }, { Cookie: 'session=1' });
    expect(requests[0]!.headers.referer).toBe(POST);
    expect(requests[0]!.headers).not.toHaveProperty('cookie');
  });

  it('leaves an image that is kept elsewhere to the browser', async () => {
    const { ask, requests, sites } = await fetcherOn(() => new Response('image'));
    const reply = await ask('image', { url: `${sites.url}/1.png`, referer: POST });
    expect([reply.status, reply.headers.get('Location'), requests]).toEqual([307, `${sites.url}/1.png`, []]);
  });

  it('serves no page but this machine’s, whatever name led to it', async () => {
    const { ask, requests, fetcher } = await fetcherOn(() => new Response('post'));
    expect((await ask('page', { url: POST }, { Origin: 'https://example.com' })).status).toBe(403);
    expect((await ask('page', { url: POST }, { Origin: 'null' })).status).toBe(403);
    const underAnotherName = new Promise((resolve) =>
      get(`${fetcher.url}/page?url=${POST}`, { headers: { Host: 'example.com' } }, (reply) =>
        resolve(reply.statusCode),
      ),
    );
    expect([await underAnotherName, requests]).toEqual([403, []]);
  });

  it('refuses what is not a web address', async () => {
    const { ask } = await fetcherOn(() => new Response('post'));
    expect((await ask('page', { url: 'not an address' })).status).toBe(400);
    expect((await ask('image', { url: POST })).status).toBe(400);
  });

  it.each([
    ['redirects for ever', () => redirectTo(POST)],
    ['sends too much', () => new Response(new Uint8Array(MAX_BYTES + 1))],
  ])('gives up on a site that %s', async (_fault, answer) => {
    const { ask } = await fetcherOn(answer);
    expect((await ask('page', { url: POST })).status).toBe(502);
  });
});
