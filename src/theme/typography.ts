export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

const TYPE_SIZES = { micro: 11, caption: 12, label: 14, body: 16, title: 20, display: 26 } as const;
export type TypeSize = keyof typeof TYPE_SIZES;

const LINE_HEIGHT = 1.35;

// Headers and bars do not scroll, so larger text there would leave no room for the content.
const CHROME_ZOOM_LIMIT = 1.3;

// Past this a line holds one word. Only the phone's own setting may go further.
const COMBINED_ZOOM_LIMIT = 3;

export interface TextZoom {
  content: number;
  chrome: number;
}

export interface TypeMetrics {
  fontSize: number;
  lineHeight: number;
}

/** The app's text size on top of the phone's. */
export function combineZoom(textScale: number, systemFontScale: number): TextZoom {
  const content = Math.min(textScale * systemFontScale, Math.max(COMBINED_ZOOM_LIMIT, systemFontScale));
  return { content, chrome: Math.min(content, CHROME_ZOOM_LIMIT) };
}

export function typeMetrics(size: TypeSize, multiplier: number): TypeMetrics {
  const fontSize = Math.round(TYPE_SIZES[size] * multiplier * 10) / 10;
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
}
