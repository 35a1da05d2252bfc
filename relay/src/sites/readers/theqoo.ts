import { linkParts, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

export const theqoo: SiteReader = {
  listAddress: (key, page) => paged(`https://theqoo.net/${key}`, page, `?page=${page}`),
  html: {
    frame: 'table.bd_lst',
    rows: 'table.bd_lst tr:not(.notice, .notice_expand)',
    read(row, board) {
      const [no] = linkParts(row, 'td.title a', /(?:document_srl=|\/)(\d+)(?:$|[?&#])/);
      if (!no) return null;
      return {
        postNo: no,
        url: `https://theqoo.net/${board.key}/${no}`,
        title: text(row, 'td.title a'),
        time: text(row, 'td.time'),
        comments: text(row, '.replyNum'),
        category: text(row, 'td.cate'),
      };
    },
  },
};
