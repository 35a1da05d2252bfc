/** Red, green and blue from 0 to 255, then opacity from 0 to 1. */
export type Colour = readonly [number, number, number, number];

export const WHITE: Colour = [255, 255, 255, 1];
const BLACK: Colour = [0, 0, 0, 1];

/** WCAG's 4.5, and a little for rounding. */
const READABLE_CONTRAST = 4.6;
/** The brightest surface on which white text is still readable. */
const BRIGHTEST_DARK = 0.17;

function luminance([red, green, blue]: Colour): number {
  const linear = (value: number): number =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

export function contrast(one: Colour, other: Colour): number {
  const [first, second] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

export function isDark(colour: Colour): boolean {
  return luminance(colour) <= BRIGHTEST_DARK;
}

function mix(from: Colour, to: Colour, share: number): Colour {
  const channel = (index: 0 | 1 | 2): number => Math.round(from[index] + (to[index] - from[index]) * share);
  return [channel(0), channel(1), channel(2), 1];
}

/** What is seen when a colour is painted on an opaque one. */
export function over(top: Colour, bottom: Colour): Colour {
  return mix(bottom, top, top[3]);
}

/** A light surface's dark counterpart: white becomes the page, and a grey or a tint stays a little apart from it. */
export function darken([red, green, blue]: Colour, page: Colour): Colour {
  const shift = 255 - Math.max(red, green, blue) - Math.min(red, green, blue);
  const channel = (value: number, base: number): number => Math.round(base + (value + shift) * 0.35);
  return [channel(red, page[0]), channel(green, page[1]), channel(blue, page[2]), 1];
}

/** Null if the text can be read on the surface, and otherwise the nearest colour of its hue that can. */
export function makeReadable(text: Colour, surface: Colour): Colour | null {
  const seen = over(text, surface);
  if (contrast(seen, surface) >= READABLE_CONTRAST) return null;
  const extreme = contrast(WHITE, surface) >= READABLE_CONTRAST ? WHITE : BLACK;
  // Black body text should end up near white, not at the dimmest grey that passes.
  const start = extreme === WHITE ? Math.max(0, 0.9 - Math.max(text[0], text[1], text[2]) / 255) : 0;
  for (let share = start; share < 1; share += 0.05) {
    const candidate = mix(seen, extreme, share);
    if (contrast(candidate, surface) >= READABLE_CONTRAST) return candidate;
  }
  return extreme;
}

export function toCss([red, green, blue]: Colour): string {
  return `rgb(${red}, ${green}, ${blue})`;
}
