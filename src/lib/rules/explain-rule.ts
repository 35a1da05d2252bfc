import { alertId } from '@kkachi/contract/alert';
import type { FeedItem } from '@kkachi/contract/feed';
import { foldPost, foldRule, isInAlertWindow, judgePost, type Verdict } from '@kkachi/contract/match';

import { i18n } from '@/lib/i18n/i18n';

import type { AlertRule } from './alert-rule';
import { describeVerdict } from './rule-words';

type Circumstance = 'alerted' | 'off' | 'tooOld' | 'unsynced';

export interface Explanation {
  kind: Verdict['kind'] | Circumstance;
  text: string;
}

interface Context {
  adultFilter: boolean;
  seenIds: ReadonlySet<string>;
  now: number;
}

function because(kind: Circumstance): Explanation {
  return { kind, text: i18n.t(`rules.why.${kind}`) };
}

/** Why a rule did or did not alert for a post: the formula's reason, or else what stood in its way. */
export function explainRule(
  rule: AlertRule,
  post: FeedItem,
  { adultFilter, seenIds, now }: Context,
): Explanation {
  if (seenIds.has(alertId(rule.id, post.id))) return because('alerted');
  const verdict = judgePost(foldPost(post), foldRule({ ...rule, adultFilter }));
  if (verdict.kind === 'match') {
    if (!isInAlertWindow(post.postedAt, now)) return because('tooOld');
    if (!rule.enabled) return because('off');
    if (rule.syncState !== 'synced') return because('unsynced');
  }
  return { kind: verdict.kind, text: describeVerdict(verdict) };
}
