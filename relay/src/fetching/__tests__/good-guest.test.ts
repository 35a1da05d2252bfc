import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { mannersFor } from '../manners';
import { DEALS, HUMOR, listFor, OTHER_SITE, reply, rss, sendList, startSite } from './scripted-site';

it('names itself, and sends the address through SITES_ORIGIN', async () => {
  const site = await startSite();
  expect(await site.poll()).toMatchObject({ kind: 'posts', posts: [{ title: 'USB-C charger' }] });
  expect(site.asked).toMatchObject([{ url: '/www.ppomppu.co.kr/zboard/zboard.php?id=ppomppu' }]);
  for (const { headers } of [...site.asked, ...site.robotsAsked]) {
    expect(headers['user-agent']).toMatch(/^Kkachi\/(?!.*Mozilla)/);
  }
});

it('reads a page in the charset of its header', async () => {
  const site = await startSite({
    pages: (request, response) =>
      response
        .setHeader('Content-Type', 'text/xml; charset="EUC-KR"')
        .end(iconv.encode(listFor(request, '똠얌꿍'), 'cp949')),
  });
  expect((await site.poll()).posts[0].title).toBe('똠얌꿍');
});

it('keeps its budget with the real sites however fast it polls', () => {
  expect(mannersFor(1, undefined).gapMs).toBe(mannersFor(30, undefined).gapMs);
  expect(mannersFor(1, 'http://127.0.0.1').gapMs).toBeCloseTo(500 / 30);
  expect(mannersFor(3600, 'http://127.0.0.1').gapMs).toBe(500);
});

describe('robots.txt', () => {
  it.each([
    ['User-agent: *\nDisallow: /zboard/', 'failed'],
    ['\uFEFFUser-agent: *\r\nDisallow: /*?', 'failed'],
    ['User-agent: kkachi\nDisallow: /\n\nUser-agent: *\nAllow: /', 'failed'],
    ['User-agent: *\nDisallow: /\nAllow: /zboard/', 'posts'],
    ['User-agent: GPTBot\nDisallow: /', 'posts'],
  ])('%j gives %s', async (rules, kind) => {
    const site = await startSite({ robots: reply(200, {}, rules) });
    expect((await site.poll()).kind).toBe(kind);
    expect(site.asked).toHaveLength(kind === 'posts' ? 1 : 0);
  });

  it('ends the list at a barred later page, without asking for it', async () => {
    const site = await startSite({ robots: reply(200, {}, 'User-agent: *\nDisallow: /*page=') });
    expect(await site.poll(2)).toEqual({ kind: 'end' });
    expect(site.asked).toEqual([]);
  });

  it('allows everything when the file is refused, and nothing while it is unreachable', async () => {
    const site = await startSite({ robots: reply(503) });
    expect((await site.poll()).cause).toMatch(/503.*robots\.txt/);
    expect(site.asked).toEqual([]);
    site.robots = reply(403);
    expect((await site.poll()).kind).toBe('posts');
  });

  it('is read once, then again when old, and its rules stay in force while it is unreachable', async () => {
    const site = await startSite({ robots: reply(200, {}, 'User-agent: *\nDisallow: /*page=') });
    await Promise.all([site.poll(), site.poll()]);
    expect(site.robotsAsked).toHaveLength(1);
    site.time += 3_600_000;
    site.robots = reply(500);
    expect([(await site.poll()).kind, (await site.poll(2)).kind]).toEqual(['posts', 'end']);
    expect(site.robotsAsked).toHaveLength(2);
  });

  it('also binds the page that a redirect leads to', async () => {
    const site = await startSite({
      robots: reply(200, {}, 'User-agent: *\nDisallow: /login'),
      pages: reply(302, { Location: '/login' }),
    });
    expect((await site.poll()).cause).toMatch(/robots\.txt bars/);
    expect(site.asked).toHaveLength(1);
  });
});

describe('Retry-After', () => {
  it.each([
    [429, { 'Retry-After': '120' }],
    [503, { 'Retry-After': 'Sat, 04 Jul 2026 10:02:00 GMT', Date: 'Sat, 04 Jul 2026 10:00:00 GMT' }],
  ])('on a %i keeps it away from the whole site, and from no other', async (status, headers) => {
    const site = await startSite({ pages: reply(status, headers) });
    expect(await site.poll()).toMatchObject({ kind: 'failed', retryAfterMs: 120_000 });
    site.pages = sendList;
    site.time += 119_000;
    expect(await site.source.list(HUMOR, 1, 'browsing')).toMatchObject({
      kind: 'failed',
      retryAfterMs: 1000,
    });
    expect(site.asked).toHaveLength(1);
    expect((await site.source.list(OTHER_SITE, 1, 'polling')).kind).toBe('posts');
    site.time += 1000;
    expect((await site.poll()).kind).toBe('posts');
  });

  it.each([
    [{}, 60_000],
    [{ 'Retry-After': 'soon' }, 60_000],
    [{ 'Retry-After': '9'.repeat(400) }, 86_400_000],
  ])('is given a sensible value when a 429 has none (%#)', async (headers, retryAfterMs) => {
    const site = await startSite({ pages: reply(429, headers), manners: { restMs: 60_000 } });
    expect(await site.poll()).toMatchObject({ kind: 'failed', retryAfterMs });
  });
});

