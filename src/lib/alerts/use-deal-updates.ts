import { isInAlertWindow } from '@kkachi/contract/match';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { useMemo } from 'react';

import { dealsApi } from '@/lib/relay/deals';
import { useIsInView } from '@/lib/use-is-in-view';

import { isTestAlert, type AlertEvent } from './alert-event';

const REFRESH_MS = 5 * MINUTE_MS;

/** While the history shows, reads the boards of its recent deals, from which it learns which have ended. */
export function useDealUpdates(history: AlertEvent[], now: number): void {
  const isInView = useIsInView();
  const boardIds = useMemo(() => {
    const recent = history.filter((entry) => !isTestAlert(entry) && isInAlertWindow(entry.receivedAt, now));
    return [...new Set(recent.map(({ boardId }) => boardId))].sort();
  }, [history, now]);

  dealsApi.endpoints.deals.useQuerySubscription(boardIds, {
    skip: !isInView || boardIds.length === 0,
    pollingInterval: REFRESH_MS,
    skipPollingIfUnfocused: true,
  });
}
