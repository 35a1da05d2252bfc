import { useRef, type MouseEvent, type ReactNode } from 'react';

const CLICK_SLOP_PX = 10;

/** A browser ends a mouse drag with a click, which would open the row that was being swiped away. */
export function DragGuard({ children }: { children: ReactNode }): ReactNode {
  const startX = useRef(0);

  function dropClickAfterDrag(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    if (!isFromKeyboard && Math.abs(event.clientX - startX.current) > CLICK_SLOP_PX) event.stopPropagation();
  }

  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={(event) => void (startX.current = event.clientX)}
      onClickCapture={dropClickAfterDrag}
    >
      {children}
    </div>
  );
}
