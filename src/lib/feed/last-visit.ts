import type { FeedItem } from '@kkachi/contract/feed';
import { latestPostId } from '@kkachi/contract/latest-post';

/**
 * The post above which the "new since your last visit" line goes: the one after the new posts.
 * Null when nothing is new, when all is, or on a ranked list that mixes new and old.
 */
export function findFirstOldPost(posts: readonly FeedItem[], lastSeen: FeedItem): string | null {
  const areNew = posts.map((post) => latestPostId([lastSeen, post]) !== lastSeen.id);
  const firstNew = areNew.indexOf(true);
  if (firstNew < 0) return null;
  // Older posts may be pinned above the new ones.
  const firstOld = areNew.indexOf(false, firstNew);
  return firstOld > areNew.lastIndexOf(true) ? posts[firstOld]!.id : null;
}
