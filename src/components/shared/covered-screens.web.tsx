import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';

/**
 * Under any other presentation the web stack gives a covered screen `display: none`. Its list then
 * measures every row as empty, loses its place, and pages on to the end.
 */
export const COVERING_PRESENTATION = 'transparentModal';

const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
// Unlike `visibility` it is not inherited, so switching it restyles one element and not the whole screen.
const COVERED = {
  ...SHOWN,
  contentVisibility: 'var(--covered-screens, hidden)' as CSSProperties['contentVisibility'],
};

/** Keeps a covered screen out of sight and of the keyboard's reach, but laid out. */
export function HiddenWhileCovered({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? SHOWN : COVERED}>{children}</div>;
}

/** For a swipe that uncovers the screen beneath. */
export function revealCoveredScreens(isShown: boolean): void {
  document.body.style.setProperty('--covered-screens', isShown ? 'visible' : null);
}
