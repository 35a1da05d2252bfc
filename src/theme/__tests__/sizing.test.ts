import { createTheme } from '../create-theme';
import { isCrowded, screenFactor } from '../measures';
import { combineZoom } from '../typography';

function themeAt(width: number, textScale: number, systemFontScale = 1) {
  const zoom = combineZoom(textScale, systemFontScale);
  return createTheme({
    scheme: 'light',
    factor: screenFactor(width),
    zoom,
    crowded: isCrowded(width, zoom.content),
  });
}

it('sizes text and spacing by the width of the screen', () => {
  const themes = [360, 390, 431].map((width) => themeAt(width, 1));
  expect(themes.map((theme) => theme.type('body').fontSize)).toEqual([14.7, 16, 17]);
  expect(themes.map((theme) => theme.space.large)).toEqual([15, 16, 17]);
});

it("applies the text size on top of the phone's, and scales line height once", () => {
  expect(themeAt(390, 1.5).type('body')).toEqual({ fontSize: 24, lineHeight: 32 });
  expect(themeAt(390, 1.5, 2).type('body')).toEqual({ fontSize: 48, lineHeight: 65 });
});

it('caps text in bars at 1.3, line height included, and leaves shapes alone', () => {
  const theme = themeAt(390, 1.5, 2);
  expect(theme.type('title', 'chrome')).toEqual({ fontSize: 26, lineHeight: 35 });
  expect(theme.fit(40)).toBe(40);
});

it("never caps text below the phone's own largest setting", () => {
  expect(combineZoom(1.5, 2.5).content).toBe(3);
  expect(combineZoom(1.5, 3.5).content).toBe(3.5);
});

it('stacks things only when the text is large for the screen', () => {
  expect([themeAt(320, 1), themeAt(390, 1.3), themeAt(768, 1.5)].some((theme) => theme.crowded)).toBe(false);
  expect([themeAt(320, 1.15), themeAt(390, 1.5), themeAt(768, 1.5, 2)].every((theme) => theme.crowded)).toBe(
    true,
  );
});
