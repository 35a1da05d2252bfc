import { useEffect, useRef } from 'react';

import type { Load } from './feed';

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 30_000;

/** Tries a failed load again, ever less often, so that its notice clears with nobody's help. */
export function useRetry(load: Load, retry: () => Promise<void>, isActive: boolean): void {
  const retries = useRef(0);
  useEffect(() => {
    if (load.trouble === null) retries.current = 0;
    if (load.trouble === null || load.isRunning || !isActive) return undefined;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** retries.current, LONGEST_WAIT_MS);
    const timer = setTimeout(() => {
      retries.current += 1;
      void retry();
    }, wait);
    return () => clearTimeout(timer);
  }, [load, retry, isActive]);
}
