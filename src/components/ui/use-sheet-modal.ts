import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useReducer, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useSetSheetStage } from './SheetHost';

interface ModalProps extends Pick<BottomSheetModalProps, 'onChange' | 'onDismiss'> {
  ref: RefObject<BottomSheetModal | null>;
}

/**
 * Drives the library's modal from a flag. Dismissing one that is not presented would block it for good,
 * and presenting one that is still sliding away does nothing, so each waits for its turn.
 */
export function useSheetModal(isOpen: boolean, onClose: () => void): ModalProps {
  const ref = useRef<BottomSheetModal>(null);
  const phase = useRef<'closed' | 'open' | 'closing'>('closed');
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
      // A phone's keyboard would cover the sheet.
      Keyboard.dismiss();
      ref.current?.present();
    } else if (!isOpen && phase.current === 'open') {
      phase.current = 'closing';
      ref.current?.dismiss();
    }
  }, [isOpen, closings]);

  return {
    ref,
    onChange(index) {
      // A sheet that is dismissed before it has been measured opens all the same.
      if (index >= 0 && phase.current === 'closing') ref.current?.dismiss();
    },
    onDismiss() {
      const wasSwipedAway = phase.current === 'open';
      phase.current = 'closed';
      if (wasSwipedAway) onClose();
      else countClosing();
    },
  };
}
