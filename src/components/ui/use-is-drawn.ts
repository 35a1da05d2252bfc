import { useDeferredValue } from 'react';

/** False for a component's first frame, so that a tap is answered before its heavy parts are built. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
