import { attribute, first, queryWord, text, textOf } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://www.bobaedream.co.kr';

export const bobaedream: SiteReader = {
  // The short address ignores `page`.
  listAddress: (key, page) =>
    page === 1 ? `${SITE}/list?code=${key}` : `${SITE}/board/bulletin/list.php?code=${key}&page=${page}`,
  searchAddress: (key, query, page) =>
    paged(`${SITE}/list.php?code=${key}&s_select=Subject&s_key=${query}`, page, `&page=${page}`),
  html: {
    frame: '#boardlist',
    rows: '#boardlist tr:not(.best)',
    read(row, board) {
      const link = first(row, 'a.bsubject');
      const no = queryWord(link?.attribs.href, 'No');
      if (!no || queryWord(link?.attribs.href, 'code') !== board.key) return null;
      // The text is cut when long, and the tooltip breaks off at a quotation mark.
      const shown = textOf(link) ?? '';
      const tooltip = link?.attribs.title ?? '';
      return {
        postNo: `${board.key}-${no}`,
        url: `https://m.bobaedream.co.kr/board/bbs_view/${board.key}/${no}`,
        title: tooltip.length > shown.replace(/\.{2,3}$/, '').length ? tooltip : shown,
        time: text(row, 'td.date'),
        author: attribute(row, 'span.author', 'title') ?? text(row, 'span.author'),
        upvotes: text(row, '.recomm'),
        comments: text(row, '.totreply'),
      };
    },
  },
};
