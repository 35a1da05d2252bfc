import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createBrotliCompress, gzipSync } from 'node:zlib';

import { findBoard } from '@kkachi/contract/catalogue';
import { describe, expect, it } from 'vitest';

import { hasSavedPages, savedBytes, savedPage } from '../../../../test/saved-pages';
import { redirectTarget } from '../addresses';
import { hang, listFor, OTHER_SITE, reply, sendList, startSite, until } from './scripted-site';

const MB = 2 ** 20;
const megabytes = (count) => Readable.from(Array(count).fill(Buffer.alloc(MB, ' ')), { highWaterMark: 1 });

function drip(_request, response) {
  const timer = setInterval(() => response.write(' '), 10);
  response.on('close', () => clearInterval(timer));
}

it.each([
  ['hangs', { pages: hang }],
  ['drips', { pages: drip }],
  ['hangs on robots.txt', { robots: hang }],
])('gives up on a site that %s, and hangs up', async (_fault, script) => {
  const site = await startSite({ ...script, manners: { timeoutMs: 500 } });
  expect(await site.poll()).toMatchObject({ kind: 'failed', cause: expect.stringMatching(/too long/) });
  await until(() => [...site.asked, ...site.robotsAsked].every(({ response }) => response.closed));
});

it('reads other sites while one hangs, and abandons it when closed', async () => {
  const site = await startSite({
    pages: (request, response) => request.url.includes('ppomppu') || sendList(request, response),
    manners: { timeoutMs: 600_000 },
  });
  const [hanging, waiting] = [site.poll(), site.poll(2)];
  await until(() => site.asked.length === 1);
  expect((await site.source.list(OTHER_SITE, 1, 'polling')).kind).toBe('posts');
  site.source.close();
  expect(await Promise.all([hanging, waiting, site.poll()])).toMatchObject(Array(3).fill({ kind: 'busy' }));
});

it('stops reading a 50 MB page', async () => {
  const page = megabytes(50);
  const site = await startSite({ pages: (_request, response) => page.pipe(response) });
  expect((await site.poll()).cause).toBe('the page is larger than 4 MB');
  await until(() => site.asked[0].response.closed);
  expect(page.readableEnded).toBe(false);
});

const gzipBomb = () => Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(MB, ' '))));
const quickBrotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };

it.each([
  ['gzip', gzipBomb],
  ['gzip, gzip', () => gzipSync(gzipBomb())],
  ['br', () => buffer(megabytes(300).pipe(createBrotliCompress(quickBrotli)))],
])('does not inflate a %s bomb', async (encoding, makeBomb) => {
  const site = await startSite({ pages: reply(200, { 'Content-Encoding': encoding }, await makeBomb()) });
  const peakBefore = process.resourceUsage().maxRSS * 1024;
  expect((await site.poll()).cause).toBe('the page is larger than 4 MB');
  site.pages = (request, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(listFor(request)));
  expect((await site.poll()).kind).toBe('posts');
  expect(process.resourceUsage().maxRSS * 1024 - peakBefore).toBeLessThan(200 * MB);
});

it.each([
  ['sends broken gzip', reply(200, { 'Content-Encoding': 'gzip' }, 'plain text'), /damaged/],
  [
    'cuts its page short',
    (request, response) => response.write(listFor(request), () => request.socket.destroy()),
    /damaged|reached/,
  ],
  ['does not speak HTTP', (request) => request.socket.end('hello\r\n\r\n'), /cannot be reached/],
  ['sets a challenge', reply(403, { 'cf-mitigated': 'challenge' }), /challenge.*403/],
  ['redirects in a circle', reply(302, { Location: '/again' }), /more than 5 times/],
])('says why a site that %s fails, and recovers with it', async (_fault, pages, cause) => {
  const site = await startSite({ pages });
  expect(await site.poll()).toMatchObject({ kind: 'failed', cause: expect.stringMatching(cause) });
  site.pages = sendList;
  expect((await site.poll()).kind).toBe('posts');
});

it.skipIf(!hasSavedPages)(
  'takes a real wall that answers 200 for a failure, not an empty board',
  async () => {
    const site = await startSite({ pages: reply(200, {}, savedBytes(savedPage('total-blocked'))) });
    expect((await site.source.list(findBoard('theqoo-hot'), 1, 'browsing')).cause).toMatch(/security check/);
  },
);

describe('a redirect off the site', () => {
  it('is never requested', async () => {
    const elsewhere = await startSite();
    const site = await startSite();
    for (const Location of [
      `${elsewhere.origin}/list`,
      'https://www.ozbargain.com.au/',
      `${site.origin}/example.com/`,
    ]) {
      site.pages = reply(302, { Location });
      expect((await site.poll()).cause).toMatch(/outside itself/);
    }
    expect(site.asked).toHaveLength(3);
    expect([...elsewhere.asked, ...elsewhere.robotsAsked]).toEqual([]);
  });

  const from = new URL('https://www.ppomppu.co.kr/zboard/zboard.php');

  it.each([
    'https://example.com/',
    '//example.com/',
    '/\\example.com/',
    'https://notppomppu.co.kr/',
    'https://ppomppu.co.kr.example.com/',
    'https://www.ppomppu.co.kr@example.com/',
    'https://user@www.ppomppu.co.kr/',
    'https://www.ppomppu.co.kr:8443/',
    'ftp://www.ppomppu.co.kr/',
    'https://[',
  ])('is recognised in %s', (location) => {
    expect(redirectTarget(location, from, 'ppomppu', undefined)).toBeNull();
  });

  it('is not seen in another host of the same site', () => {
    expect(redirectTarget('//m.ppomppu.co.kr/new', from, 'ppomppu', undefined).href).toBe(
      'https://m.ppomppu.co.kr/new',
    );
  });
});
