// Zero-width marks, direction marks, variation selectors and the Hangul fillers.
const INVISIBLE =
  /[\u034F\u00AD\u115F\u1160\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF\uFFA0]|[\uFE00-\uFE0F]/g;

// NFKC would fuse standalone jamo: the middle of ㅋㅋㅠㅠ becomes 큐.
const ALL_BUT_JAMO = /[^\u3131-\u318E]+/g;

/** The form in which titles and keywords are compared. People are always shown the original. */
export function foldText(text: string): string {
  const lowered = text
    .replace(INVISIBLE, '')
    .replace(ALL_BUT_JAMO, (run) => run.normalize('NFKC'))
    .toLowerCase()
    // Sigma alone lowers differently at the end of a word, which would hide a substring.
    .replace(/ς/g, 'σ');
  return collapseSpaces(lowered);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Length as a person counts it: composed code points, without invisible ones. */
export function foldedLength(text: string): number {
  return Array.from(foldText(text)).length;
}
