import { aBookmark, aRule, numberedId, someBoards } from './builders';

/** A backup with only the fields that version 1 requires. */
export function aBackup(overrides: Record<string, unknown> = {}) {
  return {
    version: 1,
    exportedAt: '2027-01-05T09:12:00Z',
    userBoards: someBoards('clien-jirum', 'ppomppu-ppomppu'),
    bookmarks: [aBookmark()],
    alertRules: [aRule()],
    settings: {
      theme: 'dark',
      textScale: 1.15,
      adBlock: false,
      spoilerFilter: true,
      spoilerKeywords: ['결말'],
      adultFilter: true,
      deviceId: numberedId(900),
    },
    ...overrides,
  };
}

export function manyBookmarks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    aBookmark({
      postId: `ppomppu:ppomppu-${700_000 + index}`,
      boardId: 'ppomppu-ppomppu',
      title: `[네이버쇼핑] 🔥 제주 서귀포 고당도 노지 감귤 로열과 산지직송 당일수확 선물용 가정용 특가 마지막 할인 무료배송 품절임박 역대최저가 ${index}`,
      url: `https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=${700_000 + index}&page=1&divpage=112&search_type=subject`,
    }),
  );
}
