import { linkParts, text, textExcept } from '../select';
import type { SiteReader } from '../site-reader';

export const inven: SiteReader = {
  listAddress: () => 'https://hot.inven.co.kr/',
  lastPage: 1,
  html: {
    frame: '#hotven-list',
    rows: '#hotven-list .list-common.con',
    read(row) {
      const [path, key, no] = linkParts(row, '.title a', /(\/board\/\w+\/(\d+)\/(\d+))/);
      if (!path) return null;
      return {
        postNo: `${key}-${no}`,
        url: `https://m.inven.co.kr${path}`,
        title: textExcept(row, '.name', '.num, .cate'),
        time: text(row, '.date'),
        author: text(row, '.writer'),
        upvotes: text(row, '.reco'),
        comments: text(row, '.comment'),
      };
    },
  },
};
