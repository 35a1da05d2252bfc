import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { TextButton } from './TextButton';
import { useContentStyle } from './use-content-style';

export interface ToastContent {
  message: string;
  /** Usually Undo. */
  action?: Action;
}

type ShowToast = (toast: ToastContent) => void;

const READING_MS = 4000;
const DECIDING_MS = 8000;

// Clears the tab bar, the post's toolbar and a form's Save button at their largest.
const BAR_CLEARANCE = 64;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = useContext(ToastContext);
  if (!show) throw new Error('useToast needs a ToastHost above it');
  return show;
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, action, onDone }: ToastContent & { onDone: () => void }): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentStyle();
  return (
    <View
      role="status"
      style={[
        styles.toast,
        { left: paddingHorizontal, right: paddingHorizontal, bottom: paddingBottom + BAR_CLEARANCE },
      ]}
    >
      <AppText size="label" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, shadows }) => ({
  toast: {
    position: 'absolute',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.large,
    paddingHorizontal: space.large,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.button,
  },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: space.medium },
}));
