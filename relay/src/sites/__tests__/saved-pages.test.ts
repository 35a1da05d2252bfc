import { BOARDS, findBoard, findSiteByHost } from '@kkachi/contract/catalogue';
import { feedItemSchema } from '@kkachi/contract/feed';
import { describe, expect, it } from 'vitest';

import {
  expectedPosts,
  hasSavedPages,
  savedBytes,
  savedLists,
  savedPage,
} from '../../../../test/saved-pages';
import { readList } from '../read-list';

function read(page, boardId = page.readAs) {
  const context = { board: findBoard(boardId), now: new Date(page.capturedAt) };
  return readList({ bytes: savedBytes(page), charset: page.charset }, context);
}

/** Works back from our time to the page's words, so that it shares nothing with the code under test. */
function expectTime(post, label, capturedAt) {
  const [, amount, unit] = label.match(/(\d+) ?(분|시간)/) ?? [];
  if (unit) {
    expect(Date.parse(capturedAt) - Date.parse(post.postedAt)).toBe(amount * (unit === '분' ? 60e3 : 3600e3));
  } else if (/[A-Z]/.test(label)) {
    expect(post.postedAt).toBe(new Date(/T[\d:]+$/.test(label) ? `${label}Z` : label).toISOString());
  } else {
    const inSeoul = new Date(post.postedAt).toLocaleString('sv', { timeZone: 'Asia/Seoul' });
    expect(inSeoul).toContain(label.replace(/[./]/g, '-'));
    const days = (Date.parse(capturedAt) - Date.parse(post.postedAt)) / 86400e3;
    if (/^[\d:]+$/.test(label)) expect(days).toBeLessThan(1);
    if (/^\d\d\D\d\d$/.test(label)) expect(days).toBeLessThan(30);
  }
}

describe.skipIf(!hasSavedPages)('real saved pages', () => {
  it.each(savedLists)('$file gives its expected posts', (list) => {
    const { posts } = read(list);
    const expected = expectedPosts(list);
    expect(posts).toMatchObject(
      expected.map((post) => ({
        id: expect.stringMatching(`^${list.siteId}:(\\w+-)?${post.postNo}$`),
        title: post.title,
        author: post.author ?? '',
        upvotes: post.upvotes ?? 0,
        comments: post.comments ?? 0,
        thumbnailUrl: post.thumbnailUrl?.replace(/^http:/, 'https:') ?? null,
        adult: post.adult ?? false,
        ended: post.ended ?? false,
      })),
    );
    posts.forEach((post, index) => {
      feedItemSchema.parse(post);
      expect(findSiteByHost(new URL(post.url).hostname).id).toBe(list.siteId);
      expectTime(post, expected[index].postedAtExact ?? expected[index].postedAtText, list.capturedAt);
    });
  });

  it('names a security check as the cause', () => {
    expect(read(savedPage('total-blocked'), 'theqoo-hot').cause).toContain('security check');
  });

  it('fails on an error page sent in place of a feed', () => {
    expect(read(savedPage('deals-blocked'), 'ozbargain-deals').cause).toContain('no list');
  });

  it("fails on another site's list, as it would on a redesign", () => {
    const others = BOARDS.filter((board) => board.siteId !== 'theqoo');
    expect(others.filter((board) => read(savedPage('theqoo/hot-list'), board.id).kind !== 'failed')).toEqual(
      [],
    );
  });
});
