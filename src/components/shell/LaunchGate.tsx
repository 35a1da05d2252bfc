import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { RestoreHost } from '@/components/backup/RestoreHost';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { selectStorageStatus } from '@/lib/store/storage-slice';
import { FONT_FILES } from '@/theme/font-files';

import { SlowStorage, UnreadableStorage } from './StorageTrouble';

const PATIENCE_MS = 5000;

/** Keeps the splash up until the stored theme is known, so that a dark app never opens white. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { persistence } = useAppStore();
  const status = useAppSelector(selectStorageStatus);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isSlow, setIsSlow] = useState(false);
  const canDraw = (hasFonts || fontError !== null) && (status !== 'loading' || isSlow);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    void persistence.open().finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [persistence]);

  useEffect(() => {
    if (canDraw) hide();
  }, [canDraw]);

  if (!canDraw) return null;
  const screens = { open: children, unreadable: <UnreadableStorage />, loading: <SlowStorage /> };
  return <RestoreHost>{screens[status]}</RestoreHost>;
}
