import { fromRoot } from '../../dev/tools/project';
import type { Language } from '../../src/lib/i18n/resources';

export const LOOKS = [
  { theme: 'light', textScale: 1 },
  { theme: 'dark', textScale: 1 },
  { theme: 'light', textScale: 1.5 },
  { theme: 'dark', textScale: 1.5 },
] as const;
export type Look = (typeof LOOKS)[number];

export const OUTPUT = fromRoot('.cache/screenshots');

export function shotName(language: Language, { theme, textScale }: Look): string {
  return `${language}-${theme}-${textScale}.png`;
}
