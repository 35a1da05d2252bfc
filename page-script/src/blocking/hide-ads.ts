import type { SiteId } from '@kkachi/contract/catalogue';

import { adSelectors } from '../../ad-list/selectors';
import { beforePaint, elementsIn, isElement, whenParsed } from '../elements';
import { bodySelectors } from '../post-body';
import { createSheet } from '../restyling/sheet';
import { BLOCKED_MARK } from './ad-filter';

const EMPTIED_MARK = 'data-kkachi-emptied';
const AD_LABEL = /^\s*(ad|ads|advertisement|sponsored|광고|스폰서)\s*$/i;
const TAKES_NO_ROOM = 'script, style, link, noscript, br';

const COMMENTS = ['[class*="comment" i]', '[class*="reply" i]', '[class*="cmt" i]'];
const FIELDS = ['input:not([type="hidden"])', 'textarea'];

/** Sites also put an ad's class on the box that holds both ads and comments, so whatever holds content is spared. */
export function selectorOfAds(siteId: SiteId | undefined): string {
  const content = [...bodySelectors(siteId), ...COMMENTS, ...FIELDS].join();
  // Inside `:is`, a selector that this engine does not know cannot void the rest.
  return `:is(${adSelectors(siteId).join()}):not(html, body, :has(${content})), [${BLOCKED_MARK}], [${EMPTIED_MARK}]`;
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
  const ads = selectorOfAds(siteId);
  createSheet().add(ads, { display: 'none' });
  closeGaps(ads);
}
