import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HiddenWhileCovered } from '@/components/shared/covered-screens';
import { TabBar } from '@/components/shell/TabBar';
import { ThemeOnFocus } from '@/components/shell/ThemeOnFocus';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ThemeOnFocus routeKey={route.key}>
          <HiddenWhileCovered>{children}</HiddenWhileCovered>
        </ThemeOnFocus>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
