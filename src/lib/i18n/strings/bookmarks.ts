import type { Translation } from '../translation';

export const en = {
  tagline: 'Posts to come back to',
  count_one: '{{count, number}} saved post',
  count_other: '{{count, number}} saved posts',
  matches: '{{shown, number}} of {{total, number}} saved posts',
  search: 'Search bookmarks',
  remove: 'Remove bookmark: {{title}}',
  removed: 'Bookmark removed',
  empty: {
    title: 'No bookmarks',
    message: 'Tap Bookmark under any post, and it will be waiting here.',
    action: 'Browse boards',
  },
  noMatch: {
    title: 'No matches',
    message: 'No saved title has all of these words.',
    action: 'Show all bookmarks',
  },
} as const;

export const ko: Translation<typeof en> = {
  tagline: '다시 보고 싶은 글',
  count_other: '저장한 글 {{count, number}}개',
  matches: '저장한 글 {{total, number}}개 중 {{shown, number}}개',
  search: '북마크 검색',
  remove: '북마크 삭제: {{title}}',
  removed: '북마크를 삭제했어요',
  empty: {
    title: '북마크가 없어요',
    message: '글 아래의 북마크를 누르면 여기에 모아 둘게요.',
    action: '게시판 둘러보기',
  },
  noMatch: {
    title: '검색 결과가 없어요',
    message: '이 단어가 모두 들어간 제목이 없어요.',
    action: '북마크 전체 보기',
  },
};
