import { attribute, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

const MINOR_GALLERIES = ['mf'];

function firstPage(key: string): string {
  return `https://gall.dcinside.com${MINOR_GALLERIES.includes(key) ? '/mgallery' : ''}/board/lists/?id=${key}`;
}

export const dcinside: SiteReader = {
  listAddress: (key, page) => paged(firstPage(key), page, `&page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${firstPage(key)}&s_type=search_subject_memo&s_keyword=${query}`, page, `&page=${page}`),
  html: {
    frame: 'table.gall_list',
    rows: 'tr.ub-content.us-post:not([data-type=icon_notice])',
    read(row, board) {
      const no = row.attribs['data-no'];
      if (!no) return null;
      return {
        postNo: `${board.key}-${no}`,
        url: `https://m.dcinside.com/board/${board.key}/${no}`,
        title: text(row, '.gall_tit a'),
        time: attribute(row, '.gall_date', 'title') ?? text(row, '.gall_date'),
        author: attribute(row, '.gall_writer', 'data-nick'),
        upvotes: text(row, '.gall_recommend'),
        comments: text(row, '.reply_num'),
        thumbnail: attribute(row, '.thumimg img', 'src'),
        category: text(row, '.gall_subject'),
      };
    },
  },
};
