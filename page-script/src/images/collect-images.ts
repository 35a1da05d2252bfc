import type { SiteId } from '@kkachi/contract/catalogue';

import { findAdHost } from '../../ad-list/match';
import { MESSAGE_LIMITS } from '../../message-limits';
import type { PageMessageOf } from '../../protocol';
import { selectorOfAds } from '../blocking/hide-ads';
import { declaredSize } from '../elements';
import { findPostBody } from '../post-body';
import { findFullSize } from './full-size';

const SMALLEST_PX = 100;
const PROBE_WAIT_MS = 4000;
/** What sites put inside a post's body that is not the author's. */
const FURNITURE = [
  '[class*="avatar" i]',
  '[class*="profile" i]',
  '[class*="emoticon" i]',
  '[class*="emoji" i]',
  '[class*="signature" i]',
  '.written_dccon',
].join();
const PLACEHOLDER_FILE = /\/((loading|blank|spacer)[\w-]{0,12}\.gif|lazy_?load(ing)?\.\w+)$/i;

function isLarge(width: number, height: number): boolean {
  return Math.min(width, height) >= SMALLEST_PX;
}

/** Null if the image does not load in time. */
function probe(address: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    setTimeout(resolve, PROBE_WAIT_MS, null);
    image.src = address;
  });
}

async function isWorthSaving(address: string, image: HTMLImageElement): Promise<boolean> {
  const { width, height } = declaredSize(image);
  // An icon's file is often several times the size at which it is shown.
  const shownAsIcon = width > 0 && height > 0 && Math.max(width, height) < SMALLEST_PX;
  if (shownAsIcon && image.src === address) return false;

  // What is on show may be a lazy loader's placeholder, whose size says nothing.
  const loaded = image.currentSrc === address && image.naturalWidth > 0 ? image : await probe(address);
  if (loaded) return isLarge(loaded.naturalWidth, loaded.naturalHeight);
  // A photo that will not load is kept, so that the reader is told that it could not be saved.
  return isLarge(width || Infinity, height || Infinity);
}

function findCandidates(siteId: SiteId | undefined): Map<string, HTMLImageElement> {
  const body = findPostBody(siteId);
  const ads = selectorOfAds(siteId);
  const isTheAuthors = (image: Element): boolean =>
    body.some((part) => part.contains(image) && !part.contains(image.closest(FURNITURE)?.parentNode ?? null));

  const candidates = new Map<string, HTMLImageElement>();
  for (const image of document.querySelectorAll('img')) {
    if ((body.length > 0 && !isTheAuthors(image)) || image.closest(ads)) continue;
    const url = findFullSize(image);
    if (!url || findAdHost(url) || PLACEHOLDER_FILE.test(url.pathname)) continue;
    if (url.href.length <= MESSAGE_LIMITS.addressLength && !candidates.has(url.href))
      candidates.set(url.href, image);
  }
  return candidates;
}

/** The post's own images, in page order, at full size and once each. */
export async function collectImages(siteId: SiteId | undefined): Promise<PageMessageOf<'images'>> {
  const candidates = Array.from(findCandidates(siteId));
  const worth = await Promise.all(candidates.map(([address, image]) => isWorthSaving(address, image)));
  const urls = candidates.filter((_, index) => worth[index]).map(([address]) => address);
  return { type: 'images', urls: urls.slice(0, MESSAGE_LIMITS.images), found: urls.length };
}
