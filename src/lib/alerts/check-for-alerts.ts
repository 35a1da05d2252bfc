import { inboxCheckFailed } from '@/lib/push/push-status-slice';
import { pushChannel } from '@/lib/push/wiring';
import { failedWith, postTestAlert } from '@/lib/relay/devices';
import { RelayFailure } from '@/lib/relay/relay-failure';
import { report } from '@/lib/report';
import { registerDevice } from '@/lib/rules/reconcile-rules';
import { selectActiveRuleCount } from '@/lib/rules/rules-slice';
import { asThisDevice, syncRules } from '@/lib/rules/sync-rules';
import type { AppThunk } from '@/lib/store/create-store';

import { announceAlerts, receiveAlerts } from './receive-alerts';

export function noteFailedCheck(error: unknown): AppThunk {
  return (dispatch) => {
    report('Could not check for alerts', error);
    // The relay is there and the next try mends these, so they are no cause for an Offline banner.
    const isMendable = failedWith(error, 'unknown_device', 'wrong_secret', 'rate_limited');
    if (error instanceof RelayFailure && !isMendable) dispatch(inboxCheckFailed());
  };
}

function collectAlerts(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await pushChannel.collectAlerts((alerts) => dispatch(receiveAlerts(alerts)));
      return true;
    } catch (error) {
      dispatch(noteFailedCheck(error));
      return false;
    }
  };
}

/** One round without waiting, as the background task needs. False when any of it failed. */
export function checkForAlerts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    // When Android starts the task, no screen has opened the store.
    if (!(await persistence.open())) return false;
    await dispatch(announceAlerts());
    const isSynced = await dispatch(syncRules());
    const isCollected = selectActiveRuleCount(getState()) === 0 || (await dispatch(collectAlerts()));
    return isSynced && isCollected;
  };
}

/** Has the relay put an alert in this device's inbox, from where it travels like any other. */
export function sendTestAlert(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await asThisDevice((identity) =>
      postTestAlert(identity).catch(async (error: unknown) => {
        if (!failedWith(error, 'unknown_device')) throw error;
        await dispatch(registerDevice(identity));
        await postTestAlert(identity);
      }),
    );
    // Nothing is listening while no rule is on.
    void dispatch(collectAlerts());
  };
}
