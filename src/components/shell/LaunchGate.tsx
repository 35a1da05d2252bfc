import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { selectStorageStatus } from '@/lib/store/storage-slice';
import { FONT_FILES } from '@/theme/font-files';

export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { persistence } = useAppStore();
  const status = useAppSelector(selectStorageStatus);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = (hasFonts || fontError !== null) && status === 'open';

  useEffect(() => void persistence.open(), [persistence]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady ? children : null;
}
