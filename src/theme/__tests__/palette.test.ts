import { PALETTES, tintOf, type ColorName, type Tone } from '../palette';

const TONES: Tone[] = ['brand', 'hot', 'good', 'warning', 'danger', 'muted'];
const GROUNDS: ColorName[] = ['page', 'card', 'field', 'brandTint'];

const PAIRS: [ink: ColorName, ground: ColorName][] = [
  ...GROUNDS.flatMap((ground) =>
    [...TONES, 'text' as const].map((ink): [ColorName, ColorName] => [ink, ground]),
  ),
  ...TONES.map((tone): [ColorName, ColorName] => [tone, tintOf(tone)]),
  ['muted', 'line'],
  ['brand', 'line'],
  ['onBrand', 'brand'],
  ['onBadge', 'badge'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
  ['headerStart', 'onHeader'],
];

const channels = (hex: string) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

function luminance(color: number[]) {
  const [r, g, b] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(one: number[], other: number[]) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  it('gives all text a contrast of 4.5', () => {
    const weak = PAIRS.filter(
      ([ink, ground]) => !(contrast(channels(colors[ink]), channels(colors[ground])) >= 4.5),
    );
    expect(weak).toEqual([]);
  });

  it.each(['headerStart', 'headerEnd'] as const)('keeps text readable on a tile over %s', (end) => {
    const alpha = Number(/([\d.]+)\)$/.exec(colors.headerTile)![1]);
    const tile = channels(colors[end]).map((value) => value * (1 - alpha) + alpha);
    expect(contrast(channels(colors.onHeader), tile)).toBeGreaterThanOrEqual(4.5);
  });
});
