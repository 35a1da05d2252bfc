import type { FeedItem } from '@kkachi/contract/feed';
import { latestPostId } from '@kkachi/contract/latest-post';

/** Whether a board gets a dot. `shown` is its feed, if that was open lately. */
export function hasUnread(
  lastSeenId: string | null,
  latestId: string | null,
  shown: readonly FeedItem[] = [],
): boolean {
  if (latestId === null || latestId === lastSeenId) return false;
  // The relay can name an older post than the one seen: its status lags, or that post was deleted.
  const both = shown.filter(({ id }) => id === lastSeenId || id === latestId);
  return both.length < 2 || latestPostId(both) === latestId;
}
