import type { FeedItem } from '@kkachi/contract/feed';
import { LRUCache } from 'lru-cache';

import type { ListedPost } from '../sites/listed-post';

/** About 2 MB, and several times the first pages of all boards. */
const MAX_POSTS = 10_000;

/** When posts were written, as first told. Else one dated only "today" would be brand new at every reading. */
export class KnownTimes {
  private readonly times = new LRUCache<string, number>({ max: MAX_POSTS });

  learn(items: readonly FeedItem[]): void {
    for (const { id, postedAt } of items) {
      this.times.set(id, Math.min(Date.parse(postedAt), this.times.get(id) ?? Infinity));
    }
  }

  /** A coarse time is the latest that the post can be from, so an earlier one is closer. */
  sharpen(posts: ListedPost[]): ListedPost[] {
    this.learn(posts);
    return posts.map((post) => {
      const isCoarse = post.timePrecision === 'day' || post.timePrecision === 'hour';
      return isCoarse ? { ...post, postedAt: new Date(this.times.get(post.id)!).toISOString() } : post;
    });
  }
}
