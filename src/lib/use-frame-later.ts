import { useEffect, useState } from 'react';

import { afterNextFrame } from './after-next-frame';

/**
 * Follows `value` once the frame that shows its change is drawn. For a list's data, in place of
 * useDeferredValue: React may abandon a deferred render, after which FlashList asks for rows it no longer has.
 */
export function useFrameLater<Value>(value: Value): Value {
  const [later, setLater] = useState(value);
  useEffect(() => {
    if (value === later) return undefined;
    let isLatest = true;
    void afterNextFrame().then(() => isLatest && setLater(value));
    return () => void (isLatest = false);
  }, [value, later]);
  return later;
}
