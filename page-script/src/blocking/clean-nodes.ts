import { elementsIn } from '../elements';
import { BLOCKED_MARK, type AdFilter } from './ad-filter';
import { cleanAttribute, cleanText, isMainAddress } from './clean-markup';

const MAY_REQUEST = '[src], [srcset], [srcdoc], [poster], [data], [background], [style*="url("], link, style';

/** Takes the ads out of elements that were made where no hook could see them. */
export function cleanNodes(filter: AdFilter, root: Node): void {
  for (const element of elementsIn(root, MAY_REQUEST)) {
    for (const { name, value } of Array.from(element.attributes)) {
      const cleaned = cleanAttribute(filter, element.localName, name, value);
      if (cleaned === null) removeAddress(element, name);
      else if (cleaned !== value) element.setAttribute(name, cleaned);
    }
    if (element.localName !== 'style') continue;
    const css = cleanText(filter, 'style', element.textContent);
    if (css !== element.textContent) element.textContent = css;
  }
}

function removeAddress(element: Element, attribute: string): void {
  element.removeAttribute(attribute);
  if (isMainAddress(attribute)) element.toggleAttribute(BLOCKED_MARK, true);
}
