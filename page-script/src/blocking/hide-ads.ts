import type { SiteId } from '@kkachi/contract/catalogue';

import { adSelectors } from '../../ad-list/selectors';
import { beforePaint, elementsIn, isElement, whenParsed } from '../elements';
import { createSheet } from '../restyling/sheet';
import { BLOCKED_MARK } from './ad-filter';

const EMPTIED_MARK = 'data-kkachi-emptied';
const AD_LABEL = /^\s*(ad|ads|advertisement|sponsored|광고|스폰서)\s*$/i;
const TAKES_NO_ROOM = 'script, style, link, noscript, br';

export function selectorsOfAds(siteId: SiteId | undefined): string[] {
  // One selector that this engine does not know must not void the rest.
  const known = adSelectors(siteId).filter((selector) => CSS.supports(`selector(${selector})`));
  return [...known, `[${BLOCKED_MARK}]`, `[${EMPTIED_MARK}]`];
}

function holdsOnlyAds(box: HTMLElement, ads: string): boolean {
  if (box === document.body || !box.closest('body')) return false;
  for (let node = box.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.COMMENT_NODE) continue;
    if (isElement(node) && (node.matches(TAKES_NO_ROOM) || node.matches(ads))) continue;
    if (isElement(node) && node.firstElementChild) return false;
    const text = node.textContent ?? '';
    if (!AD_LABEL.test(text) && (isElement(node) || text.trim())) return false;
  }
  return true;
}

/** Closes the boxes that reserved room for an ad and hold nothing else, and reopens one that gains content. */
function closeGaps(ads: string): void {
  const changed = new Set<Node>();
  const added = new Set<Node>([document]);

  function settle(start: HTMLElement | null): void {
    for (let box = start; box; box = box.parentElement) {
      const emptied = holdsOnlyAds(box, ads);
      if (emptied === box.hasAttribute(EMPTIED_MARK)) return;
      box.toggleAttribute(EMPTIED_MARK, emptied);
    }
  }

  function review(): void {
    for (const node of changed) if (isElement(node) && node.hasAttribute(EMPTIED_MARK)) settle(node);
    for (const root of added) {
      if (root.parentNode && added.has(root.parentNode)) continue;
      for (const ad of elementsIn(root, ads)) settle(ad.parentElement);
    }
    changed.clear();
    added.clear();
  }

  const reviewSoon = beforePaint(review);
  new MutationObserver((records) => {
    for (const { type, target, addedNodes } of records) {
      changed.add(type === 'attributes' ? (target.parentNode ?? target) : target);
      for (const node of type === 'attributes' ? [target] : addedNodes) added.add(node);
    }
    reviewSoon();
  }).observe(document, { childList: true, subtree: true, attributeFilter: [BLOCKED_MARK] });
  whenParsed(review);
}

export function hideAds(siteId: SiteId | undefined): void {
  const selectors = selectorsOfAds(siteId);
  const sheet = createSheet();
  for (const selector of selectors) sheet.add(selector, { display: 'none' });
  closeGaps(selectors.join());
}
