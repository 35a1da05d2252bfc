import type { ReactNode } from 'react';

import { useIsDrawn } from './use-is-drawn';

/** Holds back a new screen's heavy part, so that the tap which opened the screen is answered first. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsDrawn() && children;
}
