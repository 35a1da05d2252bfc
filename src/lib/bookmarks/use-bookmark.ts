import type { PostLink } from '@/lib/post/post-link';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { bookmarkAdded, bookmarkRemoved, selectBookmarkedIds } from './bookmarks-slice';

interface BookmarkControl {
  isBookmarked: boolean;
  toggle: () => void;
}

export function useBookmark({ postId, boardId, title, url }: PostLink): BookmarkControl {
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector((state) => selectBookmarkedIds(state).has(postId));

  function toggle(): void {
    if (isBookmarked) dispatch(bookmarkRemoved({ postId }));
    else dispatch(bookmarkAdded({ postId, boardId, title, url, savedAt: new Date().toISOString() }));
  }

  return { isBookmarked, toggle };
}
