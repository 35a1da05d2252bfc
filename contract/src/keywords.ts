import { collapseSpaces, foldedLength, foldText } from './fold';
import { LIMITS } from './limits';
import { isStorable } from './text';

export type KeywordProblem = 'keywordEmpty' | 'keywordTooLong' | 'keywordUnreadable';

// Room for a full keyword in decomposed Hangul; longer text is refused without being folded.
const RAW_LENGTH_LIMIT = LIMITS.keywordLength * 10;

export function findKeywordProblem(keyword: string): KeywordProblem | null {
  if (keyword.length > RAW_LENGTH_LIMIT) return 'keywordTooLong';
  if (!isStorable(keyword)) return 'keywordUnreadable';
  const length = foldedLength(keyword);
  if (length === 0) return 'keywordEmpty';
  return length > LIMITS.keywordLength ? 'keywordTooLong' : null;
}

/** Trims and composes each keyword, and keeps the first of those that fold alike. */
export function tidyKeywords(keywords: readonly string[]): string[] {
  const byFoldedForm = new Map<string, string>();
  for (const keyword of keywords) {
    const folded = foldText(keyword);
    if (!byFoldedForm.has(folded)) byFoldedForm.set(folded, collapseSpaces(keyword.normalize('NFC')));
  }
  return [...byFoldedForm.values()];
}
