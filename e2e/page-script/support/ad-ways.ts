import { reply, replyHtml, replyPicture, type Answer } from './internet';
import { MOBILE_HEAD } from './post-view';

export const AD_HOST = 'ad.doubleclick.net';
const AD = `https://${AD_HOST}`;

/** Each way to reach an ad host asks it for a path that is the way's name. */
export const MARKUP_WAYS = {
  script: '<script src="AD"></script>',
  'async-script': '<script async src="AD"></script>',
  'module-script': '<script type="module" src="AD"></script>',
  stylesheet: '<link rel="stylesheet" href="AD">',
  preload: '<link rel="preload" as="image" href="AD">',
  'css-import': '<style>@import "AD";</style>',
  'style-element': '<style>#painted { background: url(AD) }</style><p id="painted">a</p>',
  'style-attribute': '<p style="background: url(&quot;AD&quot;)">a</p>',
  img: '<img src="AD">',
  srcset: '<img srcset="AD 1x">',
  iframe: '<iframe src="AD"></iframe>',
  poster: '<video poster="AD"></video>',
  object: '<object type="text/html" data="AD"></object>',
  srcdoc: '<iframe srcdoc="&lt;img src=&quot;AD&quot;&gt;"></iframe>',
};

export const SCRIPT_WAYS = {
  write: `document.write('<scr'); document.write('ipt src="AD"></scr' + 'ipt>')`,
  'script-src': `add('script').src = 'AD'`,
  'new-image': `new Image().src = 'AD'`,
  'set-attribute': `add('img').setAttribute('SRC', 'AD')`,
  'iframe-src': `add('iframe').src = 'AD'`,
  'inner-html': `add('div').innerHTML = '<img src=AD>'`,
  fetch: `fetch(new Request('AD')).catch(() => {})`,
  xhr: `const request = new XMLHttpRequest(); request.open('GET', 'AD'); request.send()`,
  beacon: `navigator.sendBeacon('AD')`,
  socket: `new WebSocket('AD'.replace('https', 'wss'))`,
  'event-source': `new EventSource('AD')`,
  'background-image': `const box = add('p'); box.textContent = 'a'; box.style.backgroundImage = 'url(AD)'; box.offsetTop`,
  'blank-frame': `const inner = add('iframe').contentDocument; inner.write('<img src="AD">'); inner.close()`,
};

const INDIRECT_WAYS = {
  'dynamic-import': `<script>import('AD').catch(() => {})</script>`,
  'blob-worker': `<script>new Worker(URL.createObjectURL(new Blob(['fetch("AD")'], { type: 'text/javascript' })))</script>`,
  'redirected-script': '<script src="/redirect?to=AD"></script>',
  'redirected-image': '<img src="/redirect?to=AD">',
  'site-stylesheet': '<link rel="stylesheet" href="/skin.css?to=AD"><p id="skinned">a</p>',
  'inside-embed': '<iframe src="https://video.example/with-ad?to=AD"></iframe>',
};

/** Beyond the 33: other routes to the same requests. */
export const FURTHER_WAYS = {
  'adjacent-html': `add('div').insertAdjacentHTML('beforeend', '<img src="AD">')`,
  'outer-html': `add('div').outerHTML = '<IMG alt=">" SRC = "AD">'`,
  fragment: `add('div').append(document.createRange().createContextualFragment('<img src="AD">'))`,
  parser: `add('div').append(new DOMParser().parseFromString('<img src="AD">', 'text/html').images[0])`,
  'style-text': `add('style').append(document.createTextNode('@import url(AD);'))`,
  'insert-rule': `add('style').sheet.insertRule('body { background: url(AD) }'); document.body.offsetTop`,
  'css-text': `const box = add('p'); box.textContent = 'a'; box.style = 'background: url(AD)'; box.offsetTop`,
  'indexed-frame': `add('iframe'); frames[frames.length - 1].fetch('AD').catch(() => {})`,
  audio: `new Audio('AD').load()`,
  'markup-object': `add('div').innerHTML = ['<img src="AD">']`,
  'inner-text': `add('style').innerText = '@import url(AD);'`,
  'srcdoc-script': `add('iframe').srcdoc = '<script>new Image().src = "AD"</scr' + 'ipt>'`,
};

export const WANTED = ['photo', 'site.js', 'site.css', 'comments', 'cdn-photo', 'widget.js', 'player'];

const WANTED_MARKUP = `
  <img src="/photo"><script src="/site.js"></script><link rel="stylesheet" href="/site.css">
  <script>fetch('/comments')</script><img src="https://t1.daumcdn.net/cdn-photo">
  <script src="https://widgets.example/widget.js"></script><iframe src="https://video.example/player"></iframe>`;

function spell(ways: Record<string, string>, wrap = (code: string): string => code): string {
  return Object.entries(ways)
    .map(([name, code]) => wrap(code.replace('AD', `${AD}/${name}`)))
    .join('\n');
}

export function pageOfScripts(ways: Record<string, string>): string {
  const helper =
    '<script>const add = (tag) => document.body.appendChild(document.createElement(tag))</script>';
  return `${MOBILE_HEAD}<body><p>Post</p>${helper}${spell(ways, (code) => `<script>{ ${code} }</script>`)}`;
}

export const ALL_WAYS = Object.keys({ ...MARKUP_WAYS, ...SCRIPT_WAYS, ...INDIRECT_WAYS }).sort();
export const PAGE_OF_ALL_WAYS =
  pageOfScripts(SCRIPT_WAYS) + spell(MARKUP_WAYS) + spell(INDIRECT_WAYS) + WANTED_MARKUP;

export const answerWays: Answer = ({ pathname, searchParams }) => {
  const to = searchParams.get('to') ?? '';
  if (pathname === '/redirect') return Response.redirect(to);
  if (pathname === '/skin.css') return reply('text/css', `#skinned { background: url(${to}) }`);
  if (pathname === '/with-ad') return replyHtml(`<img src="${to}">`);
  return pathname.endsWith('photo') ? replyPicture() : undefined;
};
