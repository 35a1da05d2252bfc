import type { FeedItem, FeedPage } from '@kkachi/contract/feed';
import { aPost } from '@test/app/builders';

/** A larger number is a later post. */
export function postNo(number: number, overrides: Partial<FeedItem> = {}) {
  return aPost({ id: `clien:${number}`, postedAt: new Date(number * 60_000).toISOString(), ...overrides });
}

export function postsNo(...numbers: number[]) {
  return numbers.map((number) => postNo(number));
}

export function aPage(numbers: number[], overrides: Partial<FeedPage> = {}): FeedPage {
  return {
    items: postsNo(...numbers),
    failing: false,
    hasMore: true,
    fetchedAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function numbersOf(posts: FeedItem[]) {
  return posts.map(({ id }) => Number(id.split(':')[1]));
}
