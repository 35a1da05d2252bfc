import { attribute, queryWord, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

const BOARD = 'https://www.todayhumor.co.kr/board/list.php?table=';

export const todayhumor: SiteReader = {
  listAddress: (key, page) => paged(BOARD + key, page, `&page=${page}`),
  searchAddress: (key, query, page) =>
    paged(
      `${BOARD}${key}&kind=search&search_table_name=${key}&keyfield=subject&keyword=${query}`,
      page,
      `&page=${page}`,
    ),
  html: {
    frame: '.table_list',
    rows: '.table_list tr.view',
    read(row) {
      const link = attribute(row, 'td.subject a', 'href');
      const key = queryWord(link, 'table');
      const no = queryWord(link, 'no');
      if (!key || !no) return null;
      return {
        postNo: `${key}-${no}`,
        url: `https://m.todayhumor.co.kr/view.php?table=${key}&no=${no}`,
        title: text(row, 'td.subject a'),
        time: text(row, 'td.date'),
        author: text(row, 'td.name'),
        upvotes: text(row, '.oknok'),
        comments: text(row, '.list_memo_count_span'),
      };
    },
  },
};
