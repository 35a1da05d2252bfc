import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useReducer, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useSetSheetStage } from './SheetHost';

interface ModalProps extends Pick<BottomSheetModalProps, 'onAnimate' | 'onChange' | 'onDismiss'> {
  ref: RefObject<BottomSheetModal | null>;
}

/**
 * Drives the library's modal from a flag. Dismissing one that is not drawn yet would block it for good,
 * and presenting one that is still sliding away does nothing, so each waits for its turn.
 */
export function useSheetModal(isOpen: boolean, onClose: () => void): ModalProps {
  const ref = useRef<BottomSheetModal>(null);
  const phase = useRef<'closed' | 'open' | 'closing'>('closed');
  const isDrawn = useRef(false);
  const [closings, countClosing] = useReducer((count: number) => count + 1, 0);
  const setStage = useSetSheetStage();

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    setStage('arriving');
    return () => setStage('closed');
  }, [isOpen, setStage]);

  useEffect(() => {
    if (isOpen && phase.current === 'closed') {
      phase.current = 'open';
      isDrawn.current = false;
      // A phone's keyboard would cover the sheet.
      Keyboard.dismiss();
      ref.current?.present();
    } else if (!isOpen && phase.current === 'open') {
      phase.current = 'closing';
      if (isDrawn.current) ref.current?.dismiss();
    }
  }, [isOpen, closings]);

  function onMove(index: number): void {
    if (index < 0) return;
    isDrawn.current = true;
    if (phase.current === 'closing') ref.current?.dismiss();
  }

  return {
    ref,
    onAnimate: (_from, to) => onMove(to),
    // With reduced motion, there is no animation to hear of.
    onChange: onMove,
    onDismiss() {
      const wasSwipedAway = phase.current === 'open';
      phase.current = 'closed';
      if (wasSwipedAway) onClose();
      else countClosing();
    },
  };
}
