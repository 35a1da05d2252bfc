import { ancestry, hasArea, intersect, isScroller, quote, type Box } from './boxes';
import type { TextRun } from './text-runs';

interface PlacedRun extends TextRun {
  scroller: Element | undefined;
  /** What scrolling can bring into view, and what is in view now. */
  reachable: Box[];
  inView: Box[];
}

function clipBy(boxes: Box[], elements: Element[]): Box[] {
  const frames = elements
    .filter((element) => getComputedStyle(element).overflow !== 'visible')
    .map((element): Box => element.getBoundingClientRect());
  return boxes.map((box) => frames.reduce(intersect, box)).filter(hasArea);
}

function place(run: TextRun): PlacedRun {
  const ancestors = ancestry(run.element);
  const scroller = ancestors.find(isScroller);
  const boxes = run.words.flatMap((word) => word.boxes);
  const reachable = scroller ? clipBy(boxes, ancestors.slice(0, ancestors.indexOf(scroller))) : [];
  return { ...run, scroller, reachable, inView: clipBy(boxes, ancestors) };
}

function firstCrossing(first: Box[], second: Box[]): Box | undefined {
  for (const a of first) for (const b of second) if (hasArea(intersect(a, b))) return intersect(a, b);
  return undefined;
}

/** A sheet, toast or badge hides what is under it on purpose. */
function hasSurfaceBetween(a: Element, b: Element, { left, top, right, bottom }: Box): boolean {
  const stack = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
  const depths = [stack.indexOf(a), stack.indexOf(b)];
  if (depths.includes(-1)) return true;
  return stack
    .slice(Math.min(...depths), Math.max(...depths))
    .some((element) => getComputedStyle(element).backgroundColor.startsWith('rgb('));
}

function collide(a: PlacedRun, b: PlacedRun): boolean {
  const scrollTogether = a.scroller !== undefined && a.scroller === b.scroller;
  if (scrollTogether && !a.isIcon && !b.isIcon) return firstCrossing(a.reachable, b.reachable) !== undefined;
  const crossing = firstCrossing(a.inView, b.inView);
  return crossing !== undefined && !hasSurfaceBetween(a.element, b.element, crossing);
}

export function findOverlaps(runs: TextRun[]): string[] {
  // Hit testing passes through whatever takes no touches.
  const touchable = document.head.appendChild(document.createElement('style'));
  touchable.textContent = ':not(#\\#) { pointer-events: auto !important }';
  const placed = runs.map(place);
  const overlaps = placed.flatMap((a, index) =>
    placed
      .slice(index + 1)
      .filter((b) => collide(a, b))
      .map((b) => `${quote(a.text)} overlaps ${quote(b.text)}`),
  );
  touchable.remove();
  return overlaps;
}
