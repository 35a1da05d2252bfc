import { findSiteByHost } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';

import { answerAd } from './ads';
import { drawPhoto } from './photos';
import { renderPostPage } from './post-page';

const PHOTO_PATH = /^\/photos\/(parcel|scenery)-(\d{1,2})\.png$/;
const drawn = new Map<string, Uint8Array<ArrayBuffer>>();

function answerPhoto({ pathname }: URL): Response | undefined {
  const [, subject, seed] = PHOTO_PATH.exec(pathname) ?? [];
  if (subject !== 'parcel' && subject !== 'scenery') return undefined;
  const photo = drawn.get(pathname) ?? drawPhoto(subject, Number(seed));
  drawn.set(pathname, photo);
  return new Response(photo, { headers: { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=3600' } });
}

/** Answers for a post's page, its photos and its ads, given the real address and the post that is there, if any. */
export function answerPostPage(url: URL, { post }: { post: FeedItem | undefined }): Response | undefined {
  const site = findSiteByHost(url.hostname);
  if (!post || !site) return answerPhoto(url) ?? answerAd(url);
  return new Response(renderPostPage(post, site), {
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
  });
}
