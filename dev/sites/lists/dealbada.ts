import { clockOrDate } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const dealbada: StandIn = {
  pageSize: 14,
  marksEnded: true,
  hasThumbnails: () => true,
  series: (key) => key,
  postUrl: (key, no) => `https://www.dealbada.com/bbs/board.php?bo_table=${key}&wr_id=${no}`,
  list: (rows) => markup`<div class="tbl_head01"><table><tbody>${rows}</tbody></table></div>`,
  row: (
    post,
    now,
  ) => markup`<tr><td><div class="div_nickname">${post.author}</div></td><td class="td_img">${image(post)}</td>
    <td class="td_subject"><a href="${post.url}">${post.title}
      <span class="sound_only">댓글</span><span class="cnt_cmt">${post.comments}</span>
      ${post.ended && markup`<img alt="종료">`}</a></td>
    <td class="td_date">${clockOrDate(post.postedAt, now, 'MM-DD')}</td>
    <td class="td_num_g">${post.upvotes} / 0</td></tr>`,
};
