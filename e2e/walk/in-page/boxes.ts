export type Box = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

/** Rounding, and glyphs that overhang their line. */
export const SLACK = 2;

export function intersect(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function hasArea({ left, top, right, bottom }: Box): boolean {
  return right - left > SLACK && bottom - top > SLACK;
}

export function contains(outer: Box, inner: Box): boolean {
  const { left, top, right, bottom } = outer;
  return Math.max(left - inner.left, top - inner.top, inner.right - right, inner.bottom - bottom) <= SLACK;
}

/** The element, then its parent, and so on up to the body. */
export function ancestry(element: Element): Element[] {
  return element === document.body ? [element] : [element, ...ancestry(element.parentElement!)];
}

export function isShown(element: Element): boolean {
  return element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
}

export function isScroller(element: Element): boolean {
  return /auto|scroll/.test(getComputedStyle(element).overflow);
}

export function quote(text: string | null): string {
  return `"${(text ?? '')
    .replace(/\p{Co}/gu, '◇')
    .trim()
    .slice(0, 40)}"`;
}
