import { BOARDS, findBoard, findSiteByHost } from '@kkachi/contract/catalogue';
import { describe, expect, it } from 'vitest';

import { listAddress, searchAddress, titleFeedAddress } from '../page-addresses';

describe('list addresses', () => {
  it.each([
    ['clien-jirum', 1, 'https://www.clien.net/service/board/jirum'],
    ['clien-jirum', 2, 'https://www.clien.net/service/board/jirum?po=1'],
    ['ppomppu-ppomppu4', 2, 'https://www.ppomppu.co.kr/zboard/zboard.php?id=ppomppu4&page=2'],
    ['ppomppu-hot', 2, 'https://www.ppomppu.co.kr/hot.php?page=2&category=999'],
    ['ruliweb-best_humor_only', 2, 'https://bbs.ruliweb.com/best/humor_only/now?page=2'],
    ['dcinside-mf', 8, 'https://gall.dcinside.com/mgallery/board/lists/?id=mf&page=8'],
    ['zod-deal', 2, 'https://zod.kr/deal/page/2'],
    ['ozbargain-deals', 11, 'https://www.ozbargain.com.au/deals/feed?page=10'],
    ['ozbargain-deals', 12, null],
    ['inven-hot', 2, null],
  ])('%s page %i is %s', (boardId, page, address) => {
    expect(listAddress(findBoard(boardId), page)).toBe(address);
  });

  it("stay on the board's own site", () => {
    for (const board of BOARDS)
      expect(findSiteByHost(new URL(listAddress(board, 1)).hostname).id).toBe(board.siteId);
  });

  it("include a title feed only for Ruliweb's deals", () => {
    expect(BOARDS.flatMap((board) => titleFeedAddress(board) ?? [])).toEqual([
      'https://bbs.ruliweb.com/market/board/1020/rss',
    ]);
  });
});

describe('search addresses', () => {
  it('exist for just the searchable boards', () => {
    expect(BOARDS.filter((board) => searchAddress(board, 'ssd', 1))).toEqual(
      BOARDS.filter((board) => board.searchable),
    );
  });

  it("use the site's own encoding", () => {
    expect(searchAddress(findBoard('ppomppu-ppomppu'), '똠 한', 1)).toMatch(/keyword=%8Cc%20%C7%D1$/);
    expect(searchAddress(findBoard('arca-hotdeal'), '한', 1)).toMatch(/keyword=%ED%95%9C$/);
  });

  it("send a character that the encoding lacks as the site's own form would", () => {
    expect(searchAddress(findBoard('ppomppu-ppomppu'), 'café🔥', 1)).toMatch(
      /keyword=caf%26%23233%3B%26%23128293%3B$/,
    );
  });

  it('keep a query inside its own parameter', () => {
    const query = 'a&id=x#/?+%';
    for (const board of BOARDS.filter(({ searchable }) => searchable)) {
      expect([...new URL(searchAddress(board, query, 2)).searchParams.values()]).toContain(query);
    }
  });
});
