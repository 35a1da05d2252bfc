import { foldText } from '@kkachi/contract/fold';
import type { RuleConditions } from '@kkachi/contract/rule';

import type { RulePreview } from './preview-rule';

interface BlockedKeyword {
  keyword: string;
  excluded: string;
}

export type Advice =
  | ({ kind: 'neverFires' | 'keywordBlocked' } & BlockedKeyword)
  | { kind: 'outOfReach' | 'tooBroad' | 'tooBusy' };

// Fewer deals than this say too little about a usual day.
const TELLING_SAMPLE = 10;
const NEARLY_ALL = 0.7;
const TOO_MANY_A_DAY = 50;

function findBlockedKeywords({ includeKeywords, excludeKeywords }: RuleConditions): BlockedKeyword[] {
  return includeKeywords.flatMap((keyword) => {
    const folded = foldText(keyword);
    const excluded = excludeKeywords.find((word) => folded.includes(foldText(word)));
    return excluded === undefined ? [] : { keyword, excluded };
  });
}

export function canNeverFire(rule: RuleConditions): boolean {
  return rule.includeKeywords.length > 0 && findBlockedKeywords(rule).length === rule.includeKeywords.length;
}

/** The one thing most worth saying about a valid rule. Without a preview, only what its text shows. */
export function adviseOn(rule: RuleConditions, preview: RulePreview | null): Advice | null {
  const [blocked] = findBlockedKeywords(rule);
  if (blocked) return { kind: canNeverFire(rule) ? 'neverFires' : 'keywordBlocked', ...blocked };
  if (rule.includeKeywords.length === 0 && !rule.minUpvotes && !rule.minComments) return { kind: 'tooBroad' };

  if (!preview || preview.total < TELLING_SAMPLE) return null;
  if (preview.reach.both === 0) return { kind: 'outOfReach' };
  if (preview.matches.length >= preview.total * NEARLY_ALL) return { kind: 'tooBroad' };
  return preview.matches.length > TOO_MANY_A_DAY ? { kind: 'tooBusy' } : null;
}
