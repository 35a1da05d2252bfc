import { setImmediate } from 'node:timers/promises';

import { createAppStore, type AppStore } from '@/lib/store/create-store';

import { phoneStorage } from './fake-storage';
import { storageEntries, type StoreSeed } from './storage-entries';

const launched: AppStore[] = [];

// A save that still waits on its timer would land in the next test's storage.
afterEach(async () => {
  void Promise.allSettled(launched.splice(0).map((store) => store.persistence.saveNow()));
  await setImmediate();
});

/** A new store over the fake phone's storage, as at a launch. Call it again for a restart. */
export async function launchStore(seed: StoreSeed = {}) {
  for (const [key, value] of storageEntries(seed)) phoneStorage.rows.set(key, value);
  const store = createAppStore();
  launched.push(store);
  await store.persistence.open();
  return store;
}
