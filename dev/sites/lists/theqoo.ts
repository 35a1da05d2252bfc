import { clockOrDate } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const theqoo: StandIn = {
  pageSize: 20,
  anonymous: true,
  postUrl: (key, no) => `https://theqoo.net/${key}/${no}`,
  list: (rows) => markup`<table class="bd_lst"><tbody>${rows}</tbody></table>`,
  row: (post, now) => markup`<tr><td class="title"><a href="/${post.key}/${post.no}">${post.title}</a>
    <a class="replyNum">${post.comments}</a></td><td class="time">${clockOrDate(post.postedAt, now, 'MM.DD')}</td></tr>`,
};
