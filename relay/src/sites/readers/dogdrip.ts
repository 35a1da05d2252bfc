import { attribute, first, linkParts, text, textOf } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://www.dogdrip.net';

export const dogdrip: SiteReader = {
  listAddress: (key, page) => paged(`${SITE}/${key}`, page, `?page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/?mid=${key}&search_target=title&search_keyword=${query}`, page, `&page=${page}`),
  html: {
    frame: '.board-list',
    rows: '.board-list ul.list li:not(.notice, .popular-item)',
    read(row) {
      const [no] = linkParts(row, 'a.title-link', /(?:document_srl=|\/)(\d+)(?:$|[?&#])/);
      if (!no) return null;
      return {
        postNo: no,
        url: `${SITE}/${no}`,
        title: text(row, 'a.title-link'),
        time: textOf(first(row, '.fa-clock')?.parent),
        author: text(row, 'a[class*=member_]'),
        upvotes: textOf(first(row, '.fa-thumbs-up')?.parent?.parent),
        comments: text(row, 'a.title-link + span'),
        thumbnail: attribute(row, 'img.webzine-thumbnail', 'src'),
      };
    },
  },
};
