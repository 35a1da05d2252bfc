import { koreanTime } from '../korean-time';
import { EUC_KR_HTML, image, markup, type StandIn } from '../stand-in';

export const humoruniv: StandIn = {
  pageSize: 20,
  contentType: EUC_KR_HTML,
  hasThumbnails: () => true,
  series: (key) => key,
  postUrl: (key, no) => `https://m.humoruniv.com/board/read.html?table=${key}&number=${no}`,
  list: (rows) => markup`<table id="post_list">${rows}</table>`,
  row: (post) => markup`<tr id="li_chk_${post.key}-${post.no}"><td>${image(post, 'thumb')}</td>
    <td><span id="title_chk_${post.key}-${post.no}">${post.title}</span>
      <span class="list_comment_num">[${post.comments}]</span></td>
    <td><span class="hu_nick_txt">${post.author}</span></td>
    <td class="li_date">${koreanTime(post.postedAt, 'YYYY-MM-DD HH:mm')}</td>
    <td><span class="o">${post.upvotes}</span></td></tr>`,
};
