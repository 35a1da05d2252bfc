import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { ThemeOnFocus } from '@/components/shell/ThemeOnFocus';
import { selectUnreadAlertCount } from '@/lib/alerts/alerts-slice';
import { useAppSelector } from '@/lib/store/hooks';

export default function TabsLayout(): ReactNode {
  const unreadAlerts = useAppSelector(selectUnreadAlertCount);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <ThemeOnFocus routeKey={route.key}>{children}</ThemeOnFocus>}
      tabBar={(props) => <TabBar {...props} unreadAlerts={unreadAlerts} />}
    />
  );
}
