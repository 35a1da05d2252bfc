import { findKeywordProblem, tidyKeywords, type KeywordProblem } from '@kkachi/contract/keywords';

export interface KeywordEntry {
  keywords: string[];
  /** What could not be added. It stays in the field, to be mended. */
  refused: string;
  problem: KeywordProblem | 'tooManyKeywords' | null;
}

// A comma stays only between a digit and exactly three digits, as in 9,900원.
const PIECE = /(?:[0-9０-９][,，](?=[0-9０-９]{3}(?![0-9０-９]))|[^,，\n])+/g;

/** Adds what was typed to a list. Call it on commit only: half-typed text is often not yet valid. */
export function enterKeywords(existing: readonly string[], typed: string, limit: number): KeywordEntry {
  let keywords = [...existing];
  let firstProblem: KeywordEntry['problem'] = null;
  const refused: string[] = [];

  for (const piece of (typed.match(PIECE) ?? []).map((text) => text.trim()).filter(Boolean)) {
    const flaw = findKeywordProblem(piece);
    const grown = flaw ? keywords : tidyKeywords([...keywords, piece]);
    const problem = flaw ?? (grown.length > limit ? 'tooManyKeywords' : null);
    if (problem) refused.push(piece);
    else keywords = grown;
    firstProblem ??= problem;
  }
  return { keywords, refused: refused.join(', '), problem: firstProblem };
}
