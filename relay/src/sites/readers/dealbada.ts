import { attribute, has, queryWord, text, textExcept } from '../select';
import { paged, type SiteReader } from '../site-reader';

const BOARD = 'https://www.dealbada.com/bbs/board.php?bo_table=';

export const dealbada: SiteReader = {
  listAddress: (key, page) => paged(BOARD + key, page, `&page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${BOARD}${key}&sfl=wr_subject&stx=${query}`, page, `&page=${page}`),
  html: {
    frame: '.tbl_head01',
    rows: '.tbl_head01 tr:not(.bo_notice)',
    read(row, board) {
      const no = queryWord(attribute(row, '.td_subject a[href*=wr_id]', 'href'), 'wr_id');
      const title = textExcept(row, '.td_subject a[href*=wr_id]', '.sound_only, .cnt_cmt');
      if (!no || title?.startsWith('블라인드 처리된 게시물')) return null;
      return {
        postNo: `${board.key}-${no}`,
        url: `${BOARD}${board.key}&wr_id=${no}`,
        title,
        time: text(row, '.td_date'),
        author: text(row, '.div_nickname'),
        upvotes: text(row, '.td_num_g'),
        comments: text(row, '.cnt_cmt'),
        thumbnail: attribute(row, '.td_img img', 'src'),
        ended: has(row, 'img[alt=종료]'),
      };
    },
  },
};
