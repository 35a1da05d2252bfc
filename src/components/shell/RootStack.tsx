import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { postScreenProps } from '@/components/post/post-screen-props';
import { COVERING_PRESENTATION } from '@/components/shared/covered-screens';
import { startAlertSession } from '@/lib/alerts/alert-session';
import { followNotificationTaps } from '@/lib/alerts/follow-taps';
import { followAppEvents } from '@/lib/store/follow-app-events';
import { useAppStore } from '@/lib/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { StackedScreen } from './StackedScreen';
import { SystemColors } from './SystemColors';

/** The screens, and all that runs while they show. Rendered only once the store is open. */
export function RootStack(): ReactNode {
  const store = useAppStore();
  const { scheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';

  useEffect(() => followAppEvents(store), [store]);
  useEffect(() => startAlertSession(store), [store]);
  useEffect(() => followNotificationTaps(store), [store]);

  // The navigator paints its own ground between screens, white unless told otherwise.
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <SystemColors />
      <Stack
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          animation,
          presentation: COVERING_PRESENTATION,
        }}
        screenLayout={({ navigation, children }) => (
          <StackedScreen isFocused={navigation.isFocused}>{children}</StackedScreen>
        )}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="post" {...postScreenProps(animation)} />
      </Stack>
    </ThemeProvider>
  );
}
