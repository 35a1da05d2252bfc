import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';

import type { FocusTrapProps } from './FocusTrap';

/** Takes the keyboard's focus, keeps Tab inside, and gives the focus back when it goes. */
export function FocusTrap({ onEscape, children }: FocusTrapProps): ReactNode {
  const box = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    box.current?.focus({ preventScroll: true });
    return () => {
      // Unless a screen or dialog that opened meanwhile has taken it.
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, []);

  function handleKey(event: KeyboardEvent<HTMLDivElement>): void {
    if (event.key === 'Escape') onEscape();
    if (event.key !== 'Tab') return;
    const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"], input')];
    if (event.shiftKey) stops.reverse();
    stops[(stops.indexOf(event.target as HTMLElement) + 1) % stops.length]?.focus();
    event.preventDefault();
  }

  return (
    <div ref={box} tabIndex={-1} onKeyDown={handleKey} style={{ outline: 'none' }}>
      {children}
    </div>
  );
}
