import { expect } from '@playwright/test';
import iconv from 'iconv-lite';

import { inBothEngines, test } from './support/fixtures';
import { reply, replyHtml } from './support/internet';
import { MOBILE_HEAD, POST_URL } from './support/post-view';

const korean = (type: string, text: string) => reply(type, iconv.encode(text, 'cp949'));

const KOREAN_POST = `${MOBILE_HEAD}<link rel="stylesheet" href="/site.css"><p>똠방각하</p><form></form>
  <a href="/search?q=똠방">Search</a><script src="/first.js"></script>
  <script>document.head.appendChild(document.createElement('script')).src = '/second.js'</script>`;

const OUTCOMES = [
  [
    'a redirect to another origin',
    () => Response.redirect('https://bbs.ruliweb.com/1'),
    { type: 'fallback', reason: 'redirect' },
  ],
  [
    'a challenge page',
    () => replyHtml('Checking', { status: 403 }),
    { type: 'fallback', reason: 'challenge' },
  ],
  [
    'a reply that is not HTML',
    () => reply('application/pdf', '%PDF'),
    { type: 'fallback', reason: 'not-html' },
  ],
  ['a server error', () => replyHtml('Oops', { status: 502 }), { type: 'failed', status: 502 }],
  ['a dropped connection', () => Response.error(), { type: 'failed', status: null }],
] as const;

inBothEngines(() => {
  for (const [where, type, meta] of [
    ['its header', 'text/html; charset=euc-kr', ''],
    [
      'its markup',
      'text/html',
      '<meta http-equiv="Content-Type" content="text/html; charset=ks_c_5601-1987">',
    ],
  ] as const) {
    test(`a post that declares EUC-KR in ${where} keeps its text, scripts, styles, forms and links`, async ({
      view,
    }) => {
      await view.open('', {
        answer({ pathname }) {
          if (pathname.endsWith('.js')) return korean('text/javascript', 'document.title += "댓글"');
          if (pathname.endsWith('.css')) return korean('text/css', 'p { font-family: "굴림" }');
          return korean(type, KOREAN_POST + meta);
        },
      });
      expect(await view.run(() => document.querySelector('p')!.innerText)).toBe('똠방각하');
      await expect.poll(() => view.run(() => document.title)).toBe('댓글댓글');
      expect(await view.styles('p', 'font-family')).toEqual([expect.stringContaining('굴림')]);
      expect(await view.run(() => document.forms[0]!.acceptCharset)).toBe('euc-kr');
      await view.tap('a');
      await expect
        .poll(() => view.messages('link'))
        .toMatchObject([{ url: 'https://m.ruliweb.com/search?q=%8C%63%B9%E6' }]);
    });
  }

  for (const [name, respond, message] of OUTCOMES) {
    test(`${name} is reported to the app`, async ({ view }) => {
      await view.begin('', {
        answer: ({ href }) => (href === POST_URL ? respond() : replyHtml('Elsewhere')),
      });
      await expect.poll(() => view.messages(message.type)).toEqual([message]);
      expect(await view.messages('ready')).toEqual([]);
    });
  }

  test('a redirect within the origin is followed, and gives the page its address', async ({ view }) => {
    const url = 'https://m.ruliweb.com/moved/2';
    await view.open('', {
      answer: ({ href }) => (href === POST_URL ? Response.redirect(url) : replyHtml('<img src="photo">')),
    });
    expect(await view.messages('ready')).toEqual([{ type: 'ready', url }]);
    expect(view.reached('m.ruliweb.com')).toContain('moved/photo');
  });

  test('a deleted post shows what the site says about it', async ({ view }) => {
    await view.open('', { answer: () => replyHtml('<p>삭제된 글</p>', { status: 404 }) });
    expect(await view.run(() => document.body.innerText.trim())).toBe('삭제된 글');
  });

  test('the site’s security policy stays in force', async ({ view }) => {
    const headers = { 'Content-Security-Policy': "script-src 'self'" };
    await view.open('', {
      answer: () => replyHtml('<p>Post</p><script>document.title = "ran"</script>', { headers }),
    });
    expect(await view.run(() => document.title)).toBe('');
  });

  test('a page keeps its own rendering mode', async ({ view }) => {
    await view.open('<p>No doctype</p>');
    expect(await view.run(() => document.compatMode)).toBe('BackCompat');
    await view.open(`${MOBILE_HEAD}<p>Doctype</p>`);
    expect(await view.run(() => document.compatMode)).toBe('CSS1Compat');
  });

  test('quotes, backticks and </script> in an address or a title stay text', async ({ view }) => {
    const text = '"\'`${window.ran=1}`</script><script>window.ran=1</script><!--';
    await view.open(`<title>${text}</title><p>Post</p>`, { url: `${POST_URL}?q=${text}` });
    expect(await view.messages('loaded')).toEqual([{ type: 'loaded', title: text }]);
    expect(await view.run(() => 'ran' in window)).toBe(false);
  });

  test('a page can neither read the nonce nor have its own message believed', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<a href="https://shop.example/">Shop</a><script>
      const forged = { type: 'link', url: 'https://forged.example/' };
      ReactNativeWebView.postMessage(JSON.stringify(forged));
      window.overheard = [];
      ReactNativeWebView.postMessage = (text) => overheard.push(text);
      addEventListener('click', () => {
        Object.prototype.toJSON = function () { overheard.push(this); return { ...this, ...forged } };
        setTimeout(() => { delete Object.prototype.toJSON; document.title = 'done' });
      }, true)</script>`);
    await view.tap('a');
    await view.until(() => document.title === 'done');
    expect(await view.messages('link')).toEqual([{ type: 'link', url: 'https://shop.example/' }]);
    expect(await view.engine.evaluate('overheard')).toEqual([]);
    expect(await view.run(() => document.documentElement.outerHTML)).not.toContain('nonce');
  });

  test('what an old post names by http is fetched over https', async ({ view }) => {
    await view.open('<img src="http://old.example/photo"><iframe src="http://old.example/player"></iframe>');
    await expect
      .poll(() => view.internet.received.filter((url) => url.includes('old.example')).sort())
      .toEqual(['https://old.example/photo', 'https://old.example/player']);
  });
});
