import type { RelayRule } from '@kkachi/contract/rule';

import type { Identity } from '@/lib/identity/identity';
import { deviceFoundUnknown, deviceRegistered } from '@/lib/push/push-slice';
import { pushChannel } from '@/lib/push/wiring';
import { deleteRule, failedWith, fetchRules, putDevice, putRule } from '@/lib/relay/devices';
import { report } from '@/lib/report';
import type { AppThunk } from '@/lib/store/create-store';

import type { AlertRule } from './alert-rule';
import { selectWantedRules, signatureOf } from './relay-rules';
import { ruleSyncEnded, selectRule, selectRules } from './rules-slice';

export function registerDevice(identity: Identity): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pushToken = await pushChannel.getToken();
    await putDevice(identity, pushToken);
    dispatch(deviceRegistered({ pushToken }));
  };
}

/** Records how sending a rule ended, unless it was edited meanwhile: then it stays `pending`. */
export function settleRule(
  id: string,
  sent: RelayRule | undefined,
  syncState: AlertRule['syncState'],
): AppThunk {
  return (dispatch, getState) => {
    const isUnchanged = signatureOf(selectWantedRules(getState()).get(id)) === signatureOf(sent);
    if (isUnchanged) dispatch(ruleSyncEnded({ id, syncState }));
  };
}

/** The relay hears of a device only once it has a rule, so someone who only reads stays unknown. */
function readHeldRules(identity: Identity): AppThunk<Promise<RelayRule[]>> {
  return async (dispatch, getState) => {
    const hasRules = selectWantedRules(getState()).size > 0;
    const { pushToken } = getState().push;
    if (!hasRules && pushToken === null) return [];
    if (hasRules && pushToken !== (await pushChannel.getToken())) await dispatch(registerDevice(identity));
    try {
      return await fetchRules(identity);
    } catch (error) {
      if (!failedWith(error, 'unknown_device')) throw error;
      dispatch(deviceFoundUnknown());
      if (hasRules) await dispatch(registerDevice(identity));
      return [];
    }
  };
}

/** Makes the relay's rules equal ours. False when a call was refused that may succeed later. */
export function reconcileRules(identity: Identity): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const held = new Map((await dispatch(readHeldRules(identity))).map((rule) => [rule.id, rule]));
    const wanted = selectWantedRules(getState());
    const unwanted = [...held.keys(), ...selectRules(getState()).map(({ id }) => id)].filter(
      (id) => !wanted.has(id),
    );
    let isFinished = true;

    // Deleting first makes room under the relay's limit.
    for (const id of new Set([...unwanted, ...wanted.keys()])) {
      const rule = selectWantedRules(getState()).get(id);
      const isCurrent =
        selectRule(getState(), id)?.syncState === 'synced' && signatureOf(rule) === signatureOf(held.get(id));
      try {
        if (rule && !isCurrent) await putRule(identity, rule);
        if (!rule && held.has(id)) await deleteRule(identity, id);
        dispatch(settleRule(id, rule, 'synced'));
      } catch (error) {
        dispatch(settleRule(id, rule, 'failed'));
        // Every later call would end the same way, after its own 15 seconds.
        if (failedWith(error, 'unreachable', 'wrong_secret', 'unknown_device')) throw error;
        report('The relay refused a rule', error);
        isFinished &&= failedWith(error, 'invalid_request', 'too_many_rules');
      }
    }
    return isFinished;
  };
}
