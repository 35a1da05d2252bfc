import { findSiteByHost } from '@kkachi/contract/catalogue';

import { isWebAddress, parseAddress, parseSourceSet } from '../address';

/** Where lazy loaders and the catalogue's sites keep the real address, the full-size ones first. */
const ORIGINALS = ['img_file_url', 'data-originalurl', 'data-original', 'data-full', 'data-zoom-src'];
const DEFERRED = ['data-src', 'data-lazy-src', 'data-lazy', 'data-echo', 'data-url'];
const IMAGE_FILE = /\.(jpe?g|png|gif|webp|avif|heic)$/i;
const PPOMPPU_MOBILE_COPY = /^(\/zboard\/data.*\/)m_(?=\d{10})/;
const GNUBOARD_THUMBNAIL = /\/thumb-([^/]+)_\d+x\d+(?=\.\w+$)/;

function largestIn(sourceSet: string | null): string | undefined {
  const measure = (size: string): number => parseFloat(size) || 1;
  return parseSourceSet(sourceSet ?? '').sort((a, b) => measure(b.size) - measure(a.size))[0]?.address;
}

/** A thumbnail often links to its own file. */
function linkedFile(image: HTMLImageElement): string | undefined {
  const link = image.closest('a');
  return link && IMAGE_FILE.test(link.pathname) ? link.href : undefined;
}

function withoutResizing(url: URL): URL {
  const siteId = findSiteByHost(url.hostname)?.id;
  if (siteId === 'clien') url.searchParams.delete('scale');
  if (siteId === 'ppomppu') url.pathname = url.pathname.replace(PPOMPPU_MOBILE_COPY, '$1');
  if (siteId === 'dealbada') url.pathname = url.pathname.replace(GNUBOARD_THUMBNAIL, '/$1');
  url.hash = '';
  const original = url.hostname === 'timg.humoruniv.com' && url.searchParams.get('url')?.split('?')[0];
  return (original && parseAddress(original, url.href)) || url;
}

/** The address of the largest copy of an image that the page tells of, whether or not it has loaded. */
export function findFullSize(image: HTMLImageElement): URL | null {
  const candidates = [
    ...ORIGINALS.map((name) => image.getAttribute(name)),
    linkedFile(image),
    largestIn(image.getAttribute('data-srcset')),
    largestIn(image.getAttribute('srcset')),
    ...DEFERRED.map((name) => image.getAttribute(name)),
    image.getAttribute('src') && image.src,
    image.currentSrc,
  ];
  for (const address of candidates) {
    const url = address?.trim() ? parseAddress(address, document.baseURI) : null;
    const full = url && withoutResizing(url);
    if (full && isWebAddress(full)) return full;
  }
  return null;
}
