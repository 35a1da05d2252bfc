import type { ReactNode } from 'react';

export interface FocusTrapProps {
  onEscape: () => void;
  children: ReactNode;
}

/** Only the web variant has a keyboard's focus to hold. */
export function FocusTrap({ children }: FocusTrapProps): ReactNode {
  return children;
}
