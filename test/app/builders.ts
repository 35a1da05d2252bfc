import type { UserBoard } from '../../src/lib/boards/user-board';
import type { Bookmark } from '../../src/lib/bookmarks/bookmark';
import type { AlertRule } from '../../src/lib/rules/alert-rule';

const SOME_TIME = '2027-01-05T09:00:00.000Z';

export function numberedId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function someBoards(...boardIds: string[]): UserBoard[] {
  return boardIds.map((boardId, position) => ({
    boardId,
    position,
    addedAt: SOME_TIME,
    lastSeenPostId: null,
  }));
}

export function aBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  return {
    postId: 'clien:101',
    boardId: 'clien-jirum',
    title: '65W GaN 3포트 충전기 (17,900원/무료)',
    url: 'https://m.clien.net/service/board/jirum/101',
    savedAt: SOME_TIME,
    ...overrides,
  };
}

export function aRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return {
    id: numberedId(1),
    includeKeywords: ['charger'],
    excludeKeywords: [],
    minUpvotes: null,
    minComments: null,
    sourceBoardIds: ['ppomppu-ppomppu'],
    enabled: true,
    syncState: 'synced',
    updatedAt: SOME_TIME,
    ...overrides,
  };
}
