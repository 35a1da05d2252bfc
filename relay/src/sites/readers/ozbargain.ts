import { attribute, captures, first, has, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

export const ozbargain: SiteReader = {
  listAddress: (key, page) => paged(`https://www.ozbargain.com.au/${key}/feed`, page, `?page=${page - 1}`),
  lastPage: 11,
  feed: {
    frame: 'channel',
    rows: 'item',
    read(item) {
      const [no] = captures(text(item, 'link'), /\/node\/(\d+)/);
      if (!no) return null;
      const meta = first(item, 'ozb\\:meta')?.attribs;
      return {
        postNo: no,
        url: `https://www.ozbargain.com.au/node/${no}`,
        title: text(item, 'title'),
        time: text(item, 'pubDate'),
        author: text(item, 'dc\\:creator'),
        upvotes: meta?.['votes-pos'],
        comments: meta?.['comment-count'],
        thumbnail: attribute(item, 'media\\:thumbnail', 'url'),
        ended: has(item, 'ozb\\:title-msg[type=expired]'),
      };
    },
  },
};
