import { findSiteByHost } from '@kkachi/contract/catalogue';

import { findAdHost } from '../../ad-list/match';
import { isWebAddress } from '../address';

export function isSameSite(target: URL, page: URL): boolean {
  const siteOf = ({ hostname }: URL): string => findSiteByHost(hostname)?.id ?? hostname;
  return isWebAddress(target) && siteOf(target) === siteOf(page) && !findAdHost(target);
}

export function isSamePage(target: URL, page: URL): boolean {
  return target.href.split('#')[0] === page.href.split('#')[0];
}

export function scrollToPlace({ hash }: URL): void {
  // Unlike decodeURIComponent, this does not throw at a stray percent sign.
  const name = new URLSearchParams(`name=${hash.slice(1)}`).get('name');
  if (name === 'top') scrollTo(0, 0);
  if (name) (document.getElementById(name) ?? document.getElementsByName(name)[0])?.scrollIntoView();
}
