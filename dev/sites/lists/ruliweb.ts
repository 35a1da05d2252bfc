import { clockOrDate } from '../korean-time';
import { markup, rss, type ShownPost, type StandIn } from '../stand-in';

const DEALS = '1020';
const DEAL_TITLE_ROOM = 38;

function homeBoard(key: string): string {
  return key.startsWith('best_') ? '300143' : key;
}

function postPath(key: string, no: string): string {
  const section = key === DEALS ? 'market' : key.startsWith('best_') ? 'best' : 'community';
  return `/${section}/board/${homeBoard(key)}/read/${no}`;
}

function listedTitle({ key, title }: ShownPost): string {
  const letters = Array.from(title);
  return key === DEALS && letters.length > DEAL_TITLE_ROOM
    ? `${letters.slice(0, DEAL_TITLE_ROOM).join('')}...`
    : title;
}

export const ruliweb: StandIn = {
  pageSize: 28,
  barred: ['/*search_key=', '/*view=', '/*cate=', '/*orderby='],
  marksEnded: true,
  series: homeBoard,
  postUrl: (key, no) => `https://m.ruliweb.com${postPath(key, no)}`,
  list: (rows) => markup`<table class="board_list_table">${rows}</table>`,
  row: (
    post,
    now,
  ) => markup`<tr class="table_body"><td class="subject">${post.ended && markup`<span>[종료]</span>`}
    <a class="subject_link" href="https://bbs.ruliweb.com${postPath(post.key, post.no)}">
      ${listedTitle(post)} <span class="num_reply">(${post.comments})</span></a></td>
    <td class="writer"><a>${post.author}</a></td><td class="recomd">${post.upvotes}</td>
    <td class="time">${clockOrDate(post.postedAt, now, 'YYYY.MM.DD')}</td></tr>`,
  titleFeed: (posts) =>
    rss(
      posts.map(
        (post) => markup`<item><title>${post.title.replaceAll('&', '&amp;')}</title>
          <link>https://bbs.ruliweb.com${postPath(post.key, post.no)}</link>
          <pubDate>${new Date(post.postedAt).toUTCString()}</pubDate></item>`,
      ),
    ),
};
