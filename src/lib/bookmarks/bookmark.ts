import { z } from 'zod';

export const bookmarkSchema = z.object({
  postId: z.string(),
  boardId: z.string(),
  title: z.string(),
  url: z.string(),
  savedAt: z.string(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export function newestFirst(bookmarks: readonly Bookmark[]): Bookmark[] {
  return bookmarks
    .map((bookmark) => ({ bookmark, time: Date.parse(bookmark.savedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ bookmark }) => bookmark);
}

/** Puts a bookmark where its time belongs, so that Undo returns it to its old place. */
export function withBookmark(bookmarks: readonly Bookmark[], added: Bookmark): Bookmark[] {
  const list = bookmarks.filter(({ postId }) => postId !== added.postId);
  const time = Date.parse(added.savedAt);
  const firstOlder = list.findIndex(({ savedAt }) => Date.parse(savedAt) <= time);
  list.splice(firstOlder === -1 ? list.length : firstOlder, 0, added);
  return list;
}
