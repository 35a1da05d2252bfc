import { findSiteByHost } from '@kkachi/contract/catalogue';

import { overHttps } from '@/lib/post/addresses';

/** Ends in a word, so it is no IP address in any spelling. */
const DOMAIN_NAME = /^([\w-]+\.)+[a-z][a-z\d-]+$/;
const PRIVATE_NAME = /\.(arpa|corp|home|internal|intranet|lan|local|localdomain|localhost)$/;

/** Browsers leave these as they are, but Android's downloader refuses an address that holds one. */
const UNESCAPED = /[[\]\\^`{|}]|%(?![\da-f]{2})/gi;

/**
 * The address from which to download an image that a page named, or null if it is not on the public web.
 * A page must not be able to aim the app at the reader's own network.
 */
export function publicImageAddress(address: string): string | null {
  if (!URL.canParse(address)) return null;
  const { protocol, username, password, hostname, port, origin, pathname, search } = new URL(
    overHttps(address),
  );
  const isPublic = DOMAIN_NAME.test(hostname) && !PRIVATE_NAME.test(hostname);
  if (protocol !== 'https:' || username || password || !isPublic) return null;
  if (port && !findSiteByHost(hostname)) return null;
  return origin + (pathname + search).replace(UNESCAPED, encodeURIComponent);
}
