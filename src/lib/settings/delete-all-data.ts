import { Image } from 'expo-image';

import { files } from '@/lib/backup/files';
import { forgetThisDevice } from '@/lib/identity/erasure';
import { forgetSiteCookies } from '@/lib/post/site-cookies';
import { relayApi } from '@/lib/relay/relay-api';
import type { AppThunk } from '@/lib/store/create-store';
import { allDataDeleted } from '@/lib/store/shared-actions';

/** Resolves when the phone is clean. The relay is told whenever it can next be reached. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await forgetThisDevice();
    dispatch(allDataDeleted());
    dispatch(relayApi.util.resetApiState());
    await persistence.saveNow();
    files.discardCopies();
    // Thumbnails tell which boards were read, and a cookie may keep the reader signed in to a site.
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), forgetSiteCookies()]);
  };
}
