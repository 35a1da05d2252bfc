import { foldText } from '@kkachi/contract/fold';

import type { ListedPost } from './listed-post';
import { CUT_MARK } from './row-to-post';

/** False when the title was edited between the two. */
export function isCutFrom(cut: string, whole: string): boolean {
  // A site can cut in the middle of an entity such as `&amp;`.
  const kept = cut.replace(CUT_MARK, '').replace(/&#?\w*$/, '');
  return foldText(whole).startsWith(foldText(kept));
}

/** Gives cut titles their whole text from the board's feed, unless the feed is from before an edit. */
export function completeTitles(posts: ListedPost[], feedPosts: ListedPost[]): ListedPost[] {
  const feedById = new Map(feedPosts.map((post) => [post.id, post]));
  return posts.map((post) => {
    const whole = feedById.get(post.id);
    if (!post.titleCut || !whole || !isCutFrom(post.title, whole.title)) return post;
    return {
      ...post,
      title: whole.title,
      titleCut: false,
      adult: post.adult || whole.adult,
      spoiler: post.spoiler || whole.spoiler,
      ended: post.ended || whole.ended,
    };
  });
}
