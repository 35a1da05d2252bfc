import { alertId, TEST_RULE_ID, type Alert } from '@kkachi/contract/alert';
import { foldPost, foldRule, judgePost, type FoldedRule } from '@kkachi/contract/match';
import type { RelayRule } from '@kkachi/contract/rule';
import { titleMarks } from '@kkachi/contract/title-marks';

import { isTestAlert, type AlertEvent } from './alert-event';

interface Admission {
  enabledRules: ReadonlyMap<string, RelayRule>;
  seenIds: ReadonlySet<string>;
  now: number;
}

const POST_ID_START = alertId(TEST_RULE_ID, '').length;

/** Turns what the relay sent, oldest first, into the history entries that it is due, newest first. */
export function admitAlerts(alerts: Alert[], { enabledRules, seenIds, now }: Admission): AlertEvent[] {
  const unseen = alerts.filter(({ id }) => !seenIds.has(id));
  if (unseen.length === 0) return [];

  const seenPostIds = new Set(Array.from(seenIds, (id) => id.slice(POST_ID_START)));
  const rules = new Map<string, FoldedRule>(Array.from(enabledRules, ([id, rule]) => [id, foldRule(rule)]));
  const receivedAt = new Date(now).toISOString();

  return unseen.reverse().flatMap((alert) => {
    const rule = rules.get(alert.ruleId);
    if (!rule && !isTestAlert(alert)) return [];

    // The relay may have matched before it heard of an edit made offline.
    const post = { ...alert, adult: titleMarks(alert.title).adult };
    const verdict = rule && judgePost(foldPost(post), rule);
    if (verdict?.kind === 'adult' || verdict?.kind === 'excluded') return [];

    const keyword = verdict?.kind === 'match' ? verdict.keyword : null;
    return { ...post, keyword, receivedAt, read: false, announced: seenPostIds.has(alert.postId) };
  });
}
