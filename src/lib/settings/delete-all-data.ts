import { Image } from 'expo-image';

import { files } from '@/lib/backup/files';
import { forgetThisDevice } from '@/lib/identity/erasure';
import type { AppThunk } from '@/lib/store/create-store';
import { allDataDeleted } from '@/lib/store/shared-actions';

/** Resolves when the phone is clean. The relay is told whenever it can next be reached. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(forgetThisDevice());
    dispatch(allDataDeleted());
    await persistence.saveNow();
    files.discardCopies();
    // Thumbnails tell which boards were read.
    await Image.clearDiskCache();
  };
}
