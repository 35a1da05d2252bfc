import type { FeedItem } from '@kkachi/contract/feed';
import { useCallback, useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageScroll } from '@/components/ui/Page';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useContentStyle } from '@/components/ui/use-content-style';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { PostList, type PostListProps } from './PostList';
import { PostMenu, type PostMenuHandle } from './PostMenu';
import { TroubleNotice, TroubleState } from './TroubleNotice';
import { useRefreshControl } from './use-refresh-control';

interface FeedBodyProps extends Pick<PostListProps, 'handle' | 'lastSeen'> {
  /** The feed's posts in another order. */
  items?: FeedItem[];
  /** Shown above the posts, unless the feed itself is in trouble. */
  notice?: ReactNode;
  empty: ComponentProps<typeof EmptyState>;
}

/** All that is under a feed's header, whatever state the feed is in. */
export function FeedBody({
  handle,
  items = handle.feed.items,
  lastSeen,
  notice,
  empty,
}: FeedBodyProps): ReactNode {
  const { t } = useTranslation();
  const { crowded } = useTheme();
  const styles = useStyles();
  const { paddingHorizontal } = useContentStyle();
  const { source, feed, refresh } = handle;
  const { trouble } = feed.refresh;
  const refreshControl = useRefreshControl(refresh);
  const menu = useRef<PostMenuHandle>(null);
  const openMenu = useCallback((post: FeedItem) => menu.current?.open(post), []);

  if (items.length === 0) {
    return (
      <PageScroll refreshControl={refreshControl}>
        {trouble && <TroubleState trouble={trouble} source={source} onRetry={refresh} />}
        {!trouble &&
          (feed.page === 0 ? <SkeletonRows label={t('common.loading')} /> : <EmptyState {...empty} />)}
      </PageScroll>
    );
  }

  const banner = trouble ? (
    <TroubleNotice trouble={trouble} detail={t('feed.trouble.overPosts')} onRetry={refresh} />
  ) : (
    notice
  );
  // With large text a fixed banner would leave no room for the posts, so there it scrolls away.
  const isFixed = trouble !== null && !crowded;
  return (
    <>
      {isFixed && <View style={[styles.banner, styles.fixed, { paddingHorizontal }]}>{banner}</View>}
      <PostList
        handle={handle}
        items={items}
        lastSeen={lastSeen}
        notices={!isFixed && banner && <View style={styles.banner}>{banner}</View>}
        refreshControl={refreshControl}
        onMenu={openMenu}
      />
      <PostMenu ref={menu} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  banner: { paddingTop: space.medium },
  fixed: { paddingBottom: space.tiny },
}));
