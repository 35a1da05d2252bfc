import { REHYDRATE } from 'redux-persist';

import { report } from '@/lib/report';

import type { AppStore } from './create-store';
import { decodeSlice } from './load-slices';
import { STORAGE_PREFIX } from './stored-slice';
import { SLICE_NAMES } from './stored-slices';

/** Takes in what another tab stores, which this tab's next save would otherwise undo. */
export function followOtherTabs(store: AppStore): () => void {
  function takeIn({ key, newValue }: StorageEvent): void {
    const name = SLICE_NAMES.find((candidate) => STORAGE_PREFIX + candidate === key);
    if (!name || newValue === null) return;
    try {
      store.persistence.withoutSaving({ type: REHYDRATE, key: name, payload: decodeSlice(name, newValue) });
    } catch (error) {
      report(`Could not read ${name} from another tab`, error);
    }
  }
  window.addEventListener('storage', takeIn);
  return () => window.removeEventListener('storage', takeIn);
}
