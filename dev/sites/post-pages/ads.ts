import { html } from 'hono/html';

import { wordingFor } from './wording';

/** Real networks' hosts, so that the blocker judges these as it would the real thing. */
export const AD_ADDRESSES = {
  script: 'https://pagead2.googlesyndication.com/pagead/js/adsbygoogle.js',
  banner: 'https://tpc.googlesyndication.com/simgad/banner.svg',
  frame: 'https://ads-partners.coupang.com/widgets.html',
  late: 'https://t1.daumcdn.net/kas/static/banner.svg',
} as const;

const COLOURS = ['#d81b60', '#00796b', '#5e35b1'];

function banner(index: number, url: URL): string {
  const { ads } = wordingFor(url.searchParams.get('site') ?? '', true);
  const [headline, line] = ads[index] ?? [];
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 360 100"
    font-family="sans-serif"
    fill="#fff"
  >
    <rect width="360" height="100" fill="${COLOURS[index]}" />
    <circle cx="335" cy="85" r="55" opacity=".18" />
    <text x="18" y="46" font-size="20" font-weight="700">${headline}</text>
    <text x="18" y="72" font-size="14">${line}</text>
    <text x="336" y="15" font-size="10">AD</text>
  </svg>` as string;
}

function reply(type: string, body: string): Response {
  return new Response(body, { headers: { 'Content-Type': `${type}; charset=utf-8` } });
}

export function answerAd(url: URL): Response | undefined {
  switch (url.origin + url.pathname) {
    case AD_ADDRESSES.script:
      return reply('text/javascript', 'document.documentElement.dataset.adScript = "ran";');
    case AD_ADDRESSES.banner:
      return reply('image/svg+xml', banner(0, url));
    case AD_ADDRESSES.frame:
      return reply('text/html', `<!doctype html><body style="margin:0;overflow:hidden">${banner(1, url)}`);
    case AD_ADDRESSES.late:
      return reply('image/svg+xml', banner(2, url));
    default:
      return undefined;
  }
}
