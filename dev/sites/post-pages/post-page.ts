import { findBoard, type Site } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { html, raw } from 'hono/html';

import { AD_ADDRESSES } from './ads';
import { PHOTO_SIZE } from './photos';
import { wordingFor } from './wording';

/** An affiliate redirector that is on the ad list, and must open all the same. */
export const SHOP_LINK =
  'https://click.linkprice.com/click.php?m=sample&tu=https%3A%2F%2Fshop.example%2Fitem%2F1';

const STYLES = `
  body { margin: 0; background: #fff; color: #222; font: 14px/1.6 system-ui, sans-serif; word-break: keep-all }
  header { padding: 11px 16px; background: #37474f; color: #fff }
  header b { margin-right: 8px; font-size: 17px }
  h1 { margin: 16px 16px 6px; font-size: 18px; line-height: 26px; overflow-wrap: anywhere }
  h2 { margin: 0; padding: 10px 16px; background: #f3f4f6; font-size: 14px }
  .byline { margin: 0 16px; padding-bottom: 12px; border-bottom: 1px solid #e5e7eb; color: #666; font-size: 12px }
  article { padding: 0 16px 12px }
  article img { display: block; width: 100%; height: auto; margin: 12px 0; border-radius: 4px }
  .shop { display: block; margin: 14px 0; padding: 11px; border: 1px solid #b6cdf2; border-radius: 6px;
    background: #eef4ff; color: #1a56b8; font-weight: 700; text-align: center; text-decoration: none }
  .slot { min-height: 100px; max-width: 360px; margin: 12px auto }
  .slot > * { display: block; width: 100%; height: 100px; border: 0 }
  ul { margin: 0; padding: 0; list-style: none }
  li { padding: 10px 16px; border-bottom: 1px solid #eee }
  li b { display: block; color: #555; font-size: 12px }
`;

const BEHAVIOUR = `
  const nearing = new IntersectionObserver((entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting && !target.src) target.src = target.dataset.original;
    }
  }, { rootMargin: '400px' });
  document.querySelectorAll('article img').forEach((photo) => nearing.observe(photo));
  setTimeout(() => {
    document.querySelector('#comments').append(document.querySelector('#late-comments').content);
    const slot = document.querySelector('#late-slot');
    slot.append(Object.assign(new Image(), { alt: 'Ad', src: slot.dataset.banner }));
  }, 600);
`;

/** A light mobile page with five photos (three lazy), a shop link on deals, four ad requests and late comments. */
export function renderPostPage(post: FeedItem, site: Site): string {
  const board = findBoard(post.boardId);
  const isDeal = board?.group === 'deal';
  const wording = wordingFor(site.id, isDeal);
  const seed = Array.from(post.id).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 60, 0);
  const photos = [0, 1, 2, 3, 4].map((index) => {
    const address = `https://img.${site.domains[0]}/photos/${isDeal ? 'parcel' : 'scenery'}-${seed + index}.png`;
    const source = index < 2 ? html`src="${address}"` : '';
    return html`<img
      ${source}
      data-original="${address}"
      alt="Photo ${index + 1}"
      width="${PHOTO_SIZE.width}"
      height="${PHOTO_SIZE.height}"
    />`;
  });
  const replies = wording.replies.map(([name, text]) => html`<li><b>${name}</b>${text}</li>`);
  const [opening, middle, closing] = wording.paragraphs;
  const ad = (address: string): string => `${address}?site=${site.id}`;

  return String(
    html`<!doctype html>
      <html lang="${wording.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${post.title}</title>
          ${raw(`<style>${STYLES}</style>`)}
          <script async src="${AD_ADDRESSES.script}"></script>
        </head>
        <body>
          <header><b>${wording.language === 'ko' ? site.koreanName : site.name}</b>${board?.name}</header>
          <div class="slot"><img alt="Ad" src="${ad(AD_ADDRESSES.banner)}" /></div>
          <h1>${post.title}</h1>
          <p class="byline">${post.author} · ${wording.upvotes} ${post.upvotes}</p>
          <article>
            <p>${opening}</p>
            ${isDeal ? html`<a class="shop" target="_blank" href="${SHOP_LINK}">${wording.shop}</a>` : ''}
            ${photos[0]}
            <p>${middle}</p>
            ${photos.slice(1)}
            <p>${closing}</p>
          </article>
          <div class="slot"><iframe title="Ad" src="${ad(AD_ADDRESSES.frame)}"></iframe></div>
          <h2>${wording.comments}</h2>
          <ul id="comments">
            ${replies.slice(0, 2)}
          </ul>
          <template id="late-comments">${replies.slice(2)}</template>
          <div class="slot" id="late-slot" data-banner="${ad(AD_ADDRESSES.late)}"></div>
          ${raw(`<script>${BEHAVIOUR}</script>`)}
        </body>
      </html>` as string,
  );
}
