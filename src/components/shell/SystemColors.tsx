import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { reportAs } from '@/lib/report';
import { useSetting } from '@/lib/settings/use-setting';
import { applySchemeToSystem } from '@/theme/system-scheme';
import { useTheme } from '@/theme/use-theme';

/** Carries the theme to what the system draws: its bars, pickers, and the ground behind every screen. */
export function SystemColors(): ReactNode {
  const [choice] = useSetting('theme');
  const { page } = useTheme().colors;

  useEffect(() => applySchemeToSystem(choice), [choice]);
  useEffect(() => {
    setBackgroundColorAsync(page).catch(reportAs('Could not set the background'));
  }, [page]);

  // The header under the status bar is dark in both themes.
  return <StatusBar style="light" />;
}
