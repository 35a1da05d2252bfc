import { attribute, captures, text } from '../select';
import { paged, type SiteReader } from '../site-reader';

const BOARD = 'https://web.humoruniv.com/board/humor/list.html?table=';

export const humoruniv: SiteReader = {
  listAddress: (key, page) => paged(BOARD + key, page, `&pg=${page - 1}`),
  searchAddress: (key, query, page) =>
    paged(`${BOARD}${key}&st=subject&searchday=1month&sk=${query}`, page, `&pg=${page - 1}`),
  queryEncoding: 'cp949',
  html: {
    frame: '#post_list',
    rows: 'tr[id^=li_chk_]',
    read(row) {
      const [key, no] = captures(row.attribs.id, /^li_chk_(\w+)-(\d+)$/);
      if (!no) return null;
      return {
        postNo: `${key}-${no}`,
        url: `https://m.humoruniv.com/board/read.html?table=${key}&number=${no}`,
        title: text(row, '[id^=title_chk_]'),
        time: text(row, '.li_date')?.replace(/\d\d:\d\d/, ' $&'),
        author: text(row, '.hu_nick_txt'),
        upvotes: text(row, 'span.o'),
        comments: text(row, '.list_comment_num'),
        thumbnail: attribute(row, 'img.thumb, img.img', 'src'),
      };
    },
  },
};
