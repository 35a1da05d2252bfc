import { LRUCache } from 'lru-cache';

import type { PageOutcome } from './board-source';
import type { Copy } from './classify';
import type { Copies } from './site-guest';

export type PostsOutcome = Extract<PageOutcome, { kind: 'posts' }>;

/** About 10 MB. */
const MAX_POSTS = 10_000;

/** Keeps what was read from a page, so that "nothing changed" needs neither its bytes nor a second reading. */
export function createListCopies(): Copies<PostsOutcome> {
  const copies = new LRUCache<string, Copy<PostsOutcome>>({
    maxSize: MAX_POSTS,
    sizeCalculation: (copy) => copy.content.posts.length + 1,
  });
  return {
    get: (address) => copies.get(address),
    set(address, copy) {
      if (Object.keys(copy.conditions).length > 0) copies.set(address, copy);
      else copies.delete(address);
    },
  };
}
