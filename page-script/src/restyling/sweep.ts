import { beforePaint, elementsIn, isElement } from '../elements';
import { watchPage } from './page-changes';

/** Few enough that scrolling stays smooth between slices, and enough that a long page is done in a second. */
const SLICE = 600;
/** Up to this many, finding those on screen would save nothing. */
const SCREENFUL = 150;

function onScreen(elements: HTMLElement[]): HTMLElement[] {
  // Smaller text pulls more of the page into view.
  const reach = innerHeight * 1.8;
  let passed: HTMLElement | undefined;
  return elements.filter((element) => {
    if (passed?.contains(element)) return false;
    const { top, bottom, width, height } = element.getBoundingClientRect();
    const seen = width > 0 && bottom > 0 && top < reach;
    // A box of no height, or of the screen's, may have content far outside itself.
    if (!seen && height > 0 && height < innerHeight / 2) passed = element;
    return seen;
  });
}

/**
 * Passes every element of the page to `restyle`: those on screen at once, the rest in slices, and later any
 * that arrive or change. Returns the function that stops it.
 */
export function startSweep(inlineStyle: RegExp, restyle: (elements: HTMLElement[]) => void): () => void {
  const roots = new Set<Node>([document]);
  const waiting = new Set<HTMLElement>();
  let scrolledTo = scrollY;

  function takeRoots(): void {
    for (const root of roots.has(document) ? [document] : roots) {
      if (root.parentNode && roots.has(root.parentNode)) continue;
      if (!isElement(root) && root.parentElement) waiting.add(root.parentElement);
      for (const element of elementsIn(root, ':not(head, head *, script, style, svg *)'))
        waiting.add(element);
    }
    roots.clear();
  }

  function nextSlice(): HTMLElement[] {
    const viewChanged = roots.size > 0 || scrolledTo !== scrollY;
    takeRoots();
    const all = Array.from(waiting);
    const urgent = viewChanged && all.length > SCREENFUL ? onScreen(all) : [];
    return urgent.length > 0 ? urgent : all.slice(0, SLICE);
  }

  function step(): void {
    watch.unnoticed(() => {
      const slice = nextSlice();
      for (const element of slice) waiting.delete(element);
      if (slice.length > 0) restyle(slice.filter((element) => element.isConnected));
    });
    if (waiting.size === 0) return;
    scrolledTo = scrollY;
    // The timer lets this slice be painted before the next one starts.
    afterPaint();
  }

  const stepSoon = beforePaint(step);
  const afterPaint = beforePaint(() => setTimeout(step));
  const watch = watchPage(inlineStyle, (root) => {
    roots.add(root);
    stepSoon();
  });
  step();

  return () => {
    watch.stop();
    roots.clear();
    waiting.clear();
  };
}
