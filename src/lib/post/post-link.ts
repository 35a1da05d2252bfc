import { hostOf, siteAt } from './addresses';

/** All that it takes to open a post or to bookmark it. */
export interface PostLink {
  postId: string;
  boardId: string;
  title: string;
  url: string;
}

/** For a page that came from no feed: its address stands in for its number, and its site for its board. */
export function linkToPage(url: string): PostLink {
  const siteId = siteAt(url)?.id ?? hostOf(url) ?? '';
  return { postId: `${siteId}:${url}`, boardId: siteId, title: '', url };
}
