import { createAppStore } from '@/lib/store/create-store';

import { phoneStorage } from './fake-storage';
import { storageEntries, type StoreSeed } from './storage-entries';

/** A new store over the fake phone's storage, as at a launch. Call it again for a restart. */
export async function launchStore(seed: StoreSeed = {}) {
  for (const [key, value] of storageEntries(seed)) phoneStorage.rows.set(key, value);
  const store = createAppStore();
  await store.persistence.open();
  return store;
}
