import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { useRestore } from '@/lib/backup/use-restore';

import { RestoreDialog } from './RestoreDialog';

const StartRestoreContext = createContext<(() => void) | null>(null);

export function useStartRestore(): () => void {
  const start = useContext(StartRestoreContext);
  if (!start) throw new Error('useStartRestore needs a RestoreHost above it');
  return start;
}

/** Sits above the screens, because a restore from unreadable storage outlives the screen that began it. */
export function RestoreHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { step, busyWith, pickFile, choose, dismiss } = useRestore(() =>
    toast({ message: t('backup.restore.done') }),
  );
  return (
    <StartRestoreContext value={() => void pickFile()}>
      {children}
      {step && (
        <RestoreDialog
          step={step}
          busyWith={busyWith}
          onChoose={(mode) => void choose(mode)}
          onDismiss={dismiss}
        />
      )}
    </StartRestoreContext>
  );
}
