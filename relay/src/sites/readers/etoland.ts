import { attribute, has, linkParts, text, textExcept } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://etoland.co.kr';

export const etoland: SiteReader = {
  listAddress: (key, page) => paged(`${SITE}/${key}/list`, page, `?page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/${key}/list?search_type=subject_content&search_keyword=${query}`, page, `&page=${page}`),
  html: {
    frame: 'main section.my-4',
    rows: 'main section.my-4 ul li.flex',
    read(row) {
      const [path, no] = linkParts(row, 'a', /(\/\w{1,20}\/\w{1,40}\/view\/(?:[^/?#]*-)?(\d+))(?:$|[?#])/);
      if (!no || has(row, 'a[data-inouts-event-name]')) return null;
      const [time, author, ...details] = textExcept(row, '.caption-m', 'script')?.split('|') ?? [];
      return {
        postNo: no,
        url: SITE + path,
        title: text(row, 'span.truncate'),
        time: text(row, 'time') ?? time,
        author,
        upvotes: details.find((detail) => detail.includes('추천')),
        comments: text(row, '.comment-s'),
        thumbnail: attribute(row, 'div.relative > img', 'src'),
        category: details.find((detail) => detail.includes('[')),
      };
    },
  },
};
