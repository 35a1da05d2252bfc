import { useNavigationState } from 'expo-router/react-navigation';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/theme/use-theme';

const SETTLING_MS = 700;

/** A hidden tab keeps its old look until the new one has settled, so that a slider's step redraws one tab, not four. */
export function ThemeOnFocus({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const theme = useTheme();
  // The chosen tab counts even under a post, since a back swipe uncovers it.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [kept, keep] = useState(theme);
  if (isChosen && kept !== theme) keep(theme);

  useEffect(() => {
    if (kept === theme) return undefined;
    const timer = setTimeout(() => startTransition(() => keep(theme)), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [kept, theme]);

  return <ThemeContext value={kept}>{children}</ThemeContext>;
}
