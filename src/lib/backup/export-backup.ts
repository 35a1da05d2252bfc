import { getIdentity } from '@/lib/identity/identity';
import type { AppThunk } from '@/lib/store/create-store';

import { backupFileName, writeBackup } from './backup-format';
import type { SaveFile, SaveOutcome } from './file-access';
import { selectUserData } from './select-user-data';

export function exportBackup(save: SaveFile): AppThunk<Promise<SaveOutcome>> {
  return async (_dispatch, getState) => {
    const { deviceId } = await getIdentity();
    const now = new Date();
    return save(backupFileName(now), writeBackup(selectUserData(getState()), deviceId, now));
  };
}
