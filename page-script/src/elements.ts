/** `instanceof` would fail for a node that was made in a frame. */
export function isElement(target: EventTarget | null): target is HTMLElement {
  return target !== null && 'nodeType' in target && target.nodeType === Node.ELEMENT_NODE;
}

/** The elements that match, in document order, starting with the root itself. */
export function elementsIn(root: Node, selector: string): HTMLElement[] {
  if (!('querySelectorAll' in root)) return [];
  const inside = Array.from((root as ParentNode).querySelectorAll<HTMLElement>(selector));
  return isElement(root) && root.matches(selector) ? [root, ...inside] : inside;
}

/** The element and its ancestors, nearest first. */
export function lineage(element: HTMLElement | null): HTMLElement[] {
  const elements = [];
  for (let each = element; each; each = each.parentElement) elements.push(each);
  return elements;
}

const DRAWS_ITS_OWN_TEXT = new Set(['input', 'textarea', 'select', 'li']);
const NEVER_DRAWN = new Set(['script', 'style', 'noscript', 'template', 'title']);

/** Whether the element itself shows text, as opposed to holding elements that do. */
export function holdsText(element: Element): boolean {
  if (DRAWS_ITS_OWN_TEXT.has(element.localName)) return true;
  if (NEVER_DRAWN.has(element.localName) || 'ownerSVGElement' in element) return false;
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.TEXT_NODE && /\S/.test(node.nodeValue ?? '')) return true;
  }
  return false;
}

/** The pixels that the markup gives an element; 0 for a side that it leaves open. */
export function declaredSize(element: HTMLElement): { width: number; height: number } {
  const read = (side: 'width' | 'height'): number =>
    Number((element.style[side] || element.getAttribute(side))?.replace('px', '')) || 0;
  return { width: read('width'), height: read('height') };
}

export function whenParsed(callback: () => void): void {
  if (document.readyState === 'loading')
    document.addEventListener('readystatechange', callback, { once: true });
  else callback();
}

const FRAME_WAIT_MS = 100;

/** Makes a function that has `work` run once before the next paint, or soon if a hidden view paints nothing. */
export function beforePaint(work: () => void): () => void {
  let cancel: (() => void) | null = null;
  const run = (): void => {
    cancel?.();
    cancel = null;
    work();
  };
  return () => {
    if (cancel) return;
    const frame = requestAnimationFrame(run);
    const timer = setTimeout(run, FRAME_WAIT_MS);
    cancel = () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  };
}
