import { timeAgo } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const quasarzone: StandIn = {
  pageSize: 30,
  marksEnded: true,
  hasThumbnails: () => true,
  series: (key) => key,
  postUrl: (key, no) => `https://quasarzone.com/bbs/${key}/views/${no}`,
  list: (rows) => markup`<div class="v2-list">${rows}</div>`,
  row: (post, now) => markup`<div class="v2-list-row v2-list-row--hotdeal ${post.ended ? 'is-done' : ''}">
    <span class="qc-count-good">${post.upvotes}</span>
    ${post.thumbnailUrl && markup`<a class="v2-list-row__thumb" style="background-image:url('${post.thumbnailUrl}')"></a>`}
    <a class="subject-link" href="/bbs/${post.key}/views/${post.no}">${post.title}</a>
    <span class="qc-count-comment">${post.comments}</span><span data-nick="${post.author}"></span>
    <span class="v2-list-row__time">${timeAgo(post.postedAt, now)}</span></div>`,
};
