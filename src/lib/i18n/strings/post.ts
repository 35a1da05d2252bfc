import type { Translation } from '../translation';

export const en = {
  actions: {
    bookmark: 'Bookmark',
    removeBookmark: 'Remove bookmark',
    share: 'Share link',
    openInBrowser: 'Open in browser',
  },
  links: {
    noApp: 'No app on this phone can open this link',
    copied: 'Link copied',
    notShared: 'Could not share the link',
  },
} as const;

export const ko: Translation<typeof en> = {
  actions: {
    bookmark: '북마크',
    removeBookmark: '북마크 해제',
    share: '링크 공유',
    openInBrowser: '브라우저로 열기',
  },
  links: {
    noApp: '이 링크를 열 수 있는 앱이 없어요',
    copied: '링크를 복사했어요',
    notShared: '링크를 공유하지 못했어요',
  },
};
