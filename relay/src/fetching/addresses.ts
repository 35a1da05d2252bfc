import { findSiteByHost, type SiteId } from '@kkachi/contract/catalogue';

function asPrefix(sitesOrigin: string): string {
  return new URL(sitesOrigin).href.replace(/\/*$/, '/');
}

/** Where a request really goes: with SITES_ORIGIN, `https://host/path?q` becomes `origin/host/path?q`. */
export function wireAddress(address: URL, sitesOrigin: string | undefined): string {
  return sitesOrigin
    ? asPrefix(sitesOrigin) + address.host + address.pathname + address.search
    : address.href;
}

/** The server at SITES_ORIGIN may redirect in its own addresses; this gives the site's. */
function fromWire(location: string, from: URL, sitesOrigin: string): URL | null {
  const prefix = asPrefix(sitesOrigin);
  const wire = URL.parse(location, wireAddress(from, sitesOrigin))?.href;
  const address = wire?.startsWith(prefix) ? URL.parse(`https://${wire.slice(prefix.length)}`) : null;
  return address && findSiteByHost(address.hostname) ? address : null;
}

/** Where a redirect leads, always over https. Null when that is not a page of the same site. */
export function redirectTarget(
  location: string,
  from: URL,
  siteId: SiteId,
  sitesOrigin: string | undefined,
): URL | null {
  const target =
    (sitesOrigin ? fromWire(location, from, sitesOrigin) : null) ?? URL.parse(location, from.href);
  if (!target || !/^https?:$/.test(target.protocol)) return null;
  if (target.port || target.username || target.password) return null;
  if (findSiteByHost(target.hostname)?.id !== siteId) return null;
  target.protocol = 'https:';
  return target;
}
