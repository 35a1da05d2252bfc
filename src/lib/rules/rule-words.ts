import { DEAL_BOARDS, type Board } from '@kkachi/contract/catalogue';
import { LIMITS } from '@kkachi/contract/limits';
import type { MatchablePost, Verdict } from '@kkachi/contract/match';
import type { RuleConditions, RuleProblem } from '@kkachi/contract/rule';

import { joinMeta } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';
import { siteLabel } from '@/lib/i18n/site-label';

const SOURCES_NAMED = 3;

export function ruleName({ includeKeywords }: RuleConditions): string {
  return joinMeta(...includeKeywords) || i18n.t('rules.anyDeal');
}

/** A name that tells rules apart where their minimums are not shown beside it. */
export function ruleLabel(rule: RuleConditions): string {
  return joinMeta(
    ruleName(rule),
    rule.minUpvotes !== null && i18n.t('rules.upvotesTag', { minimum: rule.minUpvotes }),
    rule.minComments !== null && i18n.t('rules.commentsTag', { minimum: rule.minComments }),
  );
}

export function isMainSource(board: Board): boolean {
  return DEAL_BOARDS.find(({ siteId }) => siteId === board.siteId) === board;
}

export function sourceLabel(board: Board): string {
  const site = siteLabel(board.siteId);
  if (isMainSource(board)) return site;
  return board.name.includes(site) ? board.name : `${site} ${board.name}`;
}

export function describeSources(boardIds: readonly string[]): string {
  const labels = DEAL_BOARDS.filter(({ id }) => boardIds.includes(id)).map(sourceLabel);
  if (labels.length === DEAL_BOARDS.length) return i18n.t('rules.allSources', { total: labels.length });
  const named = labels.slice(0, SOURCES_NAMED).join(', ');
  const others = labels.length - SOURCES_NAMED;
  return others > 0 ? i18n.t('rules.someSources', { named, others }) : named;
}

/** Where a deal is from, and such counts as it has. */
export function describeDeal({ boardId, upvotes, comments }: MatchablePost): string {
  return joinMeta(
    describeSources([boardId]),
    upvotes > 0 && i18n.t('common.upvotes', { count: upvotes }),
    comments > 0 && i18n.t('common.comments', { count: comments }),
  );
}

export function describeProblem(problem: RuleProblem, limit: number = LIMITS.keywordsPerList): string {
  return i18n.t(`rules.problem.${problem}`, {
    limit,
    length: LIMITS.keywordLength,
    highest: LIMITS.threshold,
  });
}

export function describeVerdict(verdict: Verdict): string {
  switch (verdict.kind) {
    case 'excluded':
      return i18n.t('rules.verdict.excluded', { keyword: verdict.keyword });
    case 'belowUpvotes':
    case 'belowComments':
      return i18n.t(`rules.verdict.${verdict.kind}`, { reached: verdict.count, minimum: verdict.minimum });
    default:
      return i18n.t(`rules.verdict.${verdict.kind}`);
  }
}
