import type { FeedItem } from '@kkachi/contract/feed';
import type { FrameLocator, Page } from '@playwright/test';

import type { Bookmark } from '../../src/lib/bookmarks/bookmark';
import { aBookmark } from '../../test/app/builders';

export const DEAL_TITLE = '[11번가] 65W GaN 3포트 충전기 (17,900원/무료)';

export function postPath({ url, id, boardId, title }: FeedItem): string {
  return `/post?${new URLSearchParams({ url, postId: id, boardId, title })}`;
}

export function linkPath(url: string): string {
  return `/post?${new URLSearchParams({ url })}`;
}

export function bookmarkOf({ id, boardId, title, url }: FeedItem): Bookmark {
  return aBookmark({ postId: id, boardId, title, url });
}

/** The page on show. Those behind it keep their frames. */
export function shownPage(page: Page): FrameLocator {
  return page.locator('iframe').last().contentFrame();
}
