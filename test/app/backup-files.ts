import { aBookmark, aRule, manyBookmarks, numberedId, someBoards } from './builders';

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

export const LONG_TITLE =
  '[네이버쇼핑] 🔥 제주 서귀포 고당도 노지 감귤 로열과 산지직송 당일수확 선물용 가정용 특가 마지막 할인 무료배송 역대최저가 카드할인 중복쿠폰 적용 한정수량 오늘까지 도서산간 추가비용 없음 (15,900원/무료)';

/** Five thousand of these are more than Android can read from one row. */
export function longBookmarks(count: number) {
  return manyBookmarks(count).map((bookmark) => ({
    ...bookmark,
    title: `${LONG_TITLE} ${bookmark.title} ${LONG_TITLE.slice(0, 30)}`,
  }));
}
