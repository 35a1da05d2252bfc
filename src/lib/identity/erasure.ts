import { pushChannel } from '@/lib/push/wiring';
import { deleteDevice, failedWith } from '@/lib/relay/devices';
import { report, reportAs } from '@/lib/report';

import { confirmErasure, listAwaitingErasure, retireIdentity, type Identity } from './identity';

/**
 * The first step of Delete all data. It needs no network: the next rule sync tells the relay. It
 * rejects, having changed nothing, when the phone cannot record the erasure.
 */
export async function forgetThisDevice(): Promise<void> {
  await retireIdentity();
  pushChannel.dismissAll().catch(reportAs('Could not clear notifications'));
}

async function erase(identity: Identity): Promise<void> {
  await deleteDevice(identity).catch((error: unknown) => {
    // Either answer means that the relay holds nothing of ours under this id.
    if (!failedWith(error, 'unknown_device', 'wrong_secret')) throw error;
  });
  await confirmErasure(identity);
}

/** False while an erasure is still owed. */
export async function eraseRetiredDevices(): Promise<boolean> {
  try {
    for (const identity of await listAwaitingErasure()) await erase(identity);
    return true;
  } catch (error) {
    report('Could not erase the old device', error);
    return false;
  }
}
