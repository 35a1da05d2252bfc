import type { Colour } from './colour';

const known = new Map<string, Colour>();
let pixel: CanvasRenderingContext2D | null = null;

/** Painting a colour has the browser convert it, whichever of CSS's notations it is in. */
export function readColour(css: string): Colour {
  const cached = known.get(css);
  if (cached) return cached;
  pixel ??= document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!pixel) throw new Error('This web view has no canvas to read colours with.');
  pixel.clearRect(0, 0, 1, 1);
  pixel.fillStyle = css || 'transparent';
  pixel.fillRect(0, 0, 1, 1);
  const [red = 0, green = 0, blue = 0, alpha = 0] = pixel.getImageData(0, 0, 1, 1).data;
  const colour: Colour = [red, green, blue, alpha / 255];
  known.set(css, colour);
  return colour;
}
