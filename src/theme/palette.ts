export type Scheme = 'light' | 'dark';

/** A meaning with two colours: one for text and icons, and a tint to put behind them. */
export type Tone = 'brand' | 'hot' | 'good' | 'warning' | 'danger' | 'muted';

const light = {
  headerStart: '#123f94',
  headerEnd: '#075f73',
  onHeader: '#ffffff',
  headerTile: 'rgba(255, 255, 255, 0.14)',
  page: '#edf2f7',
  card: '#ffffff',
  field: '#f3f6fa',
  line: '#e2e8f0',
  track: '#8793a5',
  text: '#101a2b',
  onBrand: '#ffffff',
  brand: '#124fa8',
  brandTint: '#e3edfa',
  hot: '#b23c0a',
  hotTint: '#fdeee4',
  good: '#15703f',
  goodTint: '#e5f4eb',
  warning: '#835000',
  warningTint: '#fdf3dd',
  danger: '#b9232b',
  dangerTint: '#fdebec',
  muted: '#566274',
  mutedTint: '#f3f6fa',
  badge: '#c4232c',
  onBadge: '#ffffff',
  toast: '#1f2a3c',
  onToast: '#ffffff',
  toastAction: '#a9cbff',
  scrim: 'rgba(6, 12, 24, 0.5)',
  cardShadow: 'rgba(18, 63, 148, 0.09)',
  buttonShadow: 'rgba(18, 79, 168, 0.3)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  headerStart: '#122c60',
  headerEnd: '#093f4d',
  onHeader: '#ffffff',
  headerTile: 'rgba(255, 255, 255, 0.14)',
  page: '#0b111c',
  card: '#161f2e',
  field: '#1f2a3c',
  line: '#263247',
  track: '#66748a',
  text: '#e9eef6',
  onBrand: '#0a1730',
  brand: '#8ab8ff',
  brandTint: '#1a2c4a',
  hot: '#ffa470',
  hotTint: '#3a2418',
  good: '#74d6a0',
  goodTint: '#15301f',
  warning: '#f2c260',
  warningTint: '#352a10',
  danger: '#ff949a',
  dangerTint: '#3d1c21',
  muted: '#9eabbe',
  mutedTint: '#1f2a3c',
  badge: '#c4232c',
  onBadge: '#ffffff',
  toast: '#2d3b53',
  onToast: '#ffffff',
  toastAction: '#a9cbff',
  scrim: 'rgba(0, 0, 0, 0.62)',
  cardShadow: 'rgba(0, 0, 0, 0.25)',
  buttonShadow: 'rgba(0, 0, 0, 0.35)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export function tintOf(tone: Tone): ColorName {
  return `${tone}Tint`;
}
