import { attribute, queryWord, text } from '../select';
import type { SiteReader } from '../site-reader';

export const geeknews: SiteReader = {
  listAddress: () => 'https://news.hada.io/rss/news',
  lastPage: 1,
  feed: {
    frame: 'feed',
    rows: 'entry',
    read(entry) {
      const no = queryWord(attribute(entry, 'link', 'href'), 'id');
      if (!no) return null;
      return {
        postNo: no,
        url: `https://news.hada.io/topic?id=${no}`,
        title: text(entry, 'title'),
        time: text(entry, 'published'),
        author: text(entry, 'author name'),
      };
    },
  },
};