describe('conditional requests', () => {
  const validators = { ETag: '"v1"', 'Last-Modified': 'Sat, 04 Jul 2026 12:10:00 GMT' };
  const sendValidated = (request, response) => response.writeHead(200, validators).end(listFor(request));

  it('gives the same posts when the site says that nothing changed', async () => {
    const site = await startSite({ pages: sendValidated });
    const first = await site.poll();
    site.pages = reply(304);
    expect(await site.poll()).toEqual(first);
    expect(site.asked[1].headers).toMatchObject({
      'if-none-match': validators.ETag,
      'if-modified-since': validators['Last-Modified'],
      'cache-control': 'max-age=0',
    });
  });

  it('sees a second change within the second of the first', async () => {
    const stamp = validators['Last-Modified'];
    const titles = ['before', 'after'];
    const site = await startSite({
      pages(request, response) {
        if (request.headers['if-modified-since'] === stamp) return response.writeHead(304).end();
        response
          .writeHead(200, { 'Last-Modified': stamp, Date: stamp })
          .end(listFor(request, titles.shift()));
      },
    });
    await site.poll();
    expect((await site.poll()).posts).toMatchObject([{ title: 'after' }]);
  });

  it('keeps no validator of a page that it could not read', async () => {
    const site = await startSite({ pages: reply(200, validators, 'Closed for repairs') });
    await site.poll();
    site.pages = reply(304);
    expect((await site.poll()).kind).toBe('failed');
    expect(site.asked[1].headers).not.toHaveProperty('if-none-match');
  });
});

describe('cookies', () => {
  it.each([
    ['the query alone', () => '?id=ppomppu&ppck=1'],
    ['a path', () => '/zboard/zboard.php?id=ppomppu&ppck=1'],
    ['a plain http address', () => 'http://www.ppomppu.co.kr/zboard/zboard.php?id=ppomppu&ppck=1'],
    ['a path of SITES_ORIGIN', (request) => `${request.url}&ppck=1`],
    ['an address of SITES_ORIGIN', (request) => `http://${request.headers.host}${request.url}&ppck=1`],
  ])('passes the redirect that sets one, given as %s', async (_form, location) => {
    const site = await startSite({
      pages(request, response) {
        if (request.headers.cookie === 'ppck=ok') sendList(request, response);
        else if (request.url.includes('ppck=1')) response.writeHead(403).end();
        else
          response
            .writeHead(302, {
              Location: location(request),
              'Set-Cookie': 'ppck=ok; Domain=.ppomppu.co.kr; Path=/; Secure',
            })
            .end();
      },
    });
    expect([(await site.poll()).kind, (await site.poll()).kind]).toEqual(['posts', 'posts']);
    const list = site.asked[0].url;
    expect(site.asked.map(({ url }) => url)).toEqual([list, `${list}&ppck=1`, list]);
  });

  it('keeps none from a search, and shows none to another site', async () => {
    const site = await startSite({
      pages: (request, response) =>
        sendList(request, response.setHeader('Set-Cookie', `visit${site.asked.length}=1; Path=/`)),
    });
    await site.poll();
    await site.source.search(DEALS, 'charger', 1);
    await site.poll();
    await site.source.list(OTHER_SITE, 1, 'polling');
    expect(site.asked.map(({ headers }) => headers.cookie)).toEqual([
      undefined,
      'visit1=1',
      'visit1=1',
      undefined,
    ]);
  });

  it('does not let a site pile them up', async () => {
    const batch = (visit) => Array.from({ length: 20 }, (_, index) => `c${visit}-${index}=1`);
    const site = await startSite({
      pages: (request, response) =>
        sendList(request, response.setHeader('Set-Cookie', batch(site.asked.length))),
    });
    for (let visit = 0; visit < 10; visit++) await site.poll();
    expect(site.asked.at(-1).headers.cookie.split(';').length).toBeLessThanOrEqual(100);
  });
});

describe('a later page', () => {
  it.each([
    ['missing', reply(404), 'end'],
    ['refused', reply(403), 'end'],
    ['empty', reply(200, {}, rss([])), 'end'],
    ['behind a login', reply(200, {}, '<form>Sign in</form>'), 'end'],
    ['in trouble', reply(502), 'failed'],
    ['rate limited', reply(429), 'failed'],
  ])('that is %s, which would fail a first page', async (_state, pages, kind) => {
    const site = await startSite({ pages });
    expect((await site.poll(2)).kind).toBe(kind);
    expect((await site.poll(1)).kind).toBe('failed');
  });
});

it('reports a search without its text', async () => {
  const reports = [];
  const site = await startSite({ onOutcome: (report) => reports.push(report) });
  const echoes = [
    (request, response) => response.end(request.url),
    (request, response) => response.writeHead(302, { Location: `mailto:${request.url}` }).end(),
    (request) => request.socket.destroy(),
  ];
  for (site.pages of echoes) await site.source.search(DEALS, 'embarrassing', 1);
  expect(reports.map(({ outcome }) => outcome.kind)).toEqual(['failed', 'failed', 'failed']);
  expect(JSON.stringify(reports)).not.toContain('embarrassing');
});
