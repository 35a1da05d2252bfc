export const CONTENT_MAX_WIDTH = 520;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;

export const RADIUS = { small: 6, field: 10, card: 16, sheet: 24, pill: 999 } as const;

const SPACING = { hair: 2, tiny: 4, small: 8, medium: 12, large: 16, wide: 24, vast: 32 };
export type Spacing = typeof SPACING;

/** Everything shrinks a little on small phones and grows a little on tablets. */
export function screenFactor(windowWidth: number): number {
  if (windowWidth > 430) return 1.06;
  return windowWidth > 360 ? 1 : 0.92;
}

export function spacingAt(factor: number): Spacing {
  const steps = Object.entries(SPACING).map(([name, size]) => [name, Math.round(size * factor)]);
  return Object.fromEntries(steps) as Spacing;
}

/** True when text is so large for the screen that things side by side should stack instead. */
export function isCrowded(windowWidth: number, textZoom: number): boolean {
  return Math.min(windowWidth, CONTENT_MAX_WIDTH) / textZoom < 280;
}
