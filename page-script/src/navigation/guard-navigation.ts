import { findSiteByHost } from '@kkachi/contract/catalogue';

import { findAdHost } from '../../ad-list/match';
import { isWebAddress, parseAddress } from '../address';
import type { Send } from '../channel';
import { whenParsed } from '../elements';
import { hookMethod } from '../hooks';
import { encodeQuery } from '../loading/legacy-encoding';
import { forEachRealm } from '../realms';
import { watchTaps } from './taps';

/** What the shell renames a refresh to, so that the web view does not follow it by itself. */
export const HELD_REFRESH = 'kkachi-refresh';

interface Page {
  url: URL;
  encoding: string;
  /** False in the fallback load, where a challenge page has to reload and redirect for itself. */
  inShell: boolean;
}

function isSameSite(target: URL, page: URL): boolean {
  const siteOf = ({ hostname }: URL): string => findSiteByHost(hostname)?.id ?? hostname;
  return isWebAddress(target) && siteOf(target) === siteOf(page) && !findAdHost(target);
}

function isPlaceOn(target: URL, page: URL): boolean {
  return target.href.includes('#') && target.href.split('#')[0] === page.href.split('#')[0];
}

function scrollToPlace({ hash }: URL): void {
  const name = new URLSearchParams(`name=${hash.slice(1)}`).get('name');
  if (name) (document.getElementById(name) ?? document.getElementsByName(name)[0])?.scrollIntoView();
  if (name === 'top') scrollTo(0, 0);
}

/**
 * Keeps the post where it is. Where the reader's tap leads is the app's to open; what the page tries unasked is
 * refused, unless it stays on the site. In a plain browser (`send` is null) what is allowed simply happens.
 */
export function guardNavigation(page: Page, send: Send | null): void {
  const resolve = (address: string): URL | null =>
    parseAddress(encodeQuery(address, page.encoding), document.baseURI);

  /** Reports the destination if a tap accounts for it, and says whether one did. */
  function followTap(target: URL): boolean {
    const tap = taps.current();
    // A script may not use a tap on one link to open an ad.
    if (!tap || (tap.address && resolve(tap.address)?.host !== target.host && findAdHost(target)))
      return false;
    if (send) taps.spend();
    send?.({ type: 'link', url: target.href });
    return true;
  }

  /** Whether the web view may go there itself. */
  function mayLeaveFor(target: URL): boolean {
    const reloads = target.href === page.url.href;
    if (!reloads && followTap(target)) return !send;
    if (!isSameSite(target, page.url)) return false;
    if (!send || !page.inShell) return true;
    send({ type: 'redirect', url: target.href });
    return false;
  }

  const taps = watchTaps({
    onControl: () => send?.({ type: 'tap' }),
    onLink(address, event) {
      const target = address.startsWith('#') ? new URL(address, page.url) : resolve(address);
      if (!target) return;
      if (isPlaceOn(target, page.url)) {
        // Where the document's address is not the post's, following this would load the post unguarded.
        if (isWebAddress(new URL(location.href))) return;
        event.preventDefault();
        scrollToPlace(target);
      } else if (event.isTrusted && send) {
        event.preventDefault();
        taps.spend();
        send({ type: 'link', url: target.href });
      } else if (!mayLeaveFor(target)) event.preventDefault();
    },
  });

  forEachRealm((realm) => {
    hookMethod(realm, 'open', (_, args, proceed) => {
      const target = args[0] ? resolve(String(args[0] as string | URL)) : null;
      return target && followTap(target) && !send ? proceed(...args) : null;
    });
    // A link that is in no document navigates without any listener hearing of it.
    hookMethod(realm.HTMLElement.prototype, 'click', (element, args, proceed) => {
      const target =
        !element.isConnected && element.matches('a[href]') && resolve(element.getAttribute('href') ?? '');
      return !target || mayLeaveFor(target) ? proceed(...args) : undefined;
    });
  });

  if ('navigation' in window) {
    window.navigation.addEventListener('navigate', (event) => {
      const target = new URL(event.destination.url);
      const postsToSite = event.formData && isSameSite(target, page.url);
      if (!event.cancelable || event.destination.sameDocument || postsToSite) return;
      if (!mayLeaveFor(target)) event.preventDefault();
    });
  }

  whenParsed(() => {
    if (page.inShell) scrollToPlace(page.url);
    const refresh = document.querySelector(`meta[http-equiv="${HELD_REFRESH}"]`)?.getAttribute('content');
    const [, seconds, address] =
      /^\s*([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i.exec(refresh ?? '') ?? [];
    const target = address && resolve(address);
    if (target && isSameSite(target, page.url)) {
      setTimeout(() => mayLeaveFor(target) && location.replace(target), Number(seconds) * 1000);
    }
  });
}
