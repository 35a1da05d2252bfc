import { koreanTime } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const dcinside: StandIn = {
  pageSize: 50,
  hasThumbnails: (key) => key === 'dcbest',
  series: (key) => key,
  postUrl: (key, no) => `https://m.dcinside.com/board/${key}/${no}`,
  list: (rows) => markup`<table class="gall_list">${rows}</table>`,
  row: (post) => markup`<tr class="ub-content us-post" data-no="${post.no}"><td class="gall_tit">
    <a><div class="thumimg">${image(post)}</div>${post.title}</a><a><span class="reply_num">[${post.comments}]</span></a></td>
    <td class="gall_writer" data-nick="${post.author}"></td>
    <td class="gall_date" title="${koreanTime(post.postedAt, 'YYYY-MM-DD HH:mm:ss')}"></td>
    <td class="gall_recommend">${post.upvotes}</td></tr>`,
};
