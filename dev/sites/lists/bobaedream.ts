import { clockOrDate } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const bobaedream: StandIn = {
  pageSize: 30,
  series: (key) => key,
  postUrl: (key, no) => `https://m.bobaedream.co.kr/board/bbs_view/${key}/${no}`,
  list: (rows) => markup`<table id="boardlist"><tbody>${rows}</tbody></table>`,
  row: (post, now) => markup`<tr><td>
    <a class="bsubject" href="/view?code=${post.key}&amp;No=${post.no}" title="${post.title}">${post.title}</a>
    <strong class="totreply">${post.comments}</strong></td><td><span class="author" title="${post.author}"></span></td>
    <td class="date">${clockOrDate(post.postedAt, now, 'MM/DD')}</td><td class="recomm">${post.upvotes}</td></tr>`,
};
