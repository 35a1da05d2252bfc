import { clockOrDate, koreanTime } from '../korean-time';
import { EUC_KR_HTML, image, markup, type Markup, type ShownPost, type StandIn } from '../stand-in';

function titleCell(post: ShownPost, board: string, commentsClass: string): Markup {
  return markup`<td><a class="baseList-thumb">${image(post)}</a>
    <a class="baseList-title ${post.ended ? 'end2' : ''}" href="view.php?id=${board}&amp;no=${post.no}">${post.title}</a>
    <span class="${commentsClass}">${post.comments || ''}</span></td>
    <td><div class="list_name">${post.author}</div></td>`;
}

function homeBoard(key: string): string {
  return key === 'hot' ? 'freeboard' : key;
}

export const ppomppu: StandIn = {
  pageSize: 20,
  contentType: EUC_KR_HTML,
  barred: ['/search_bbs.php', '/openapi/'],
  marksEnded: true,
  hasThumbnails: (key) => key === 'hot' || key.startsWith('ppomppu'),
  series: homeBoard,
  postUrl: (key, no) => `https://m.ppomppu.co.kr/new/bbs_view.php?id=${homeBoard(key)}&no=${no}`,
  list: (rows) => markup`<table id="revolution_main_table">
    <tr class="baseNotice"><td><a class="baseList-title" href="view.php?id=notice&amp;no=1">이용 안내</a></td></tr>
    ${rows}</table>`,
  row: (post, now) =>
    post.key === 'hot'
      ? markup`<tr class="baseList">${titleCell(post, homeBoard(post.key), 'list_comment2')}
        <td class="board_date">${clockOrDate(post.postedAt, now, 'YY/MM/DD', 'HH:mm:ss')}</td>
        <td class="board_date">${post.upvotes} - 0</td></tr>`
      : markup`<tr class="baseList">${titleCell(post, post.key, 'baseList-c')}
        <td title="${koreanTime(post.postedAt, 'YY.MM.DD HH:mm:ss')}"></td>
        <td class="baseList-rec">${post.upvotes ? `${post.upvotes} - 0` : ''}</td></tr>`,
};
