import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement } from 'react';

/**
 * Under any other presentation the web stack gives a covered screen `display: none`. Its list then
 * measures every row as empty, loses its place, and pages on to the end.
 */
export const COVERING_PRESENTATION = 'transparentModal';

const HIDDEN_UNLESS_REVEALED = 'var(--covered-screens, hidden)' as CSSProperties['visibility'];

/** Keeps a covered screen out of sight and of the keyboard's reach, but laid out. */
export function hideWhileCovered({ children }: { children: ReactElement }): ReactElement {
  return <ShownWhileFocused>{children}</ShownWhileFocused>;
}

function ShownWhileFocused({ children }: { children: ReactElement }): ReactElement {
  return (
    <div
      style={{
        display: 'contents',
        visibility: useIsFocused() ? undefined : HIDDEN_UNLESS_REVEALED,
      }}
    >
      {children}
    </div>
  );
}

/** For a swipe that uncovers the screen beneath. */
export function revealCoveredScreens(isShown: boolean): void {
  document.body.style.setProperty('--covered-screens', isShown ? 'visible' : null);
}
