import type { Board } from '@kkachi/contract/catalogue';

import { useIsDrawn } from '@/lib/use-is-drawn';

const SCREENFUL = 12;

/** For a list that cannot recycle its rows: the boards in sight now, and the rest a frame later. */
export function useScreenfulFirst(boards: Board[]): Board[] {
  return useIsDrawn() || boards.length <= SCREENFUL ? boards : boards.slice(0, SCREENFUL);
}
