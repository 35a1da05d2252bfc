import { eraseRetiredDevices } from '@/lib/identity/erasure';
import { abandonIdentity, getIdentity, type Identity } from '@/lib/identity/identity';
import { oneAtATime } from '@/lib/one-at-a-time';
import { failedWith } from '@/lib/relay/devices';
import { report } from '@/lib/report';
import type { AppThunk } from '@/lib/store/create-store';
import { selectStorageStatus } from '@/lib/store/storage-slice';

import { reconcileRules, settleRule } from './reconcile-rules';
import { selectWantedRules } from './relay-rules';
import { selectRules } from './rules-slice';

// An erasure takes a turn too, so that no call under way can register the erased device again.
const takeTurn = oneAtATime();

/** Runs calls that change this device on the relay, under a new identity if the relay disowns this one. */
export function asThisDevice<Result>(work: (identity: Identity) => Promise<Result>): Promise<Result> {
  return takeTurn(async () => {
    try {
      return await work(await getIdentity());
    } catch (error) {
      if (!failedWith(error, 'wrong_secret')) throw error;
      return work(await abandonIdentity());
    }
  });
}

/**
 * Compares states rather than replaying changes, so it mends every cause alike: a failed call, an
 * offline delete, a restore, a relay that lost its data. False when it should be tried again soon.
 */
export function syncRules(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A store that did not load has no rules, and would have the relay delete the real ones.
    if (selectStorageStatus(getState()) !== 'open') return false;

    const isErased = await takeTurn(eraseRetiredDevices);
    const wanted = selectWantedRules(getState());
    try {
      return (await asThisDevice((identity) => dispatch(reconcileRules(identity)))) && isErased;
    } catch (error) {
      report('Could not sync the rules', error);
      for (const { id, syncState } of selectRules(getState())) {
        if (syncState === 'pending') dispatch(settleRule(id, wanted.get(id), 'failed'));
      }
      return false;
    }
  };
}
