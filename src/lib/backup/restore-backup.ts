import type { AppThunk } from '@/lib/store/create-store';

import type { Backup } from './backup-format';
import { planRestore, type LeftOut, type RestoreMode } from './plan-restore';
import { selectUserData } from './select-user-data';

/** All or nothing: when storage refuses the result, it rejects with nothing changed. */
export function restoreBackup(backup: Backup, mode: RestoreMode): AppThunk<Promise<LeftOut>> {
  return async (_dispatch, _getState, { persistence }) => {
    const plan = await persistence.replaceUserData((states) =>
      planRestore(selectUserData(states), backup, mode),
    );
    return plan.leftOut;
  };
}
