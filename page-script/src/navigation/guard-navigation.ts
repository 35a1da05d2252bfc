import { isWebAddress, parseAddress } from '../address';
import type { Send } from '../channel';
import { whenParsed } from '../elements';
import { hookMethod } from '../hooks';
import { encodeQuery } from '../loading/legacy-encoding';
import { forEachRealm } from '../realms';
import { createEmptyWindow } from './empty-window';
import { isSamePage, isSameSite, scrollToPlace } from './places';
import { whenRefreshIsDue } from './refresh';
import { watchTaps } from './taps';

interface Page {
  url: URL;
  encoding: string;
  /** False in the fallback load, where a challenge page has to reload and redirect for itself. */
  inShell: boolean;
}

/**
 * Keeps the post where it is. Where the reader's tap leads is the app's to open; what the page tries unasked is
 * refused, unless it stays on the site. In a plain browser (`send` is null) what is allowed simply happens.
 */
export function guardNavigation(page: Page, send: Send | null): void {
  const resolve = (address: string): URL | null =>
    parseAddress(encodeQuery(address, page.encoding), document.baseURI);
  const taps = watchTaps({ onControl: () => send?.({ type: 'tap' }), onLink });
  let permitted: string | null = null;

  function go(type: 'link' | 'redirect', { href }: URL): void {
    if (send && (type === 'link' || page.inShell)) return send({ type, url: href });
    permitted = href;
    location.assign(href);
  }

  /** A script wants the page, or a new window, to go somewhere. */
  function request(target: URL | null, where: 'here' | 'window'): void {
    if (!target) return;
    // Waiting lets a tapped link spend the tap first, so that a pop-under cannot take its place.
    setTimeout(() => {
      if (!isSamePage(target, page.url) && taps.spend()) go('link', target);
      else if (where === 'here' && isSameSite(target, page.url)) go('redirect', target);
    });
  }

  function onLink(address: string, click: Event): void {
    const target = address.startsWith('#') ? new URL(address, page.url) : resolve(address);
    const isPlace = target?.href.includes('#') && isSamePage(target, page.url);
    // Where the document's own address is not the post's, following even this would load the post unguarded.
    if (!target || (isPlace && isWebAddress(new URL(location.href)))) return;
    click.preventDefault();
    if (isPlace) scrollToPlace(target);
    else if (click.isTrusted && taps.spend()) go('link', target);
    else request(target, 'here');
  }

  function maySubmit(form: HTMLFormElement): boolean {
    const target = resolve(form.getAttribute('action') ?? '');
    return taps.isUnspent() || !target || target.protocol === 'javascript:' || isSameSite(target, page.url);
  }

  forEachRealm((realm) => {
    hookMethod(realm, 'open', (_, [address]) => {
      const navigate = (to: string): void => request(resolve(String(to)), 'window');
      if (address && address !== 'about:blank') navigate(address as string);
      return taps.isUnspent() ? createEmptyWindow(navigate) : null;
    });
    // A link that is in no document navigates without any listener hearing of it.
    hookMethod(realm.HTMLElement.prototype, 'click', (element, _, proceed) => {
      const address = element.isConnected ? null : element.getAttribute('href');
      return address === null ? proceed() : request(resolve(address), 'here');
    });
    hookMethod(realm.HTMLFormElement.prototype, 'submit', (form, _, proceed) => maySubmit(form) && proceed());
    realm.addEventListener(
      'submit',
      (event) => maySubmit(event.target as HTMLFormElement) || event.preventDefault(),
      true,
    );
  });

  if ('navigation' in window) {
    window.navigation.addEventListener('navigate', (event) => {
      const target = new URL(event.destination.url);
      if (!event.cancelable || event.destination.sameDocument || target.href === permitted) return;
      // Only the web view can send a form's data.
      if ((event.formData || !page.inShell) && isSameSite(target, page.url)) return;
      event.preventDefault();
      request(target, 'here');
    });
  }

  whenParsed(() => {
    if (page.inShell) scrollToPlace(page.url);
    whenRefreshIsDue((address) => {
      const target = resolve(address);
      if (target && isSameSite(target, page.url)) go('redirect', target);
    });
  });
}
