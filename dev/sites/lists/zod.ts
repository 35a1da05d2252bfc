import { koreanTime } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const zod: StandIn = {
  pageSize: 20,
  marksEnded: true,
  hasThumbnails: () => true,
  postUrl: (key, no) => `https://zod.kr/${key}/${no}`,
  list: (rows) => markup`<ul class="zod-board-list--deal">
    <li><a href="/deal_partner/1"><span class="app-list-title-item">파트너 특가</span></a></li>${rows}</ul>`,
  row: (
    post,
  ) => markup`<li class="${post.ended ? 'zod-board-list--deal-ended' : ''}"><a href="/${post.key}/${post.no}">
    <div class="app-thumbnail">${image(post)}</div><span class="app-list-title-item">${post.title}</span>
    <dl><dd class="app-list-member">${post.author}</dd>
      <dd title="${koreanTime(post.postedAt, 'YYYY-MM-DD HH:mm:ss')}"></dd>
      <dd class="app-list__voted-count">${post.upvotes}</dd></dl>
    <div class="app-list-comment">${post.comments}</div></a></li>`,
};
