import { koreanTime } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const clien: StandIn = {
  pageSize: 30,
  barred: ['/*?'],
  marksEnded: true,
  hasThumbnails: (key) => key === 'jirum',
  postUrl: (key, no) => `https://m.clien.net/service/board/${key}/${no}`,
  list: (rows) =>
    markup`<div class="list_content"><div class="list_item notice">이용 규칙</div>${rows}</div>`,
  row: (post) => markup`<div class="list_item symph_row ${post.ended ? 'sold_out' : ''}" data-role="list-row"
      data-board-sn="${post.no}" data-comment-count="${post.comments}">
    <div class="list_symph"><em>${post.upvotes}</em></div>
    <a data-role="list-title-text" href="/service/board/${post.key}/${post.no}">${post.title}</a>
    <a class="list_thumbnail">${image(post)}</a>
    <span class="nickname"><span title="${post.author}">${post.author}</span></span>
    <span class="timestamp">${koreanTime(post.postedAt, 'YYYY-MM-DD HH:mm:ss')}</span></div>`,
};
