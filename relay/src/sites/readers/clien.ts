import { attribute, has, is, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

export const clien: SiteReader = {
  listAddress: (key, page) => paged(`https://www.clien.net/service/board/${key}`, page, `?po=${page - 1}`),
  html: {
    frame: '.list_content',
    // Sponsors' rows have the ordinary class but no role.
    rows: '.list_item[data-role=list-row]:not(.notice, .hongbo, .blocked)',
    read(row, board) {
      const no = row.attribs['data-board-sn'];
      if (!no) return null;
      return {
        postNo: no,
        url: `https://m.clien.net/service/board/${board.key}/${no}`,
        title: text(row, '[data-role=list-title-text], .subject_fixed'),
        time: text(row, '.timestamp') ?? text(row, '.time'),
        author:
          attribute(row, '.nickname span', 'title') ??
          attribute(row, '.nickname img', 'alt') ??
          text(row, '.nickname'),
        upvotes: text(row, '.list_symph'),
        comments: row.attribs['data-comment-count'],
        thumbnail: attribute(row, '.list_thumbnail img', 'src'),
        ended: is(row, '.sold_out') || has(row, '.sold_out'),
      };
    },
  },
};
