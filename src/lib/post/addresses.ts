import { findSiteByHost, type Site } from '@kkachi/contract/catalogue';
import { webAddressSchema } from '@kkachi/contract/text';

/** Null unless it is an http or https address that a bookmark could hold. */
export function readWebAddress(address: string): URL | null {
  return webAddressSchema.safeParse(address).success ? new URL(address) : null;
}

export function siteAt(address: string): Site | undefined {
  const url = readWebAddress(address);
  // A name before an @ is how an address is disguised as another.
  return url && !url.username && !url.password && !url.port ? findSiteByHost(url.hostname) : undefined;
}

/** The host as a person would say it. */
export function hostOf(address: string): string | undefined {
  return readWebAddress(address)?.host.replace(/^(www|m)\./, '');
}

export function isSameSite(address: string, other: string): boolean {
  const owner = siteAt(address) ?? hostOf(address);
  return owner !== undefined && owner === (siteAt(other) ?? hostOf(other));
}

/** Phones refuse plain http. An address that names a port is left alone, as a port speaks one protocol. */
export function overHttps(address: string): string {
  const { href, port } = new URL(address);
  return port ? href : href.replace(/^http:/, 'https:');
}

export function withoutFragment(address: string): string {
  return address.replace(/#.*/, '');
}
