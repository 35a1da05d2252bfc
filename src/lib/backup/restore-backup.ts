import { reportAs } from '@/lib/report';
import type { AppThunk } from '@/lib/store/create-store';
import { userDataReplaced } from '@/lib/store/shared-actions';
import { selectStorageStatus } from '@/lib/store/storage-slice';
import type { UserData } from '@/lib/store/user-data';

import type { Backup } from './backup-format';
import { planRestore, type LeftOut, type RestoreMode } from './plan-restore';
import { selectUserData } from './select-user-data';

/** All or nothing: when storage refuses the result, it puts back what was there and rejects. */
export function restoreBackup(backup: Backup, mode: RestoreMode): AppThunk<Promise<LeftOut>> {
  return async (dispatch, getState, { persistence }) => {
    function apply(): { before: UserData; leftOut: LeftOut } {
      const before = selectUserData(getState());
      const { data, leftOut } = planRestore(before, backup, mode);
      dispatch(userDataReplaced(data));
      return { before, leftOut };
    }

    const isOpen = selectStorageStatus(getState()) === 'open';
    const { before, leftOut } = isOpen ? apply() : await persistence.openAnyway(apply);
    try {
      await persistence.saveNow();
      return leftOut;
    } catch (error) {
      dispatch(userDataReplaced(before));
      await persistence.saveNow().catch(reportAs('Could not save after undoing a restore'));
      throw error;
    }
  };
}
