import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageList } from '@/components/ui/PageList';
import { useToast } from '@/components/ui/Toast';
import type { Bookmark } from '@/lib/bookmarks/bookmark';
import { bookmarkAdded, bookmarkRemoved } from '@/lib/bookmarks/bookmarks-slice';
import { openPost } from '@/lib/post/open-post';
import { useAppDispatch } from '@/lib/store/hooks';
import { useNow } from '@/lib/use-now';

import { BookmarkRow } from './BookmarkRow';

interface BookmarkListProps {
  bookmarks: readonly Bookmark[];
  /** A new search starts from the top. */
  query: string;
}

export const BookmarkList = memo(function BookmarkList({ bookmarks, query }: BookmarkListProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const list = useRef<FlashListRef<Bookmark>>(null);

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
      data={bookmarks}
      // The list holds a key still on screen: the top, so that a new bookmark shows, and no row across searches.
      keyExtractor={({ postId }, index) => (index === 0 ? 'top' : `${query} ${postId}`)}
      renderItem={({ item }) => <BookmarkRow bookmark={item} now={now} onOpen={open} onRemove={remove} />}
    />
  );
});
