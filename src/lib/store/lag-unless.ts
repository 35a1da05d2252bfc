import { afterNextFrame } from '@/lib/after-next-frame';

import type { AppStore } from './create-store';

/** The same store, whose listeners hear of changes after the next frame unless `isUrgent`. */
export function lagUnless(isUrgent: () => boolean, store: AppStore): AppStore {
  return {
    ...store,
    subscribe(listener) {
      let frame: Promise<void> | null = null;
      return store.subscribe(() => {
        if (isUrgent()) return listener();
        frame ??= afterNextFrame().then(() => {
          frame = null;
          listener();
        });
      });
    },
  };
}
