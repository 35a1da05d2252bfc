import { alertId, TEST_RULE_ID, type Alert } from '@kkachi/contract/alert';
import { foldPost, foldRule, isInAlertWindow, judgePost, type Verdict } from '@kkachi/contract/match';
import type { RelayRule } from '@kkachi/contract/rule';
import { titleMarks } from '@kkachi/contract/title-marks';

import { isTestAlert, type AlertEvent, type SetAsideAlert } from './alert-event';

interface PhoneState {
  enabledRules: ReadonlyMap<string, RelayRule>;
  seenIds: ReadonlySet<string>;
  setAside: SetAsideAlert[];
  now: number;
}

/** Both newest first. */
export interface Admission {
  entries: AlertEvent[];
  setAside: SetAsideAlert[];
}

const POST_ID_START = alertId(TEST_RULE_ID, '').length;

/** The relay may have matched before it heard of an edit. Counts and titles change, so only a veto counts. */
function isStillWanted(verdict: Verdict | undefined): boolean {
  return verdict !== undefined && verdict.kind !== 'adult' && verdict.kind !== 'excluded';
}

/** Sorts what the relay sent, oldest first, and what was set aside before, into history entries and the rest. */
export function admitAlerts(
  alerts: Alert[],
  { enabledRules, seenIds, setAside, now }: PhoneState,
): Admission {
  const admission: Admission = { entries: [], setAside: [] };
  const receivedAt = new Date(now).toISOString();
  const setAsideIds = new Set(setAside.map(({ id }) => id));
  const fresh = alerts.filter(({ id }) => !seenIds.has(id) && !setAsideIds.has(id));
  const candidates = [
    ...fresh.reverse().map((alert) => ({ ...alert, receivedAt })),
    ...setAside.filter((alert) => isInAlertWindow(alert.receivedAt, now)),
  ];
  if (candidates.length === 0) return admission;

  const seenPostIds = new Set(Array.from(seenIds, (id) => id.slice(POST_ID_START)));
  const rules = new Map(Array.from(enabledRules, ([id, rule]) => [id, foldRule(rule)]));

  for (const alert of candidates) {
    const rule = rules.get(alert.ruleId);
    const post = { ...alert, adult: titleMarks(alert.title).adult };
    const verdict = rule && judgePost(foldPost(post), rule);
    const isDue = setAsideIds.has(alert.id) ? verdict?.kind === 'match' : isStillWanted(verdict);
    if (isDue || isTestAlert(alert)) {
      const keyword = verdict?.kind === 'match' ? verdict.keyword : null;
      const announced = seenPostIds.has(alert.postId);
      admission.entries.push({ ...post, keyword, receivedAt, read: false, announced });
    } else admission.setAside.push(alert);
  }
  return admission;
}
