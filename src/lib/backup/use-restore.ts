import { useState } from 'react';

import { afterNextFrame } from '@/lib/after-next-frame';
import { report } from '@/lib/report';
import { useAppDispatch } from '@/lib/store/hooks';

import { files } from './files';
import type { LeftOut, RestoreMode } from './plan-restore';
import { readBackup, type BackupReading } from './read-backup';
import { restoreBackup } from './restore-backup';

export type RestoreStep =
  BackupReading | { kind: 'unreadable' | 'unsaved' } | { kind: 'partial'; leftOut: LeftOut };

export interface Restore {
  /** What the person is being asked or told; null when nothing is. */
  step: RestoreStep | null;
  /** The choice that is being carried out. */
  busyWith: RestoreMode | null;
  pickFile: () => Promise<void>;
  choose: (mode: RestoreMode) => Promise<void>;
  dismiss: () => void;
}

export function useRestore(onRestoredWhole: () => void): Restore {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const [busyWith, setBusyWith] = useState<RestoreMode | null>(null);

  async function pickFile(): Promise<void> {
    try {
      setStep(await files.pick(readBackup));
    } catch (error) {
      report('Could not open the backup', error);
      setStep({ kind: 'unreadable' });
    }
  }

  async function choose(mode: RestoreMode): Promise<void> {
    if (step?.kind !== 'valid' || busyWith) return;
    setBusyWith(mode);
    await afterNextFrame();
    try {
      const leftOut = await dispatch(restoreBackup(step.backup, mode));
      const isWhole = Object.values(leftOut).flat().length === 0;
      setStep(isWhole ? null : { kind: 'partial', leftOut });
      if (isWhole) onRestoredWhole();
    } catch (error) {
      report('Could not restore', error);
      setStep({ kind: 'unsaved' });
    }
    setBusyWith(null);
  }

  function dismiss(): void {
    // Too late to cancel: closing the dialog would only make it look so.
    if (!busyWith) setStep(null);
  }

  return { step, busyWith, pickFile, choose, dismiss };
}
