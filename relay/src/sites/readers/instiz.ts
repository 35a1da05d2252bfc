import { linkParts, text, textExcept } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://www.instiz.net';

export const instiz: SiteReader = {
  listAddress: (key, page) => paged(`${SITE}/${key}`, page, `?page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/bbs/list.php?id=${key}&stype=9&k=${query}`, page, `&page=${page}`),
  html: {
    frame: '[id^=mainboard]',
    // Stray closing tags end the table early, so rows are not sought inside it.
    rows: 'tr[id^=list]',
    read(row) {
      const [key, no] = linkParts(row, '.listsubject a', /\/(\w+)\/(\d+)/);
      if (!no) return null;
      // One line holds the time, the views and any upvotes, with the letter l between them.
      const details = text(row, '.regdate');
      return {
        postNo: `${key}-${no}`,
        url: `${SITE}/${key}/${no}`,
        title: textExcept(row, '.sbj', '[class^=cmt]'),
        time: details?.split('l')[0],
        upvotes: details?.split('추천')[1] ?? '',
        comments: text(row, '[class^=cmt]'),
      };
    },
  },
};
