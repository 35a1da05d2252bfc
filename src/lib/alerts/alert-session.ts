import { createSelector } from '@reduxjs/toolkit';
import { AppState, Platform } from 'react-native';

import { onForegroundChange, onReconnect, unsubscribeAll, type Unsubscribe } from '@/lib/app-events';
import { pushChannel } from '@/lib/push/wiring';
import { selectWantedRules, signatureOf } from '@/lib/rules/relay-rules';
import { selectActiveRuleCount, selectRules } from '@/lib/rules/rules-slice';
import { syncRules } from '@/lib/rules/sync-rules';
import type { AppStore } from '@/lib/store/create-store';

import { noteFailedCheck } from './check-for-alerts';
import { announceAlerts, receiveAlerts } from './receive-alerts';
import { createRetryTimer } from './retry-timer';

const selectSignature = createSelector(selectWantedRules, (rules) =>
  Array.from(rules.values(), signatureOf).join(),
);
const selectHasPending = createSelector(selectRules, (rules) =>
  rules.some(({ syncState }) => syncState === 'pending'),
);

/**
 * Keeps rules synced and alerts arriving while the app runs. Whatever happens, the answer is the same:
 * stop listening, sync, listen again. So the matches of many rules put at once also arrive together.
 */
export function startAlertSession({ dispatch, getState, subscribe }: AppStore): Unsubscribe {
  const retry = createRetryTimer(() => void restart());
  // A phone suspends an app that it has left, while a hidden browser tab runs on.
  const staysAwake = Platform.OS === 'web';
  let isAwake = staysAwake || AppState.currentState !== 'background';
  let sync: 'idle' | 'running' | 'outdated' = 'idle';
  let signature = selectSignature(getState());
  let stopListening: Unsubscribe | undefined;

  function pause(): void {
    retry.cancel();
    stopListening?.();
  }

  function listen(isSynced: boolean): Unsubscribe {
    let deliveries = 0;
    return pushChannel.onAlert(
      async (alerts) => {
        await dispatch(receiveAlerts(alerts));
        deliveries += 1;
        // Only a second one shows that the relay also takes acknowledgements and holds calls.
        if (isSynced && deliveries > 1) retry.reset();
      },
      (error) => {
        dispatch(noteFailedCheck(error));
        retry.schedule();
      },
    );
  }

  async function restart(): Promise<void> {
    sync = sync === 'idle' ? 'running' : 'outdated';
    if (sync === 'outdated') return;
    pause();
    const isSynced = (await dispatch(syncRules())) && !selectHasPending(getState());
    const isCurrent = sync === 'running';
    sync = 'idle';
    if (!isCurrent) return restart();
    if (!isAwake) return;
    if (!isSynced) retry.schedule();
    if (selectActiveRuleCount(getState()) > 0) stopListening = listen(isSynced);
  }

  function followRules(): void {
    const previous = signature;
    signature = selectSignature(getState());
    if (signature !== previous || (sync === 'idle' && selectHasPending(getState()))) void restart();
  }

  function setAwake(value: boolean): void {
    isAwake = value;
    retry.reset();
    if (isAwake) void restart();
    else pause();
  }

  void dispatch(announceAlerts());
  void restart();
  return unsubscribeAll(
    subscribe(followRules),
    onForegroundChange((isInFront) => setAwake(isInFront || staysAwake)),
    onReconnect(() => setAwake(isAwake)),
    // Not at once: a relay that disowned every identity would keep the app making new ones.
    pushChannel.onToken(retry.schedule),
    () => setAwake(false),
  );
}
