import { attribute, first, linkParts, text, textOf } from '../select';
import { paged, type SiteReader } from '../site-reader';

const SITE = 'https://eomisae.co.kr';

export const eomisae: SiteReader = {
  listAddress: (key, page) => (page === 1 ? `${SITE}/${key}` : `${SITE}/index.php?mid=${key}&page=${page}`),
  searchAddress: (key, query, page) =>
    paged(`${SITE}/?mid=${key}&search_target=title&search_keyword=${query}`, page, `&page=${page}`),
  html: {
    frame: '.card_wrap',
    rows: '.card_el',
    read(row, board) {
      const [no] = linkParts(row, 'h3 a', /(?:document_srl=|\/)(\d+)(?:$|[?&#])/);
      const title = text(row, 'h3 a');
      // While a fresh post is open only to senior members, a countdown stands in for its title.
      if (!no || title?.includes('미달 조건')) return null;
      return {
        postNo: no,
        url: `${SITE}/${board.key}/${no}`,
        title,
        time: text(row, '.card_content p span:not(.cate)'),
        author: text(row, '.info'),
        upvotes: textOf(first(row, '.ion-ios-heart')?.parent),
        comments: textOf(first(row, '.ion-ios-chatbubble')?.parent),
        thumbnail: attribute(row, 'img.tmb', 'src'),
      };
    },
  },
};
