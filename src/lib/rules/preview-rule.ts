import type { FeedItem } from '@kkachi/contract/feed';
import { findKeyword, foldRule, judgePost, type FoldedPost, type Verdict } from '@kkachi/contract/match';
import type { RuleBody } from '@kkachi/contract/rule';

export type FoldedDeal = FoldedPost<FeedItem>;

export interface JudgedDeal {
  deal: FoldedDeal;
  verdict: Verdict;
}

export interface RulePreview {
  /** How many deals the rule's sources listed. */
  total: number;
  matches: JudgedDeal[];
  /** Short only of a count, the nearest first. */
  climbing: JudgedDeal[];
  excluded: JudgedDeal[];
  /** How many titles have each keyword, before exclusions and minimums. */
  finds: { keyword: string; found: number }[];
  /** How many deals reach each minimum, and both, whatever their titles. */
  reach: { minUpvotes: number; minComments: number; both: number };
  /** The keyword that found a deal, even one that then fell short. */
  keywordIn: (deal: FoldedDeal) => string | null;
}

// One post can be listed on several boards with different counts, and any listing can alert.
const CLOSENESS: Partial<Record<Verdict['kind'], number>> = { match: 3, belowComments: 2, belowUpvotes: 1 };

function progress({ verdict }: JudgedDeal): number {
  return 'minimum' in verdict ? verdict.count / Math.max(verdict.minimum, 1) : 0;
}

function count(deals: JudgedDeal[], test: (deal: FoldedDeal) => boolean): number {
  return deals.reduce((sum, { deal }) => (test(deal) ? sum + 1 : sum), 0);
}

/** What a rule would have made of these deals. It runs on every keystroke, so they come folded. */
export function previewRule(deals: readonly FoldedDeal[], body: RuleBody): RulePreview {
  const rule = foldRule(body);
  const byPost = new Map<string, JudgedDeal>();
  for (const deal of deals) {
    const verdict = judgePost(deal, rule);
    if (verdict.kind === 'otherSource' || (deal.adult && rule.adultFilter)) continue;
    const rival = byPost.get(deal.id)?.verdict;
    if (!rival || (CLOSENESS[verdict.kind] ?? 0) > (CLOSENESS[rival.kind] ?? 0))
      byPost.set(deal.id, { deal, verdict });
  }

  const judged = [...byPost.values()];
  const withKeyword = judged.filter(({ verdict }) => verdict.kind !== 'noKeyword');
  const hasUpvotes = (deal: FoldedDeal): boolean => deal.upvotes >= (rule.minUpvotes ?? -Infinity);
  const hasComments = (deal: FoldedDeal): boolean => deal.comments >= (rule.minComments ?? -Infinity);

  return {
    total: judged.length,
    matches: withKeyword.filter(({ verdict }) => verdict.kind === 'match'),
    climbing: withKeyword
      .filter(({ verdict }) => 'minimum' in verdict)
      .sort((a, b) => progress(b) - progress(a)),
    excluded: withKeyword.filter(({ verdict }) => verdict.kind === 'excluded'),
    finds: rule.include.map(({ original, folded }) => ({
      keyword: original,
      found: count(withKeyword, (deal) => deal.foldedTitle.includes(folded)),
    })),
    reach: {
      minUpvotes: count(judged, hasUpvotes),
      minComments: count(judged, hasComments),
      both: count(judged, (deal) => hasUpvotes(deal) && hasComments(deal)),
    },
    keywordIn: (deal) => findKeyword(deal, rule.include)?.original ?? null,
  };
}
