import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import type { FilteredPosts } from '@/lib/feed/use-filtered-posts';
import { themedStyles, useTheme } from '@/theme/use-theme';

interface FeedToolbarProps {
  /** Stands where the chip would, when nothing is hidden. */
  title: string;
  filtered: FilteredPosts;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The "N hidden" chip, and a way to refresh for those who cannot pull. */
export function FeedToolbar({ title, filtered, isRefreshing, onRefresh }: FeedToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { caught, isRevealed, toggleRevealed } = filtered;
  return (
    <View style={styles.bar}>
      {caught.size === 0 && <SectionTitle title={title} />}
      {caught.size > 0 && (
        <Chip
          icon={isRevealed ? 'eye-outline' : 'eye-off-outline'}
          label={t(isRevealed ? 'feed.hideAgain' : 'feed.hidden', { count: caught.size })}
          accessibilityHint={isRevealed ? undefined : t('feed.hiddenHint')}
          onPress={toggleRevealed}
        />
      )}
      <Touchable aria-busy={isRefreshing} onPress={() => onRefresh()} style={styles.refresh}>
        {isRefreshing ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon name="refresh" size="label" />
        )}
        <AppText size="caption" weight="semibold" color="muted">
          {t('feed.refresh')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.medium,
    paddingVertical: space.hair,
  },
  refresh: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    marginLeft: 'auto',
    paddingTop: space.tiny,
  },
}));
