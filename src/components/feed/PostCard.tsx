import { findBoard } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PostMeta } from '@/components/shared/PostMeta';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { selectOpenedIds } from '@/lib/feed/opened-slice';
import type { FilterReason } from '@/lib/feed/post-filter';
import { formatTimeAgo, joinMeta } from '@/lib/i18n/format';
import { siteLabel } from '@/lib/i18n/site-label';
import { useAppSelector } from '@/lib/store/hooks';
import { themedStyles } from '@/theme/use-theme';

import { Thumbnail } from './Thumbnail';

interface PostCardProps {
  post: FeedItem;
  now: number;
  /** For a list that mixes sites. */
  namesSite: boolean;
  /** Set on a post that a filter caught and the person revealed. */
  caughtBy?: FilterReason;
  onOpen: (post: FeedItem) => void;
  onMenu: (post: FeedItem) => void;
}

// Beyond this a picture beside the title would leave it a few letters a line.
const SIDE_BY_SIDE_ZOOM = 2;

export const PostCard = memo(function PostCard({
  post,
  now,
  namesSite,
  caughtBy,
  onOpen,
  onMenu,
}: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpened = useAppSelector((state) => selectOpenedIds(state).has(post.id));
  const isDimmed = isOpened || post.ended;
  const board = findBoard(post.boardId);
  return (
    <View style={styles.row}>
      <Card
        dense
        accessibilityHint={isOpened ? t('feed.opened') : undefined}
        onPress={() => onOpen(post)}
        onLongPress={() => onMenu(post)}
        style={styles.card}
      >
        <View style={styles.words}>
          <AppText
            weight={isDimmed ? 'regular' : 'semibold'}
            color={isDimmed ? 'muted' : 'text'}
            style={post.ended && styles.ended}
          >
            {post.title}
          </AppText>
          <PostMeta
            post={post}
            note={joinMeta(namesSite && board && siteLabel(board.siteId), formatTimeAgo(post.postedAt, now))}
            tags={
              <>
                {post.ended && <Tag label={t('common.ended')} />}
                {caughtBy && (
                  <Tag
                    tone={caughtBy === 'adult' ? 'danger' : 'warning'}
                    label={t(`feed.marks.${caughtBy}`)}
                  />
                )}
              </>
            }
          />
        </View>
        {board && <Thumbnail post={post} referer={board.url} />}
      </Card>
      <Touchable
        aria-label={t('feed.menu.open')}
        accessibilityHint={post.title}
        onPress={() => onMenu(post)}
        style={styles.menu}
      >
        <Icon name="ellipsis-vertical" size={16} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles(({ space, zoom }) => {
  const isStacked = zoom.content > SIDE_BY_SIDE_ZOOM;
  return {
    row: { marginBottom: space.small, justifyContent: 'center' },
    card: {
      flexDirection: isStacked ? 'column-reverse' : 'row',
      alignItems: isStacked ? 'stretch' : 'center',
      gap: space.small + space.hair,
      paddingLeft: space.large,
      paddingRight: space.vast - space.hair,
    },
    words: { flex: isStacked ? undefined : 1, gap: space.tiny + space.hair },
    ended: { textDecorationLine: 'line-through' },
    menu: {
      position: 'absolute',
      right: 0,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: space.small - 1,
    },
  };
});
