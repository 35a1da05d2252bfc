import { useEffect, useRef, type ReactNode } from 'react';

import type { FocusTrapProps } from './FocusTrap';

function moveFocus(box: HTMLElement, event: KeyboardEvent): void {
  const stops = [...box.querySelectorAll<HTMLElement>('[tabindex="0"], input')];
  if (event.shiftKey) stops.reverse();
  stops[(stops.indexOf(event.target as HTMLElement) + 1) % stops.length]?.focus();
  event.preventDefault();
}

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

  useEffect(() => {
    function handleKey(event: KeyboardEvent): void {
      // The focus falls to the body when the row that had it is replaced.
      const isOurs = event.target === document.body || box.current?.contains(event.target as Node);
      if (!isOurs || !box.current) return;
      if (event.key === 'Escape') onEscape();
      if (event.key === 'Tab') moveFocus(box.current, event);
    }
    document.addEventListener('keydown', handleKey);
    return () => document.removeEventListener('keydown', handleKey);
  }, [onEscape]);

  return (
    <div ref={box} tabIndex={-1} style={{ outline: 'none' }}>
      {children}
    </div>
  );
}
