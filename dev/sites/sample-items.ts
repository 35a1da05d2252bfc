import type { FeedItem } from '@kkachi/contract/feed';

import { samplePosts } from './samples/sample-posts';
import { catalogueBoard, expectedItem } from './site-post';

/** A board's invented posts as feed items, newest first: the same ones that seeded stand-in sites list. */
export function sampleItems(
  boardId: string,
  { count = 40, now = new Date() }: { count?: number; now?: Date } = {},
): FeedItem[] {
  const board = catalogueBoard(boardId);
  return samplePosts(board, now, count).map((post) => expectedItem(board, post));
}
