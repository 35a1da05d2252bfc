// What to keep when a list shows a post that is already stored.
import { foldText } from '@kkachi/contract/fold';

import type { listings, posts } from '../db/schema';
import { isCutFrom } from '../sites/complete-titles';
import { TIME_PRECISIONS, type ListedPost } from '../sites/listed-post';

export type PostRow = typeof posts.$inferSelect;
export type ListingRow = typeof listings.$inferSelect;
export type PostTime = Pick<PostRow, 'postedAt' | 'timePrecision'>;
export type ListingFacts = Omit<ListingRow, 'postKey' | 'boardKey' | 'judged'>;

const LARGEST_COUNT = 2 ** 31 - 1;

/** No post is newer than the first sight of it, whatever a site's clock says. */
export function timeOf({ postedAt, timePrecision }: ListedPost, now: number): PostTime {
  return { postedAt: new Date(Math.min(Date.parse(postedAt), now)), timePrecision };
}

/** A finer time wins. Of two equally fine the earlier does, so a bumped post gets no new 24 hours. */
export function isBetterTime(seen: PostTime, stored: PostTime): boolean {
  const finerBy = TIME_PRECISIONS.indexOf(stored.timePrecision) - TIME_PRECISIONS.indexOf(seen.timePrecision);
  return finerBy > 0 || (finerBy === 0 && seen.postedAt < stored.postedAt);
}

function toStorableCount(count: number): number {
  return Math.max(-LARGEST_COUNT, Math.min(count, LARGEST_COUNT));
}

export function mergeListing(seen: ListedPost, stored?: ListingFacts): ListingFacts {
  const isKnownWhole = seen.titleCut && stored?.titleCut === false && isCutFrom(seen.title, stored.title);
  const whole = isKnownWhole ? stored : undefined;
  const { title, titleCut } = whole ?? seen;
  // A mark may have stood in the part of the title that was cut.
  const isMarked = (mark: 'adult' | 'ended' | 'spoiler'): boolean => seen[mark] || (whole?.[mark] ?? false);
  return {
    title,
    titleCut,
    foldedTitle: foldText(title),
    url: seen.url,
    author: seen.author,
    upvotes: toStorableCount(seen.upvotes),
    comments: toStorableCount(seen.comments),
    thumbnailUrl: seen.thumbnailUrl,
    adult: isMarked('adult'),
    ended: isMarked('ended'),
    spoiler: isMarked('spoiler'),
  };
}
