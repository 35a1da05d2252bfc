import { all, attribute, captures, text, textOf } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://news.ycombinator.com';

export const hackernews: SiteReader = {
  listAddress: (_key, page) => paged(`${SITE}/`, page, `?p=${page}`),
  html: {
    frame: '#hnmain',
    rows: 'tr.athing',
    read(row) {
      const no = row.attribs.id;
      const details = row.next;
      const upvotes = text(details, '.score');
      // Job adverts have no score.
      if (!no || upvotes === undefined) return null;
      // In UTC without saying so, and sometimes followed by the same time in seconds.
      const [time] = captures(attribute(details, '.age', 'title'), /^([\d-]+T[\d:]+)/);
      return {
        postNo: no,
        url: `${SITE}/item?id=${no}`,
        title: text(row, '.titleline > a'),
        time: time && `${time}Z`,
        author: text(details, '.hnuser'),
        upvotes,
        comments: all(details, 'a[href*="item?"]', 2)
          .map(textOf)
          .find((label) => label?.includes('comment')),
      };
    },
  },
};
