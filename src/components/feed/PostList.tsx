import type { FeedItem } from '@kkachi/contract/feed';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type RefreshControlProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PageList } from '@/components/ui/PageList';
import { hasHeldPosts } from '@/lib/feed/feed';
import { listIdOf } from '@/lib/feed/feed-source';
import { findFirstOldPost } from '@/lib/feed/last-visit';
import type { FeedHandle } from '@/lib/feed/use-feed';
import { useFilteredPosts } from '@/lib/feed/use-filtered-posts';
import { usePaging } from '@/lib/feed/use-paging';
import { openPost } from '@/lib/post/open-post';
import { useAppDispatch } from '@/lib/store/hooks';
import { useNow } from '@/lib/use-now';
import { themedStyles } from '@/theme/use-theme';

import { FeedFooter, FeedNote } from './FeedFooter';
import { FeedToolbar } from './FeedToolbar';
import { NewPostsLine } from './NewPostsLine';
import { PostCard } from './PostCard';
import { useListPlace, type FeedRow } from './use-list-place';

export interface PostListProps {
  handle: FeedHandle;
  /** The feed's posts, in the order to show them. */
  items: FeedItem[];
  /** The latest post of the visit before. */
  lastSeen?: FeedItem;
  /** Above the posts, scrolling with them. */
  notices?: ReactNode;
  refreshControl: ReactElement<RefreshControlProps>;
  onMenu: (post: FeedItem) => void;
}

export function PostList({
  handle,
  items,
  lastSeen,
  notices,
  refreshControl,
  onMenu,
}: PostListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useNow();
  const list = useRef<FlashListRef<FeedRow>>(null);
  const { source, feed, refresh } = handle;

  const filtered = useFilteredPosts(listIdOf(source), items);
  const { posts, caught } = filtered;
  const rows = useMemo((): FeedRow[] => ['toolbar', ...posts], [posts]);
  const firstOldId = useMemo(() => lastSeen && findFirstOldPost(posts, lastSeen), [posts, lastSeen]);
  const paging = usePaging(handle, posts.length);
  const placeProps = useListPlace(handle, rows);
  const open = useCallback((post: FeedItem) => dispatch(openPost({ ...post, postId: post.id })), [dispatch]);

  function renderRow({ item }: { item: FeedRow }): ReactElement {
    return item === 'toolbar' ? (
      <>
        {notices}
        <FeedToolbar
          title={t(`feed.heading.${source.kind}`)}
          filtered={filtered}
          isRefreshing={feed.refresh.isRunning}
          onRefresh={() => void refresh()}
        />
      </>
    ) : (
      <>
        {item.id === firstOldId && <NewPostsLine />}
        <PostCard
          post={item}
          now={now}
          namesSite={source.kind === 'deals'}
          caughtBy={caught.get(item.id)}
          onOpen={open}
          onMenu={onMenu}
        />
      </>
    );
  }

  return (
    <View style={styles.frame}>
      <PageList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (row === 'toolbar' ? row : row.id)}
        getItemType={(row) => (row === 'toolbar' ? row : 'post')}
        onEndReached={paging.onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        contentContainerStyle={styles.rows}
        ListFooterComponent={
          <>
            {posts.length === 0 && <FeedNote text={t('feed.allHidden')} />}
            <FeedFooter handle={handle} paging={paging} />
          </>
        }
        {...placeProps}
      />
      {hasHeldPosts(feed) && (
        <Button
          icon="arrow-up"
          label={t('feed.newPosts')}
          onPress={() => list.current?.scrollToTop({ animated: false })}
          style={styles.newPosts}
          chrome
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  frame: { flex: 1 },
  rows: { paddingTop: 0 },
  newPosts: { position: 'absolute', top: space.medium, alignSelf: 'center' },
}));
