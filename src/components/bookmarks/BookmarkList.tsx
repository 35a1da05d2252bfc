import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageList } from '@/components/ui/PageList';
import { useToast } from '@/components/ui/Toast';
import type { Bookmark } from '@/lib/bookmarks/bookmark';
import { bookmarkAdded, bookmarkRemoved } from '@/lib/bookmarks/bookmarks-slice';
import { openPost } from '@/lib/post/open-post';
import { useAppDispatch } from '@/lib/store/hooks';
import { useNow } from '@/lib/use-now';
import { themedStyles } from '@/theme/use-theme';

import { BookmarkRow } from './BookmarkRow';

interface BookmarkListProps {
  bookmarks: readonly Bookmark[];
  /** A new search starts from the top. */
  query: string;
}

/** The top margin is a row, so that the list holds it still and a new bookmark comes into view below. */
type Row = Bookmark | 'top';

export const BookmarkList = memo(function BookmarkList({ bookmarks, query }: BookmarkListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo((): Row[] => ['top', ...bookmarks], [bookmarks]);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  const open = useCallback((bookmark: Bookmark) => dispatch(openPost(bookmark)), [dispatch]);
  const remove = useCallback(
    (bookmark: Bookmark) => {
      dispatch(bookmarkRemoved(bookmark));
      showToast({
        message: t('bookmarks.removed'),
        action: { label: t('common.undo'), onPress: () => dispatch(bookmarkAdded(bookmark)) },
      });
    },
    [dispatch, showToast, t],
  );

  return (
    <PageList
      ref={list}
      data={rows}
      // With the query, or the list would chase a row to its place among the results.
      keyExtractor={(row) => (row === 'top' ? row : `${query} ${row.postId}`)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        item === 'top' ? (
          <View style={styles.top} />
        ) : (
          <BookmarkRow bookmark={item} now={now} onOpen={open} onRemove={remove} />
        )
      }
      contentContainerStyle={styles.rows}
    />
  );
});

const useStyles = themedStyles(({ space }) => ({ rows: { paddingTop: 0 }, top: { height: space.medium } }));
