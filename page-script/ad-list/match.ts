import { AD_HOSTS } from './hosts';
import { AD_FILES, AD_PATHS } from './paths';

const hosts = new Set(AD_HOSTS);
const paths = new Map(Object.entries(AD_PATHS));

/** The host to count the request under if the address is an ad's, and otherwise null. */
export function findAdHost({ hostname, pathname, search }: URL): string | null {
  const host = hostname.replace(/\.+$/, '');
  const path = pathname + search;
  const listed = host.split('.').some((_, index, labels) => {
    const domain = labels.slice(index).join('.');
    return hosts.has(domain) || paths.get(domain)?.some((start) => path.startsWith(start));
  });
  const file = pathname.slice(pathname.lastIndexOf('/') + 1);
  const isLoader = file.includes('.js') && AD_FILES.some((name) => file.startsWith(name));
  return host && (listed || isLoader) ? host : null;
}
