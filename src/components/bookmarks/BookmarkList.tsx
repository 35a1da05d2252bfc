import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { keyByPlace } from '@/components/shared/key-by-place';
import { useToast } from '@/components/ui/Toast';
import { useContentStyle } from '@/components/ui/use-content-style';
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

export function BookmarkList({ bookmarks, query }: BookmarkListProps): ReactNode {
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
    <FlashList
      ref={list}
      data={bookmarks}
      keyExtractor={keyByPlace}
      renderItem={({ item }) => <BookmarkRow bookmark={item} now={now} onOpen={open} onRemove={remove} />}
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
