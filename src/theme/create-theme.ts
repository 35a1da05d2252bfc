import { spacingAt, type Spacing } from './measures';
import { PALETTES, type Palette, type Scheme } from './palette';
import { typeMetrics, type TextZoom, type TypeMetrics, type TypeSize } from './typography';

export interface ThemeInputs {
  scheme: Scheme;
  /** From `screenFactor`. */
  factor: number;
  zoom: TextZoom;
  crowded: boolean;
}

export interface Theme extends Omit<ThemeInputs, 'factor'> {
  colors: Palette;
  space: Spacing;
  shadows: { card: string; button: string };
  /** A shape's size on this screen. Text size does not change it. */
  fit: (size: number) => number;
  type: (size: TypeSize, place?: keyof TextZoom) => TypeMetrics;
}

export function createTheme({ scheme, factor, zoom, crowded }: ThemeInputs): Theme {
  const colors = PALETTES[scheme];
  return {
    scheme,
    zoom,
    crowded,
    colors,
    space: spacingAt(factor),
    shadows: { card: `0 2px 10px ${colors.cardShadow}`, button: `0 5px 14px ${colors.buttonShadow}` },
    fit: (size) => Math.round(size * factor),
    type: (size, place = 'content') => typeMetrics(size, factor * zoom[place]),
  };
}
