import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { selectUnreadAlertCount } from '@/lib/alerts/alerts-slice';
import { useAppSelector } from '@/lib/store/hooks';
import { useShownAhead } from '@/lib/use-shown-ahead';
import { CONTENT_MAX_WIDTH, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

interface Tab {
  route: string;
  name: 'boards' | 'alerts' | 'bookmarks' | 'settings';
  icon: IconName;
  selectedIcon: IconName;
}

interface TabButtonProps extends Tab {
  isSelected: boolean;
  count: number;
  onSelect: (route: string) => void;
}

const TABS: Tab[] = [
  { route: 'index', name: 'boards', icon: 'albums-outline', selectedIcon: 'albums' },
  { route: 'alerts', name: 'alerts', icon: 'notifications-outline', selectedIcon: 'notifications' },
  { route: 'bookmarks', name: 'bookmarks', icon: 'bookmark-outline', selectedIcon: 'bookmark' },
  { route: 'settings', name: 'settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const unreadAlerts = useAppSelector(selectUnreadAlertCount);
  const [selected, select] = useShownAhead<string>(state.routes[state.index]!.name, navigation.navigate);
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.route}
          {...tab}
          isSelected={selected === tab.route}
          count={tab.name === 'alerts' ? unreadAlerts : 0}
          onSelect={select}
        />
      ))}
    </View>
  );
}

const TabButton = memo(function TabButton({
  route,
  name,
  icon,
  selectedIcon,
  isSelected,
  count,
  onSelect,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'muted';
  const tab = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('common.tabs.withUnread', { tab, count }) : tab}
      onPress={() => onSelect(route)}
      style={styles.tab}
    >
      <Icon name={isSelected ? selectedIcon : icon} color={color} size={24} />
      <AppText size="micro" weight="semibold" color={color} numberOfLines={1} chrome>
        {tab}
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText size="micro" weight="bold" color="onBadge" chrome>
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors, space, type }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: CONTENT_MAX_WIDTH / TABS.length,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  badge: {
    position: 'absolute',
    top: space.tiny,
    left: '54%',
    minWidth: type('micro', 'chrome').lineHeight + 2,
    alignItems: 'center',
    paddingHorizontal: space.tiny,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.badge,
  },
}));
