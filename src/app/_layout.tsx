import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { LaunchGate } from '@/components/shell/LaunchGate';
import { RootStack } from '@/components/shell/RootStack';
import { SaveWarning } from '@/components/shell/SaveWarning';
import { ScreenPreloader } from '@/components/shell/ScreenPreloader';
import { store } from '@/lib/store/store';

void preventAutoHideAsync();

// A screen opened by a link gets the tabs under it, to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders store={store}>
      <LaunchGate>
        <RootStack />
        <SaveWarning />
        <ScreenPreloader />
      </LaunchGate>
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders store={store}>
      <CrashScreen onRetry={() => void retry()} />
    </AppProviders>
  );
}
