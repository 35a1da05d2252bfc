import { attribute, backgroundImage, has, is, linkParts, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

export const quasarzone: SiteReader = {
  listAddress: (key, page) => paged(`https://quasarzone.com/bbs/${key}`, page, `?page=${page}`),
  html: {
    frame: '.v2-list',
    rows: '.v2-list-row--hotdeal:not(.v2-partner-row, .v2-notice-row)',
    read(row, board) {
      const [key, no] = linkParts(row, 'a.subject-link', /\/bbs\/(\w+)\/views\/(\d+)/);
      // A lock marks a post that moderators have hidden.
      if (key !== board.key || has(row, '.fa-lock')) return null;
      return {
        postNo: `${key}-${no}`,
        url: `https://quasarzone.com/bbs/${key}/views/${no}`,
        title: text(row, 'a.subject-link'),
        time: text(row, '.v2-list-row__time'),
        author: attribute(row, '[data-nick]', 'data-nick'),
        upvotes: text(row, '.qc-count-good'),
        comments: text(row, '.qc-count-comment'),
        thumbnail: backgroundImage(row, '.v2-list-row__thumb'),
        ended: is(row, '.is-done') || has(row, '.is-done, .label.done'),
      };
    },
  },
};
