import { timeAgo } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const dogdrip: StandIn = {
  pageSize: 20,
  hasThumbnails: () => true,
  postUrl: (_key, no) => `https://www.dogdrip.net/${no}`,
  list: (rows) => markup`<div class="board-list"><ul class="ed list">${rows}</ul></div>`,
  row: (post, now) => markup`<li>${image(post, 'webzine-thumbnail')}
    <h5><a class="title-link" href="${post.url}">${post.title}</a><span>${post.comments}</span></h5>
    <span><span><i class="fa-thumbs-up"></i></span><span>${post.upvotes}</span></span>
    <span><i class="fa-clock"></i>${timeAgo(post.postedAt, now)}</span><a class="member_1">${post.author}</a></li>`,
};
