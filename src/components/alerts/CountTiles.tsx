import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { selectAlertHistory, selectUnreadAlertCount } from '@/lib/alerts/alerts-slice';
import { formatCount } from '@/lib/i18n/format';
import { selectActiveRuleCount } from '@/lib/rules/rules-slice';
import { useAppSelector } from '@/lib/store/hooks';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

const TILES = ['active', 'today', 'unread'] as const;

export function CountTiles({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const history = useAppSelector(selectAlertHistory);
  const midnight = new Date(now).setHours(0, 0, 0, 0);
  const counts = {
    active: useAppSelector(selectActiveRuleCount),
    today: useMemo(
      () => history.filter(({ receivedAt }) => Date.parse(receivedAt) >= midnight).length,
      [history, midnight],
    ),
    unread: useAppSelector(selectUnreadAlertCount),
  };

  return (
    <View style={styles.tiles}>
      {TILES.map((tile) => {
        const [count, label] = [formatCount(counts[tile]), t(`alerts.tiles.${tile}`)];
        return (
          <View key={tile} accessible role="group" aria-label={`${label} ${count}`} style={styles.tile}>
            <AppText size="title" weight="bold" color="onHeader" chrome centered>
              {count}
            </AppText>
            <AppText size="micro" color="onHeader" chrome centered>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  tiles: { flexDirection: 'row', gap: space.small },
  tile: { flex: 1, padding: space.small, borderRadius: RADIUS.field, backgroundColor: colors.headerTile },
}));
