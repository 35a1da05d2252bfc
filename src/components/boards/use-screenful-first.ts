import type { Board } from '@kkachi/contract/catalogue';
import { startTransition, useEffect, useMemo, useState } from 'react';

const SCREENFUL = 12;

/** For a list that cannot recycle its rows: the boards in sight now, and the rest once those are drawn. */
export function useScreenfulFirst(boards: Board[]): Board[] {
  const [isWhole, setIsWhole] = useState(boards.length <= SCREENFUL);
  useEffect(() => startTransition(() => setIsWhole(true)), []);
  return useMemo(() => (isWhole ? boards : boards.slice(0, SCREENFUL)), [boards, isWhole]);
}
