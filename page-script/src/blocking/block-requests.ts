import type { PageConfig } from '../../page-options';
import { createAdFilter, type AdFilter } from './ad-filter';
import { cleanNodes } from './clean-nodes';
import { guardAttributes } from './guard-attributes';
import { guardContent } from './guard-content';
import { guardNetwork } from './guard-network';
import { guardStyles } from './guard-styles';
import type { Realm } from '../hooks';
import { forEachRealm } from '../realms';

function guardRealm(realm: Realm, filter: AdFilter): void {
  guardNetwork(realm, filter);
  guardAttributes(realm, filter);
  guardContent(realm, filter);
  guardStyles(realm, filter);
}

/**
 * In the fallback load the web view parses the page itself. An ad script is still disarmed before it runs, but
 * the request for it may have left, so it is not counted as stopped.
 */
function disarmParsedAds(): void {
  const filter = createAdFilter(
    () => document.baseURI,
    () => undefined,
  );
  cleanNodes(filter, document);
  new MutationObserver((records) => {
    for (const { addedNodes } of records) addedNodes.forEach((node) => cleanNodes(filter, node));
  }).observe(document, { childList: true, subtree: true });
}

/** From here on, the markup that the shell writes and all that the page's scripts request is filtered. */
export function blockRequests({ source, url }: PageConfig, onRefused: (host: string) => void): void {
  // The web build's frame has no address of its own until the post's base element is parsed.
  const filter = createAdFilter(() => (document.head ? document.baseURI : url), onRefused);
  forEachRealm((realm) => guardRealm(realm, filter));
  if (source === 'direct') disarmParsedAds();
}
