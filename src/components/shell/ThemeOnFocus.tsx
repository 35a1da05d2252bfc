import { useNavigationState } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/theme/use-theme';

/** A hidden tab keeps its old look until it shows again, so that a step of text size redraws one tab, not four. */
export function ThemeOnFocus({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const theme = useTheme();
  // The chosen tab counts even under a post, since a back swipe uncovers it.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [kept, keep] = useState(theme);
  if (isChosen && kept !== theme) keep(theme);
  return <ThemeContext value={kept}>{children}</ThemeContext>;
}
