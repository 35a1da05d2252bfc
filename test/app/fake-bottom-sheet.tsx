import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

interface ModalProps extends Pick<BottomSheetModalProps, 'onChange' | 'onDismiss'> {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

const ShowSheet = createContext<(sheet: ReactNode) => void>(() => {
  throw new Error('A sheet needs a BottomSheetModalProvider');
});

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [sheet, showSheet] = useState<ReactNode>(null);
  return (
    <ShowSheet value={showSheet}>
      {children}
      {sheet}
    </ShowSheet>
  );
}

/** Shows only while presented, and above the screens. The library's own mock shows a closed sheet too. */
export function BottomSheetModal({ ref, children, onChange, onDismiss }: ModalProps) {
  const showSheet = useContext(ShowSheet);
  const [isPresented, setPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present() {
      setPresented(true);
      onChange?.(0, 0, 0);
    },
    dismiss() {
      if (!isPresented) throw new Error('Dismissing a sheet that is not presented blocks it for good');
      setPresented(false);
      onDismiss?.();
    },
  }));

  useLayoutEffect(() => {
    if (!isPresented) return undefined;
    showSheet(children);
    return () => showSheet(null);
  }, [isPresented, children, showSheet]);
  return null;
}
