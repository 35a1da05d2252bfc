import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { contrast, darken, isDark, makeReadable, WHITE, type Colour } from '../colour';

const PAGE: Colour = [11, 17, 28, 1];
const channel = fc.integer({ min: 0, max: 255 });
const colour = fc.tuple(channel, channel, channel, fc.constant(1));

describe('dark colours', () => {
  it('measures contrast as WCAG does', () => {
    expect(contrast(WHITE, [0, 0, 0, 1])).toBeCloseTo(21);
    expect(contrast(WHITE, [118, 118, 118, 1])).toBeCloseTo(4.54, 2);
  });

  it('turns white into the page’s colour, and every light surface dark', () => {
    expect(darken(WHITE, PAGE)).toEqual(PAGE);
    fc.assert(
      fc.property(colour, (surface) => isDark(surface) || isDark(darken(surface, PAGE))),
      { seed: 5, numRuns: 2000 },
    );
  });

  it('makes any text readable on any dark surface', () => {
    fc.assert(
      fc.property(
        colour,
        colour.filter(isDark),
        (text, surface) => contrast(makeReadable(text, surface) ?? text, surface) >= 4.5,
      ),
      { seed: 5, numRuns: 2000 },
    );
  });
});
