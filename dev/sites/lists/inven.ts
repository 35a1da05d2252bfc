import { koreanTime } from '../korean-time';
import { markup, type StandIn } from '../stand-in';

export const inven: StandIn = {
  pageSize: 200,
  series: () => '2097',
  postUrl: (_key, no) => `https://m.inven.co.kr/board/webzine/2097/${no}`,
  list: (rows) => markup`<div id="hotven-list">${rows}</div>`,
  row: (post) => markup`<div class="list-common con"><div class="title">
    <a href="https://www.inven.co.kr/board/webzine/2097/${post.no}">
      <div class="name"><div class="cate">웹진</div>${post.title}</div><div class="comment">[${post.comments}]</div></a></div>
    <div class="writer">${post.author}</div><div class="date">${koreanTime(post.postedAt, 'MM-DD')}</div>
    <div class="reco">${post.upvotes}</div></div>`,
};
