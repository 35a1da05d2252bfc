import { holdsText, isElement, lineage } from '../elements';
import { createOverrides } from '../restyling/overrides';
import type { Declarations } from '../restyling/sheet';
import { startSweep } from '../restyling/sweep';
import { createRoom } from './make-room';
import { createPositionKeeper } from './reading-position';

const INLINE_SIZES = /(font|line-height)[^;]*/g;

function sizesOf(element: Element, scale: number): Declarations {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaled = (length: string): string =>
    length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
  return {
    'font-size': scaled(fontSize),
    'line-height': scaled(lineHeight),
    ...(scale > 1 && { 'overflow-wrap': 'anywhere' }),
  };
}

/** The texts among these elements, and the elements directly inside them, which would inherit the new size. */
function findTargets(elements: HTMLElement[]): { texts: HTMLElement[]; heirs: HTMLElement[] } {
  const texts = new Set(elements.filter(holdsText));
  const heirs = [];
  for (const text of texts) {
    for (const child of text.children) {
      if (!isElement(child) || child.localName === 'br') continue;
      if (holdsText(child)) texts.add(child);
      else heirs.push(child);
    }
  }
  return { texts: Array.from(texts), heirs };
}

/**
 * Makes the function that sets the post's text size. Each text gets its own size in pixels, so that nothing is
 * scaled twice, and whatever else would inherit it (a photo sized in `em`) is held at the size it had.
 */
export function createTextSizer(): (scale: number) => void {
  const sizes = createOverrides('data-kkachi-size');
  const room = createRoom('data-kkachi-size');
  const keepPosition = createPositionKeeper();
  let current = 1;
  let stopSweep: (() => void) | undefined;

  function resize(elements: HTMLElement[]): void {
    const { texts, heirs } = findTargets(elements);
    const lateHeirs = elements.filter(
      (each) =>
        !holdsText(each) && each.localName !== 'br' && each.parentElement && holdsText(each.parentElement),
    );
    const held = [...heirs, ...lateHeirs];
    if (texts.length + held.length === 0) return;

    // An element's own size shows only once it and all that it inherits from are unscaled.
    const above = Array.from(new Set([...texts, ...held].flatMap(lineage))).filter((each) => sizes.has(each));
    const targets = new Set([...texts, ...held, ...above]);
    for (const element of targets) if (sizes.has(element)) sizes.set(element, {});
    const measured = Array.from(
      targets,
      (each) => [each, sizesOf(each, holdsText(each) ? current : 1)] as const,
    );

    const apply = (): void => measured.forEach(([element, declarations]) => sizes.set(element, declarations));
    if (current > 1) room.makeFor(texts, apply);
    else apply();
  }

  return (scale) => {
    if (scale === current) return;
    current = scale;
    stopSweep?.();
    keepPosition(() => {
      room.clear();
      if (scale === 1) sizes.clear();
    });
    if (scale !== 1) stopSweep = startSweep(INLINE_SIZES, (elements) => keepPosition(() => resize(elements)));
  };
}
