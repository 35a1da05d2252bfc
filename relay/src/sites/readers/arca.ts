import { attribute, captures, has, text, textExcept } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://arca.live';

export const arca: SiteReader = {
  listAddress: (key, page) => paged(`${SITE}/b/${key}`, page, `?p=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/b/${key}?target=title&keyword=${query}`, page, `&p=${page}`),
  html: {
    frame: '.article-list',
    rows: '.vrow:not(.notice, .head)',
    read(row) {
      // An ordinary row is itself the link; a deal's row holds one.
      const link = row.attribs.href ?? attribute(row, 'a.title', 'href');
      const [path, no] = captures(link, /(\/b\/\w+\/(\d+))/);
      if (!no) return null;
      return {
        postNo: no,
        url: SITE + path,
        title: textExcept(row, '.title:not(.preview-image)', '.info, .badge'),
        time: attribute(row, 'time', 'datetime'),
        author: text(row, '[data-filter]') ?? text(row, '.user-info'),
        upvotes: text(row, '.col-rate'),
        comments: text(row, '.comment-count'),
        thumbnail: attribute(row, '.vrow-preview img', 'src'),
        category: text(row, '.badge'),
        ended: has(row, '.deal-close'),
      };
    },
  },
};
