import { DRAWINGS, type Layer, type Picture, type Tone } from './drawings';

type Palette = Record<Tone | 'top' | 'bottom', string>;

const PALETTES: Palette[] = [
  { top: '#e9f1fd', bottom: '#c6dafa', soft: '#a9c8f7', mid: '#4d86e0', dark: '#1f3f78' },
  { top: '#fef0dc', bottom: '#fad5a5', soft: '#fbc98a', mid: '#ee8f2f', dark: '#7c4215' },
  { top: '#e3f6ec', bottom: '#b9e5cf', soft: '#9bdcbb', mid: '#37a874', dark: '#19543c' },
  { top: '#fdeaea', bottom: '#f8c7c9', soft: '#f7b0b4', mid: '#e25c66', dark: '#7a2530' },
  { top: '#f1ecfc', bottom: '#d7caf5', soft: '#c6b3f2', mid: '#8662d9', dark: '#3f2a78' },
  { top: '#e2f4f7', bottom: '#b5e0e8', soft: '#97d5e0', mid: '#2b9db3', dark: '#144d5a' },
].map((palette) => ({ ...palette, white: '#ffffff' }));

const ORANGE = 1;

/** Neighbours in a feed take different colours, except that a blue tangerine would look wrong. */
export function thumbnailName(picture: Picture, place: number): string {
  return `${picture}-${picture === 'fruit' ? ORANGE : place % PALETTES.length}`;
}

function draw(layers: Layer[], palette: Palette): string {
  const paths = layers.map(([tone, path, strokeWidth]) =>
    strokeWidth
      ? `<path d="${path}" fill="none" stroke="${palette[tone]}" stroke-width="${strokeWidth}"/>`
      : `<path d="${path}" fill="${palette[tone]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
<linearGradient id="ground" x2="0.4" y2="1"><stop stop-color="${palette.top}"/><stop offset="1" stop-color="${palette.bottom}"/></linearGradient>
<rect width="96" height="96" fill="url(#ground)"/><ellipse cx="48" cy="79" rx="27" ry="3" fill="${palette.dark}" opacity="0.12"/>
<g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g></svg>`;
}

const thumbnails = new Map(
  Object.entries<Layer[]>(DRAWINGS).flatMap(([picture, layers]) =>
    PALETTES.map((palette, index): [string, string] => [`${picture}-${index}`, draw(layers, palette)]),
  ),
);

/** `name` is a picture and a palette, such as `charger-0`. */
export function drawThumbnail(name: string): string | null {
  return thumbnails.get(name) ?? null;
}
