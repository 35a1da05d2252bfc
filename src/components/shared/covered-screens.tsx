import type { ReactNode } from 'react';

/** A phone's stack keeps a covered screen laid out, so only the web variant has anything to do. */
export const COVERING_PRESENTATION: 'transparentModal' | undefined = undefined;

export function HiddenWhileCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function revealCoveredScreens(_isShown: boolean): void {}
