import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SiteBadge } from '@/components/shared/SiteBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { TintedSquare } from '@/components/ui/TintedSquare';
import { Touchable } from '@/components/ui/Touchable';
import type { Bookmark } from '@/lib/bookmarks/bookmark';
import { formatTimeAgo, joinMeta } from '@/lib/i18n/format';
import { describeSource, siteIdOf } from '@/lib/post/describe-source';
import { themedStyles, useTheme } from '@/theme/use-theme';

interface BookmarkRowProps {
  bookmark: Bookmark;
  now: number;
  onOpen: (bookmark: Bookmark) => void;
  onRemove: (bookmark: Bookmark) => void;
}

export const BookmarkRow = memo(function BookmarkRow({
  bookmark,
  now,
  onOpen,
  onRemove,
}: BookmarkRowProps): ReactNode {
  const { t } = useTranslation();
  const { crowded } = useTheme();
  const styles = useStyles();
  const siteId = siteIdOf(bookmark);
  return (
    <View style={styles.row}>
      <SwipeToRemove itemId={bookmark.postId} onRemove={() => onRemove(bookmark)}>
        <Card style={styles.card}>
          <Touchable onPress={() => onOpen(bookmark)} style={styles.post}>
            {!crowded &&
              (siteId ? (
                <SiteBadge siteId={siteId} size={40} />
              ) : (
                <TintedSquare icon="globe-outline" tone="muted" />
              ))}
            <View style={styles.words}>
              <AppText weight="semibold" numberOfLines={crowded ? 5 : 3}>
                {bookmark.title}
              </AppText>
              <AppText size="caption" color="muted">
                {joinMeta(describeSource(bookmark), formatTimeAgo(bookmark.savedAt, now))}
              </AppText>
            </View>
          </Touchable>
          <IconButton
            icon="bookmark"
            color="brand"
            label={t('bookmarks.remove', { title: bookmark.title })}
            onPress={() => onRemove(bookmark)}
          />
        </Card>
      </SwipeToRemove>
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({
  row: { paddingBottom: space.small },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.tiny },
  post: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.medium,
    paddingLeft: space.medium,
  },
  words: { flex: 1, gap: space.tiny },
}));
