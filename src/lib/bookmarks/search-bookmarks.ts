import { foldText } from '@kkachi/contract/fold';

import type { Bookmark } from './bookmark';

// Folding thousands of titles again for every letter typed would make the field lag.
const foldedTitles = new WeakMap<Bookmark, string>();

function foldedTitle(bookmark: Bookmark): string {
  const folded = foldedTitles.get(bookmark) ?? foldText(bookmark.title);
  foldedTitles.set(bookmark, folded);
  return folded;
}

/** The bookmarks whose title holds every word of the query. */
export function searchBookmarks(bookmarks: readonly Bookmark[], query: string): readonly Bookmark[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return bookmarks;
  return bookmarks.filter((bookmark) => words.every((word) => foldedTitle(bookmark).includes(word)));
}
