import { koreanTime } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const todayhumor: StandIn = {
  pageSize: 30,
  series: (key) => key,
  postUrl: (key, no) => `https://m.todayhumor.co.kr/view.php?table=${key}&no=${no}`,
  list: (rows) => markup`<table class="table_list">${rows}</table>`,
  row: (post) => markup`<tr class="view"><td class="subject">
    <a href="/board/view.php?table=${post.key}&amp;no=${post.no}">${post.title}</a>
    <span class="list_memo_count_span">[${post.comments}]</span></td><td class="name">${post.author}</td>
    <td class="date">${koreanTime(post.postedAt, 'YY/MM/DD HH:mm')}</td><td class="oknok">${post.upvotes}</td></tr>`,
};
