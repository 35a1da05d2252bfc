import type { FeedItem } from './feed';
import { foldText } from './fold';
import { ALERT_WINDOW_MS } from './limits';
import type { RuleBody } from './rule';

export interface FoldedKeyword {
  original: string;
  folded: string;
}

/** Rules and posts are folded once, so that judging one against thousands of the other is cheap. */
export interface FoldedRule extends Pick<RuleBody, 'minUpvotes' | 'minComments' | 'adultFilter'> {
  include: FoldedKeyword[];
  exclude: FoldedKeyword[];
  sources: ReadonlySet<string>;
}

export type MatchablePost = Pick<FeedItem, 'boardId' | 'title' | 'upvotes' | 'comments' | 'adult'>;
export type FoldedPost<Post extends MatchablePost = MatchablePost> = Post & { foldedTitle: string };

export type Verdict =
  | { kind: 'match'; keyword: string | null }
  | { kind: 'otherSource' }
  | { kind: 'noKeyword' }
  | { kind: 'adult' }
  | { kind: 'excluded'; keyword: string }
  | { kind: 'belowUpvotes' | 'belowComments'; count: number; minimum: number };

function foldKeyword(original: string): FoldedKeyword {
  return { original, folded: foldText(original) };
}

export function foldRule(rule: RuleBody): FoldedRule {
  return {
    include: rule.includeKeywords.map(foldKeyword),
    exclude: rule.excludeKeywords.map(foldKeyword),
    sources: new Set(rule.sourceBoardIds),
    minUpvotes: rule.minUpvotes,
    minComments: rule.minComments,
    adultFilter: rule.adultFilter,
  };
}

export function foldPost<Post extends MatchablePost>(post: Post): FoldedPost<Post> {
  return { ...post, foldedTitle: foldText(post.title) };
}

export function findKeyword(
  { foldedTitle }: FoldedPost,
  keywords: FoldedKeyword[],
): FoldedKeyword | undefined {
  return keywords.find(({ folded }) => foldedTitle.includes(folded));
}

/** The match formula. Counts are judged last, so `below…` means that the post can still get there. */
export function judgePost(post: FoldedPost, rule: FoldedRule): Verdict {
  if (!rule.sources.has(post.boardId)) return { kind: 'otherSource' };

  const included = findKeyword(post, rule.include);
  if (!included && rule.include.length > 0) return { kind: 'noKeyword' };
  if (post.adult && rule.adultFilter) return { kind: 'adult' };
  const excluded = findKeyword(post, rule.exclude);
  if (excluded) return { kind: 'excluded', keyword: excluded.original };

  if (rule.minUpvotes !== null && post.upvotes < rule.minUpvotes) {
    return { kind: 'belowUpvotes', count: post.upvotes, minimum: rule.minUpvotes };
  }
  if (rule.minComments !== null && post.comments < rule.minComments) {
    return { kind: 'belowComments', count: post.comments, minimum: rule.minComments };
  }
  return { kind: 'match', keyword: included?.original ?? null };
}

export function isInAlertWindow(postedAt: string, now: number): boolean {
  return now - Date.parse(postedAt) < ALERT_WINDOW_MS;
}
