import { isElement, lineage } from '../elements';

interface Anchor {
  target: Range | Element;
  scroller: Element;
  /** Where the target belongs on screen. */
  top: number;
  /** Where we last left the scroller; any other offset means that the reader has moved on. */
  offset: number;
}

/** Fractions of the screen's height at which to look for the line being read. */
const PROBES = [0.02, 0.06, 0.1, 0.15, 0.2, 0.3, 0.4, 0.5];

function scrollerOf(element: HTMLElement): Element | null {
  const scrolled = lineage(element).find((box) => box.scrollTop > 0);
  const pinned = lineage(element).find((box) => /fixed|sticky/.test(getComputedStyle(box).position));
  // A bar that is pinned to the screen says nothing about where the reader is.
  return scrolled && (!pinned || pinned.contains(scrolled)) ? scrolled : null;
}

function letterAt(x: number, y: number, within: Element): Range | null {
  const range = document.caretRangeFromPoint(x, y);
  const text = range?.startContainer;
  if (!range || !text?.nodeValue || !within.contains(text)) return null;
  const offset = Math.min(range.startOffset, text.nodeValue.length - 1);
  range.setStart(text, offset);
  range.setEnd(text, offset + 1);
  const { top, height } = range.getBoundingClientRect();
  return height > 0 && Math.abs(top - y) < innerHeight / 4 ? range : null;
}

function findAnchor(): Anchor | null {
  for (const fraction of PROBES) {
    const [x, y] = [innerWidth / 3, innerHeight * fraction];
    const element = document.elementFromPoint(x, y);
    const scroller = isElement(element) && scrollerOf(element);
    if (!scroller) continue;
    const target = letterAt(x, y, element) ?? (element.firstElementChild ? null : element);
    if (target)
      return { target, scroller, top: target.getBoundingClientRect().top, offset: scroller.scrollTop };
  }
  return null;
}

/** Makes a function that runs `change` and then scrolls the line being read back to where it was. */
export function createPositionKeeper(): (change: () => void) => void {
  let anchor: Anchor | null = null;

  // Holding on to one letter until the reader scrolls stops a series of changes from drifting.
  const isCurrent = ({ target, scroller, top, offset }: Anchor): boolean =>
    scroller.scrollTop === offset && Math.abs(target.getBoundingClientRect().top - top) <= 1;

  return (change) => {
    if (!anchor || !isCurrent(anchor)) anchor = findAnchor();
    change();
    if (!anchor) return;
    const moved = anchor.target.getBoundingClientRect().top - anchor.top;
    // Even a scroll of nothing would stop a fling.
    if (Math.abs(moved) >= 1) anchor.scroller.scrollBy({ top: Math.round(moved), behavior: 'instant' });
    anchor.offset = anchor.scroller.scrollTop;
  };
}
