import type { FeedItem } from '@kkachi/contract/feed';

import type { AlertEvent } from '../../src/lib/alerts/alert-event';
import type { AlertsState } from '../../src/lib/alerts/alerts-slice';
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

/** "Saved 1" is the newest. */
export function manyBookmarks(count: number): Bookmark[] {
  return Array.from({ length: count }, (_, index) =>
    aBookmark({
      postId: `clien:${index + 1}`,
      title: `Saved ${index + 1}`,
      url: `https://m.clien.net/service/board/jirum/${index + 1}`,
      savedAt: new Date(Date.parse(SOME_TIME) - index * 60_000).toISOString(),
    }),
  );
}

export function anAlert(overrides: Partial<AlertEvent> = {}): AlertEvent {
  const { ruleId = numberedId(1), postId = 'ppomppu:ppomppu-101' } = overrides;
  return {
    id: `${ruleId}:${postId}`,
    ruleId,
    postId,
    boardId: 'ppomppu-ppomppu',
    title: 'USB-C charger 65W',
    url: 'https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=101',
    upvotes: 42,
    comments: 17,
    ended: false,
    spoiler: false,
    adult: false,
    keyword: 'charger',
    receivedAt: SOME_TIME,
    read: false,
    announced: true,
    ...overrides,
  };
}

/** The stored alerts of a phone that received these, given newest first. */
export function aHistory(history: AlertEvent[]): AlertsState {
  return { history, seen: history.map(({ id, receivedAt }) => [id, Date.parse(receivedAt)]), setAside: [] };
}

export function aPost(overrides: Partial<FeedItem> = {}): FeedItem {
  const { postId: id, boardId, title, url } = aBookmark();
  return {
    id,
    boardId,
    title,
    url,
    author: 'sam',
    postedAt: SOME_TIME,
    upvotes: 42,
    comments: 17,
    thumbnailUrl: null,
    adult: false,
    ended: false,
    spoiler: false,
    ...overrides,
  };
}
