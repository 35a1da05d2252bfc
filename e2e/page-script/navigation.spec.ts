import { expect } from '@playwright/test';

import { inBothEngines, test } from './support/fixtures';
import { replyHtml } from './support/internet';
import { MOBILE_HEAD, POST_URL } from './support/post-view';

const AFFILIATE = 'https://click.linkprice.com/click.php?m=shop&tu=https%3A%2F%2Fshop.example%2F1';
const INTENT = 'intent://item/1#Intent;scheme=shop;S.browser_fallback_url=https%3A%2F%2Fshop.example;end';
const POP_UNDER = `<script>document.addEventListener('click', () => { open('https://popads.net/'); document.title = 'tried' })</script>`;

const TAPS = [
  ['a link to a listed host', `<a id="buy" href="${AFFILIATE}"><b>Buy</b></a>`, AFFILIATE],
  [
    'a link whose click the page stops',
    `<a id="buy" target="_blank" href="${AFFILIATE}" onclick="event.stopPropagation()">Buy</a>`,
    AFFILIATE,
  ],
  [
    'a button that opens a window',
    `<button id="buy" onclick="window.open('${AFFILIATE}')">Buy</button>`,
    AFFILIATE,
  ],
  [
    'a javascript: link',
    `<a id="buy" href="javascript:void window.open('https://shop.example/')">Buy</a>`,
    'https://shop.example/',
  ],
  [
    'a link that a script rewrites',
    `<a id="buy" href="https://shop.example/1" onclick="this.href='${AFFILIATE}'">Buy</a>`,
    AFFILIATE,
  ],
  [
    'a link that a script sends through an affiliate',
    `<a id="buy" href="https://shop.example/1" onclick="window.open('${AFFILIATE}'); return false">Buy</a>`,
    AFFILIATE,
  ],
  [
    'a button that opens a blank window and then steers it',
    `<button id="buy" onclick="const tab = window.open('about:blank'); tab.focus(); tab.location.href = '${AFFILIATE}'">Buy</button>`,
    AFFILIATE,
  ],
  ['an app link', `<a id="buy" href="${INTENT}">Buy</a>`, INTENT],
  [
    'a link that a pop-under rides on',
    `<a id="buy" href="https://shop.example/">Buy</a>${POP_UNDER}`,
    'https://shop.example/',
  ],
] as const;

inBothEngines((engineName) => {
  for (const [name, markup, url] of TAPS) {
    test(`a tap on ${name} gives the app its address, unchanged`, async ({ view }) => {
      await view.open(MOBILE_HEAD + markup);
      await view.tap('#buy');
      await expect.poll(() => view.messages('link')).toEqual([{ type: 'link', url }]);
      expect(await view.run(() => location.href)).toBe(POST_URL);
    });
  }

  test('with no app to hear of it, a tapped link to a listed host is simply followed', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<a href="${AFFILIATE}">Buy</a>`, {
      load: 'unaided',
      answer: ({ href }) => (href === AFFILIATE ? replyHtml('<title>Shop</title>') : undefined),
    });
    await view.tap('a');
    await view.until(() => document.title === 'Shop');
  });

  test('pop-ups, scripted clicks, forms, refreshes and app schemes that no tap caused go nowhere', async ({
    view,
  }) => {
    await view.open(
      `${MOBILE_HEAD}<meta http-equiv="refresh" content="0; url=https://elsewhere.example/refresh">
      <p>Plain text</p><a href="https://elsewhere.example/click">a</a><a href="shop://open">b</a>
      <form target="_blank" action="https://elsewhere.example/form"></form>
      <script>
        open('https://elsewhere.example/pop-up');
        for (const link of document.links) link.click();
        document.forms[0].submit();
        document.forms[0].requestSubmit();
        Object.assign(document.createElement('a'), { href: 'https://elsewhere.example/loose' }).click();
        document.body.appendChild(document.createElement('iframe')).contentWindow.open('https://elsewhere.example/frame');
      </script>${POP_UNDER}`,
      { block: false },
    );
    await view.tap('p');
    await view.until(() => document.title === 'tried');
    await view.run(() => fetch('/last').then(() => true));
    expect([...view.reached('elsewhere.example'), ...view.reached('popads.net')]).toEqual([]);
    expect(await view.messages('link')).toEqual([]);
    expect(await view.messages('tap')).toEqual([]);
  });

  test('a tap that the page handles, or that leads to a place in it, stays in the page', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<a id="zoom" href="/photo.jpg" onclick="return false">Zoom</a>
      <a id="jump" href="#comments">Comments</a><p id="comments" style="margin-top: 3000px">First</p>`);
    await view.tap('#zoom');
    await view.tap('#jump');
    await view.until(() => scrollY > 2000);
    expect(await view.messages('link')).toEqual([]);
  });

  test('a refresh to another page of the site is handed to the app', async ({ view }) => {
    await view.open(`<meta http-equiv="Refresh" content="0;URL='/list?a=1&amp;b=2'"><p>Moved</p>`);
    await expect
      .poll(() => view.messages('redirect'))
      .toEqual([{ type: 'redirect', url: 'https://m.ruliweb.com/list?a=1&b=2' }]);
  });

  test('a tap on a control is announced, so that the app can allow what its script does next', async ({
    view,
  }) => {
    await view.open(`${MOBILE_HEAD}<button>Buy</button>`);
    await view.tap('button');
    await expect.poll(() => view.messages('tap')).toHaveLength(1);
  });

  // Without the Navigation API no script can intercept `location`, and the app's own policy does it.
  if (engineName === 'WebKit') return;

  test('a script cannot leave the site unasked, and its reload is handed to the app', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<button onclick="location.href = '${AFFILIATE}'">Buy</button>`);
    await view.run(() => location.assign('https://elsewhere.example/'));
    await view.run(() => location.reload());
    await view.tap('button');
    await expect.poll(() => view.messages('link')).toEqual([{ type: 'link', url: AFFILIATE }]);
    expect(await view.messages('redirect')).toEqual([{ type: 'redirect', url: POST_URL }]);
    expect(view.reached('elsewhere.example')).toEqual([]);
  });

  test('a redirect that is refused while the post loads does not cut the post short', async ({ view }) => {
    await view.open(`<p>Start</p><script>location.href = 'https://elsewhere.example/'</script><p>End</p>`);
    expect(await view.styles('p', 'display')).toHaveLength(2);
  });
});
