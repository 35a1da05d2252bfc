import { DARK_PAGE } from '../../page-options';
import { holdsText } from '../elements';
import { createOverrides } from '../restyling/overrides';
import type { Declarations } from '../restyling/sheet';
import { startSweep } from '../restyling/sweep';
import { darken, isDark, makeReadable, over, toCss, type Colour } from './colour';
import { readColour } from './read-colour';

const INLINE_COLOURS = /(color|background)[^;]*/g;
const PICTURES = new Set(['img', 'video', 'canvas', 'svg', 'iframe', 'picture']);
const SIDES = ['top', 'right', 'bottom', 'left'];
const DIM_BORDER = 'rgb(48, 60, 80)';

interface Surface {
  /** What will be behind the element's text once it and its ancestors are repaired. */
  colour: Colour;
  repaired: boolean;
}

function surfaceOf(element: Element | null, surfaces: Map<Element, Surface>): Surface {
  const page = readColour(DARK_PAGE.background);
  if (!element) return { colour: page, repaired: false };
  const known = surfaces.get(element);
  if (known) return known;
  const own = readColour(getComputedStyle(element).backgroundColor);
  const seen = over(own, surfaceOf(element.parentElement, surfaces).colour);
  const surface = isDark(seen)
    ? { colour: seen, repaired: false }
    : { colour: darken(own, page), repaired: true };
  surfaces.set(element, surface);
  return surface;
}

/** A light gradient, or a tile under text that used to be dark, is paper and not a picture. */
function isLightPaper(
  element: Element,
  { backgroundImage, backgroundRepeat, backgroundSize }: CSSStyleDeclaration,
): boolean {
  if (backgroundImage === 'none' || !element.textContent.trim()) return false;
  if (backgroundImage.includes('url('))
    return backgroundRepeat.startsWith('repeat') && backgroundSize.startsWith('auto');
  const stops = backgroundImage.match(/rgba?\([^)]*\)/g)?.map(readColour) ?? [];
  return stops.some((stop) => stop[3] > 0.5 && !isDark(stop));
}

function repairsFor(element: HTMLElement, surfaces: Map<Element, Surface>): Declarations {
  const style = getComputedStyle(element);
  const surface = surfaceOf(element, surfaces);
  const repairs: Declarations = {};
  // An empty see-through layer may lie over a photo, which an opaque colour would hide.
  if (surface.repaired && (readColour(style.backgroundColor)[3] === 1 || element.textContent.trim())) {
    repairs['background-color'] = toCss(surface.colour);
  }
  if (isLightPaper(element, style)) repairs['background-image'] = 'none';

  const text = readColour(style.color);
  if (holdsText(element) && text[3] > 0) {
    const readable = makeReadable(text, surface.colour);
    if (readable) repairs.color = toCss(readable);
  }
  for (const side of style.borderStyle === 'none' ? [] : SIDES) {
    const border = readColour(style.getPropertyValue(`border-${side}-color`));
    if (border[3] > 0.5 && Math.min(border[0], border[1], border[2]) > 170)
      repairs[`border-${side}-color`] = DIM_BORDER;
  }
  return repairs;
}

/**
 * Darkens what Dark Reader left light, and lightens text that is too dim. It goes by computed colours, so it
 * works under a stylesheet that no script may read. Returns the function that undoes it.
 */
export function startRepairs(): () => void {
  const colours = createOverrides('data-kkachi-colour');
  const stopSweep = startSweep(INLINE_COLOURS, (elements) => {
    const surfaces = new Map<Element, Surface>();
    const targets = elements.filter((element) => !PICTURES.has(element.localName));
    for (const element of targets) if (colours.has(element)) colours.set(element, {});
    const planned = targets.map((element) => [element, repairsFor(element, surfaces)] as const);
    for (const [element, repairs] of planned)
      if (Object.keys(repairs).length > 0) colours.set(element, repairs);
  });
  return () => {
    stopSweep();
    colours.clear();
  };
}
