import { useCallback, useState } from 'react';

import { afterNextFrame } from './after-next-frame';

/** For a control whose choice starts long work: it shows the choice a frame before it passes it on. */
export function useShownAhead<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [ahead, setAhead] = useState<Value | null>(null);

  const choose = useCallback(
    (next: Value) => {
      setAhead(next);
      void afterNextFrame().then(() => {
        onChange(next);
        setAhead((latest) => (latest === next ? null : latest));
      });
    },
    [onChange],
  );

  return [ahead ?? value, choose];
}
