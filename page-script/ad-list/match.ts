import { AD_HOSTS } from './hosts';
import { AD_PATHS } from './paths';
import { AD_LOADER, AD_SERVER_PATH, AD_SUBDOMAIN } from './patterns';

const hosts = new Set(AD_HOSTS);
const paths = new Map(Object.entries(AD_PATHS));

function isListed(host: string, path: string): boolean {
  return host.split('.').some((_, index, labels) => {
    const domain = labels.slice(index).join('.');
    return hosts.has(domain) || paths.get(domain)?.some((start) => path.startsWith(start));
  });
}

/** The host to count the request under if the address is an ad's, and otherwise null. */
export function findAdHost({ hostname, pathname, search }: URL): string | null {
  const host = hostname.replace(/\.$/, '');
  const looksLikeAd = AD_SUBDOMAIN.test(host) || AD_SERVER_PATH.test(pathname) || AD_LOADER.test(pathname);
  return host && (looksLikeAd || isListed(host, pathname + search)) ? host : null;
}
