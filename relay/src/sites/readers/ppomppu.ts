import type { Element } from '../parse-markup';
import { all, attribute, has, queryWord, text, textOf } from '../select';
import { paged, type Row, type SiteReader } from '../site-reader';

const SITE = 'https://www.ppomppu.co.kr';
/** Mixes posts of every board, each under its own board's number. */
const HOT = 'hot';

function identify(link: string | undefined, listKey: string): Pick<Row, 'postNo' | 'url'> | null {
  const key = queryWord(link, 'id');
  const no = queryWord(link, 'no');
  // Notices and shop adverts look like any row, but belong to other boards.
  if (!key || !no || (key !== listKey && listKey !== HOT)) return null;
  return { postNo: `${key}-${no}`, url: `https://m.ppomppu.co.kr/new/bbs_view.php?id=${key}&no=${no}` };
}

function readRow(row: Element, listKey: string): Row | null {
  const post = identify(attribute(row, 'a.baseList-title', 'href'), listKey);
  if (!post || has(row, '#ad-icon')) return null;
  const [hotTime, hotVotes] = listKey === HOT ? all(row, '.board_date') : [];
  return {
    ...post,
    // The hot list wraps its title link in an empty twin.
    title: all(row, 'a.baseList-title', 2).map(textOf).find(Boolean),
    time: attribute(row, 'td[title*=":"]', 'title') ?? text(row, '.baseList-time') ?? textOf(hotTime),
    author: text(row, '.list_name, .baseList-name') || attribute(row, '.list_name img', 'alt'),
    upvotes: text(row, '.baseList-rec') ?? textOf(hotVotes),
    comments: text(row, '.baseList-c, .list_comment2'),
    thumbnail: attribute(row, '.baseList-thumb img', 'src'),
    ended: has(row, '.end2'),
  };
}

export const ppomppu: SiteReader = {
  listAddress: (key, page) =>
    key === HOT
      ? paged(`${SITE}/hot.php`, page, `?page=${page}&category=999`)
      : paged(`${SITE}/zboard/zboard.php?id=${key}`, page, `&page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/zboard/zboard.php?id=${key}&search_type=subject&keyword=${query}`, page, `&page=${page}`),
  queryEncoding: 'cp949',
  html: {
    frame: '#revolution_main_table, table.board_table',
    rows: 'tr.baseList:not(.baseNotice)',
    read: (row, board) => readRow(row, board.key),
  },
  feed: {
    frame: 'channel',
    rows: 'item',
    read(item, board) {
      const post = identify(text(item, 'link'), board.key);
      if (!post) return null;
      const [comments, , upvotes] = text(item, 'hits')?.split('|') ?? [];
      return {
        ...post,
        title: text(item, 'title'),
        time: text(item, 'pubDate'),
        author: text(item, 'author'),
        upvotes,
        comments,
      };
    },
  },
};
