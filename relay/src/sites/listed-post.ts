import type { FeedItem } from '@kkachi/contract/feed';

/** How closely a list states when a post was written, finest first. */
export const TIME_PRECISIONS = ['exact', 'minute', 'hour', 'day'] as const;
export type TimePrecision = (typeof TIME_PRECISIONS)[number];

export interface ListedPost extends FeedItem {
  /** At `day`, `postedAt` is the earlier of the time of reading and that day's end. */
  timePrecision: TimePrecision;
  /** The site shortened the title, so it must not replace a whole one. */
  titleCut: boolean;
}

export function toFeedItem({ timePrecision: _precision, titleCut: _cut, ...item }: ListedPost): FeedItem {
  return item;
}
