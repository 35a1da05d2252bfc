import { decodeHTMLStrict } from 'entities';

import { attribute, backgroundImage, captures, text, textExcept, textOutside } from '../select';
import { paged, type Row, type SiteReader } from '../site-reader';

const SITE = 'https://bbs.ruliweb.com';
const DEALS = '1020';

function identify(link: string | undefined): Pick<Row, 'postNo' | 'url'> | null {
  const [path, key, no] = captures(
    link,
    /^(?:https?:\/\/[\w.]+)?\/+((?:\w+\/){1,3}board\/(\d+)\/read\/(\d+))/,
  );
  return path ? { postNo: `${key}-${no}`, url: `https://m.ruliweb.com/${path}` } : null;
}

export const ruliweb: SiteReader = {
  listAddress(key, page) {
    if (key.startsWith('best_')) return paged(`${SITE}/${key.replace('_', '/')}`, page, `/now?page=${page}`);
    return paged(`${SITE}/${key === DEALS ? 'market' : 'community'}/board/${key}`, page, `?page=${page}`);
  },
  titleFeedAddress: (key) => `${SITE}/market/board/${key}/rss`,
  html: {
    frame: '.board_list_table',
    rows: 'tr.table_body:not(.notice, .best, .best_top_row)',
    read(row) {
      const post = identify(attribute(row, 'a.subject_link', 'href'));
      if (!post) return null;
      return {
        ...post,
        title:
          textExcept(row, 'a.subject_link .text_over', '.num_reply') ??
          textExcept(row, 'a.subject_link', '.num_reply'),
        time: text(row, '.time')?.replace('날짜', ''),
        author: text(row, '.writer, .nick a'),
        upvotes: text(row, '.recomd'),
        comments: text(row, '.num_reply'),
        thumbnail: backgroundImage(row, 'a.thumbnail'),
        category: text(row, '.divsn'),
        ended: textOutside(row, 'a.subject_link, .writer, .nick').includes('[종료]'),
      };
    },
  },
  feed: {
    frame: 'channel',
    rows: 'item',
    read(item) {
      const post = identify(text(item, 'link'));
      if (!post) return null;
      return {
        ...post,
        // The feed escapes its titles twice, and has no counts.
        title: decodeHTMLStrict(text(item, 'title') ?? ''),
        upvotes: '',
        time: text(item, 'pubDate'),
        author: text(item, 'author'),
        thumbnail: captures(text(item, 'description'), /\ssrc="([^"]+)"/)[0],
      };
    },
  },
};
