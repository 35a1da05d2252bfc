import { clockOrDate } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const instiz: StandIn = {
  pageSize: 20,
  anonymous: true,
  series: (key) => key,
  postUrl: (key, no) => `https://www.instiz.net/${key}/${no}`,
  list: (rows) => markup`<table id="mainboard_top">${rows}</table>`,
  row: (post, now) => markup`<tr id="list${post.no}"><td class="listsubject"><a href="${post.url}">
    <div class="sbj">${post.title}<span class="cmt2">${post.comments}</span></div>
    <div class="regdate">${clockOrDate(post.postedAt, now, 'MM.DD HH:mm')} l 조회 782 l 추천 ${post.upvotes}</div>
    </a></td></tr>`,
};
