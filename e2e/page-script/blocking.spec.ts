import { expect } from '@playwright/test';

import {
  AD_HOST,
  ALL_WAYS,
  answerWays,
  FURTHER_WAYS,
  PAGE_OF_ALL_WAYS,
  pageOfScripts,
  SCRIPT_WAYS,
  WANTED,
} from './support/ad-ways';
import { inBothEngines, test } from './support/fixtures';
import { reply } from './support/internet';
import { MOBILE_HEAD, type PostView } from './support/post-view';

/** A request made after all the others: once it is answered, they have had their chance. */
async function settle(view: PostView) {
  await view.run(() => fetch('/last').then(() => true));
}

const wantedLoaded = (view: PostView) =>
  WANTED.filter((name) => view.internet.received.some((url) => url.endsWith(`/${name}`)));

inBothEngines(() => {
  test('all 33 ways reach the ad host when blocking is off', async ({ view }) => {
    await view.open(PAGE_OF_ALL_WAYS, { answer: answerWays, block: false });
    expect(ALL_WAYS).toHaveLength(33);
    await expect.poll(() => view.reached(AD_HOST)).toEqual(ALL_WAYS);
  });

  for (const load of ['shell', 'unaided'] as const) {
    test(`only 4 indirect ways reach the ad host, and all 7 wanted resources load (${load})`, async ({
      view,
    }) => {
      await view.open(PAGE_OF_ALL_WAYS, { answer: answerWays, load });
      await expect.poll(() => wantedLoaded(view)).toEqual(WANTED);
      await settle(view);
      await expect
        .poll(() => view.reached(AD_HOST))
        .toEqual(['inside-embed', 'redirected-image', 'redirected-script', 'site-stylesheet']);
    });
  }

  test('further ways work with blocking off, and none with it on', async ({ view }) => {
    await view.open(pageOfScripts(FURTHER_WAYS), { block: false });
    await expect.poll(() => view.reached(AD_HOST)).toEqual(Object.keys(FURTHER_WAYS).sort());
    await view.open(pageOfScripts(FURTHER_WAYS));
    await settle(view);
    expect(view.reached(AD_HOST)).toEqual([]);
  });

  test('the fallback load stops every script way, hides slots and runs no ad script', async ({ view }) => {
    const markup = `<ins class="adsbygoogle">Ad</ins><script src="https://cdn.taboola.com/tag.js"></script>`;
    await view.open(pageOfScripts(SCRIPT_WAYS) + markup, {
      load: 'fallback',
      answer: ({ pathname }) =>
        pathname === '/tag.js' ? reply('text/javascript', 'document.title = "Ad"') : undefined,
    });
    await settle(view);
    expect(view.reached(AD_HOST)).toEqual([]);
    expect(await view.styles('ins', 'display')).toEqual(['none']);
    expect(await view.run(() => document.title)).toBe('');
  });

  test('a host is matched by whole labels, whatever its case, final dot or port', async ({ view }) => {
    const loading = ['https://notdoubleclick.net/a', 'https://example.com/?ref=doubleclick.net'];
    const stopped = [
      'https://DoubleClick.NET./stopped',
      'https://x.doubleclick.net:8443/stopped',
      '//t1.daumcdn.net/kas/stopped',
    ];
    await view.open([...loading, ...stopped].map((address) => `<img src="${address}">`).join(''));
    await expect.poll(() => view.internet.received).toEqual(expect.arrayContaining(loading));
    await settle(view);
    expect(view.internet.received.filter((url) => url.endsWith('stopped'))).toEqual([]);
  });

  test('each stopped request is counted once, under its host', async ({ view }) => {
    await view.open(`<img src="https://${AD_HOST}/1"><script src="https://cdn.taboola.com/2"></script>
      <a href="https://${AD_HOST}/link">link</a><noscript><img src="https://${AD_HOST}/unused"></noscript>
      <script>setTimeout(() => navigator.sendBeacon('https://${AD_HOST}/3'), 300)</script>`);
    const hosts = [
      { host: AD_HOST, count: 2 },
      { host: 'cdn.taboola.com', count: 1 },
    ];
    await expect
      .poll(async () => (await view.messages('blocked')).at(-1))
      .toEqual({ type: 'blocked', total: 3, hosts });
  });

  test('ads leave no gap, late ones included, and a box that gains content opens again', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<style>.room { min-height: 250px; margin: 20px }</style><main>
      <div class="room"><small>광고</small><div><ins class="adsbygoogle" style="display:block"></ins></div></div>
      <div class="room"><a href="/shop"><img src="https://${AD_HOST}/a" height="90"></a></div>
      <div class="nav_ad room">The site's own banner</div><div class="room" id="late"></div></main>
      <p id="text">Words <img src="https://${AD_HOST}/b"></p>`);
    await view.run(
      (host) =>
        document
          .querySelector('#late')!
          .insertAdjacentHTML('beforeend', `<iframe src="https://${host}/c"></iframe>`),
      AD_HOST,
    );
    await expect.poll(() => view.run(() => document.querySelector('main')!.offsetHeight)).toBe(0);
    expect(await view.styles('#text', 'display')).toEqual(['block']);

    await view.run(() => document.querySelector('#late')!.append('A comment'));
    await expect.poll(() => view.styles('#late', 'display')).toEqual(['block']);
  });

  test("ZOD's sponsors go, and the rest of its footer stays", async ({ view }) => {
    await view.open(
      `${MOBILE_HEAD}<div class="zod-widgets--deal_partner">Partner deals</div><div class="app-footer">
      <nav><a href="https://shop.example/"><img alt="Sponsor"></a></nav><nav><a href="/terms">Terms</a></nav></div>`,
      { url: 'https://zod.kr/deal/1' },
    );
    await expect
      .poll(() => view.styles('.zod-widgets--deal_partner, nav', 'display'))
      .toEqual(['none', 'none', 'block']);
  });

  test('a box that is named like an ad but holds the post or its comments stays', async ({ view }) => {
    await view.open(`<section class="ad_wrap"><p class="view_content">Post</p></section>
      <section class="ad_banner"><p class="comment_row">Comment</p></section><section class="ad_banner">Ad</section>`);
    expect(await view.styles('section', 'display')).toEqual(['block', 'block', 'none']);
  });

  test('a script that waits for its ad hears an error and carries on', async ({ view }) => {
    await view.open(`<p>Post</p><script>const tag = document.createElement('script');
      tag.src = 'https://${AD_HOST}/tag.js'; tag.onerror = () => (document.title = 'carried on'); document.head.append(tag)</script>`);
    await expect.poll(() => view.run(() => document.title)).toBe('carried on');
  });

  test('Humoruniv’s icons stay, though they share a class with its ad boxes', async ({ view }) => {
    await view.open('<p><img class="ad_bri" src="/zip.png"> Download</p><div class="ad_bri">Ad</div>', {
      url: 'https://m.humoruniv.com/board/read.html',
    });
    expect(await view.styles('.ad_bri', 'display')).toEqual(['inline', 'none']);
  });

  test('sponsored links are hidden with their heading', async ({ view }) => {
    await view.open('<div class="power-link2"><p>Sponsored links</p></div>');
    expect(await view.styles('div', 'display')).toEqual(['none']);
  });

  test('a value that holds no ad reaches the browser as it was given', async ({ view }) => {
    await view.open(`<p>Old</p><p>Old</p><script>const [first, second] = document.querySelectorAll('p');
      first.innerHTML = null; second.textContent = null; document.title = new Audio().hasAttribute('src')</script>`);
    expect(await view.run(() => [document.body.innerText.trim(), document.title])).toEqual(['', 'false']);
  });
});
