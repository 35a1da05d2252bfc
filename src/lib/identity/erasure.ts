import { pushChannel } from '@/lib/push/wiring';
import { deleteDevice, failedWith } from '@/lib/relay/devices';
import { reportAs } from '@/lib/report';
import type { AppThunk } from '@/lib/store/create-store';

import { confirmErasure, listAwaitingErasure, retireIdentity } from './identity';

/**
 * The first step of Delete all data. It needs no network: the next rule sync tells the relay. It
 * rejects, having changed nothing, when the phone cannot record the erasure.
 */
export function forgetThisDevice(): AppThunk<Promise<void>> {
  return async () => {
    await retireIdentity();
    pushChannel.dismissAll().catch(reportAs('Could not clear notifications'));
  };
}

export async function eraseRetiredDevices(): Promise<void> {
  for (const identity of await listAwaitingErasure()) {
    await deleteDevice(identity).catch((error: unknown) => {
      // Either answer means that the relay holds nothing of ours under this id.
      if (!failedWith(error, 'unknown_device', 'wrong_secret')) throw error;
    });
    await confirmErasure(identity);
  }
}
