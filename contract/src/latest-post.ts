import type { FeedItem } from './feed';

type DatedPost = Pick<FeedItem, 'id' | 'postedAt'>;

function isLater(post: DatedPost, other: DatedPost): boolean {
  const lead = Date.parse(post.postedAt) - Date.parse(other.postedAt);
  if (lead !== 0) return lead > 0;
  // Many lists give only the minute or the day. Post numbers grow, so the larger one is the later.
  return post.id.length === other.id.length ? post.id > other.id : post.id.length > other.id.length;
}

/** The post written last. It is often not the first row, since sites pin older posts above it. */
export function latestPostId(posts: readonly DatedPost[]): string | null {
  if (posts.length === 0) return null;
  return posts.reduce((latest, post) => (isLater(post, latest) ? post : latest)).id;
}
