import { findAdHost } from '@page-script/ad-list/match';

import { isSameSite, readWebAddress, siteAt } from './addresses';
import { webFallbackOf } from './intent-link';

export type Destination = { kind: 'inside' | 'outside'; url: string } | { kind: 'nowhere' };

/** These run code, read the phone's files or steer Kkachi itself. */
const BARRED_SCHEME =
  /^(about|android-app|blob|content|data|file|filesystem|javascript|view-source|(exp\+)?kkachi):$/;

const REDIRECTOR_PATH = /^\/(goto\/|link\/?$)|\/(link|redirect)\.php$/;

/** "http" in Base64, in which Ppomppu and Quasarzone wrap a shop's address. */
const WRAPPED_ADDRESS = /^aHR0c/;

/** A site's own stop on the way to a shop. The browser must make the whole trip, for the shop's cookies. */
function isRedirector(url: URL): boolean {
  const leadsAway = (value: string): boolean =>
    WRAPPED_ADDRESS.test(value) || (readWebAddress(value) !== null && !isSameSite(value, url.href));
  return REDIRECTOR_PATH.test(url.pathname) || [...url.searchParams.values()].some(leadsAway);
}

/** Where a link that the reader tapped on the page at `from` opens. The ad list never stops one. */
export function destinationOf(address: string, from: string): Destination {
  if (!URL.canParse(address)) return { kind: 'nowhere' };
  const url = new URL(address);
  if (BARRED_SCHEME.test(url.protocol)) return { kind: 'nowhere' };
  if (url.protocol === 'intent:') {
    const fallback = webFallbackOf(address);
    return fallback ? { kind: 'outside', url: fallback } : { kind: 'nowhere' };
  }
  const isCommunityPage = siteAt(address) !== undefined || isSameSite(address, from);
  const staysInside = isCommunityPage && !isRedirector(url) && !findAdHost(url);
  return { kind: staysInside ? 'inside' : 'outside', url: address };
}
