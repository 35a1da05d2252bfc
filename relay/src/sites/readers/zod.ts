import { attribute, captures, is, queryWord, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://zod.kr';

export const zod: SiteReader = {
  listAddress: (key, page) => paged(`${SITE}/${key}`, page, `/page/${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/?mid=${key}&search_target=title&search_keyword=${query}`, page, `&page=${page}`),
  html: {
    frame: '.zod-board-list--deal',
    rows: '.zod-board-list--deal li:not(.notice)',
    read(row, board) {
      const link = attribute(row, 'a', 'href');
      const [key = queryWord(link, 'mid'), no = queryWord(link, 'document_srl')] = captures(
        link,
        /\/(\w+)\/(\d+)/,
      );
      // Sponsored rows link to another board.
      if (!no || key !== board.key) return null;
      return {
        postNo: no,
        url: `${SITE}/${key}/${no}`,
        title: text(row, '.app-list-title-item'),
        time: attribute(row, 'dd[title]', 'title'),
        author: text(row, '.app-list-member'),
        upvotes: text(row, '.app-list__voted-count'),
        comments: text(row, '.app-list-comment'),
        thumbnail: attribute(row, '.app-thumbnail img', 'src'),
        ended: is(row, '.zod-board-list--deal-ended'),
      };
    },
  },
};
