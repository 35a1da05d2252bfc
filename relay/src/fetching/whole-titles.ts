import type { Board } from '@kkachi/contract/catalogue';

import { completeTitles } from '../sites/complete-titles';
import type { ListedPost } from '../sites/listed-post';
import { titleFeedAddress } from '../sites/page-addresses';
import type { PageOutcome } from './board-source';

/** Several days of deals, so that a title stays whole after its post has left the feed. */
const REMEMBERED_POSTS = 300;

/** Five minutes by default. An edit past the cut, where the price usually is, shows only in the feed. */
const RESTS_BETWEEN_READINGS = 5;

interface FeedMemory {
  posts: ListedPost[];
  expiresAt: number;
  retryAt: number;
}

/** Completes the titles that a list cuts short, asking for the board's feed only when it has to. */
export class WholeTitles {
  private readonly feeds = new Map<string, FeedMemory>();

  constructor(
    private readonly restMs: number,
    private readonly now: () => number,
  ) {}

  async complete(
    board: Board,
    posts: ListedPost[],
    readFeed?: (address: string) => Promise<PageOutcome>,
  ): Promise<ListedPost[]> {
    const address = titleFeedAddress(board);
    if (!address) return posts;
    const memory = this.feeds.get(board.id) ?? { posts: [], expiresAt: 0, retryAt: 0 };
    this.feeds.set(board.id, memory);

    const known = completeTitles(posts, memory.posts);
    const isWanted = (memory.expiresAt > this.now() ? known : posts).some((post) => post.titleCut);
    if (!readFeed || memory.retryAt > this.now() || !isWanted) return known;

    const feed = await readFeed(address);
    // A feed that hangs must not hold up every poll of a list that works.
    if (feed.kind === 'failed') memory.retryAt = this.now() + this.restMs;
    if (feed.kind !== 'posts') return known;

    memory.expiresAt = this.now() + RESTS_BETWEEN_READINGS * this.restMs;
    const inFeed = new Set(feed.posts.map((post) => post.id));
    memory.posts = [...feed.posts, ...memory.posts.filter(({ id }) => !inFeed.has(id))].slice(
      0,
      REMEMBERED_POSTS,
    );
    return completeTitles(posts, memory.posts);
  }
}
