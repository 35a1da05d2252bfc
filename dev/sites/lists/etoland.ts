import { timeAgo } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const etoland: StandIn = {
  pageSize: 38,
  barred: ['/private/'],
  hasThumbnails: () => true,
  postUrl: (key, no) => `https://etoland.co.kr/${key}/etohumor07/view/post-${no}`,
  list: (rows) => markup`<main><section class="my-4"><ul>${rows}</ul></section></main>`,
  row: (post, now) => markup`<li class="flex"><a href="${post.url}">
    <span class="truncate">${post.title}</span><span class="comment-s">(${post.comments})</span>
    <div class="caption-m"><time>${timeAgo(post.postedAt, now)}</time>|${post.author}|추천 ${post.upvotes}|[유머]</div>
    <div class="relative">${image(post)}</div></a></li>`,
};
