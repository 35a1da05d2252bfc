import { LIMITS } from '@kkachi/contract/limits';
import fc from 'fast-check';

import { atPlace, canPage, hasHeldPosts, startFeed, withFirstPage, withNextPage } from '../feed';
import { aPage, numbersOf, postNo, postsNo } from './feed-builders';

const twoPages = withNextPage(withFirstPage(startFeed(), aPage([9, 8, 7])), 2, aPage([6, 5, 4]));

describe('paging', () => {
  it('neither repeats nor skips a post, however many arrive between pages', () => {
    const property = fc.property(fc.array(fc.nat(25), { maxLength: 12 }), (arrivals) => {
      let latest = 1000;
      const pageNow = (page: number) =>
        aPage(Array.from({ length: 10 }, (_, row) => latest - (page - 1) * 10 - row));
      let feed = withFirstPage(startFeed(), pageNow(1));
      for (const count of arrivals) {
        latest += count;
        feed = withNextPage(feed, feed.page + 1, pageNow(feed.page + 1));
      }
      const numbers = numbersOf(feed.items);
      const older = numbers.filter((number) => number <= 1000);
      expect(new Set(numbers).size).toBe(numbers.length);
      expect(older).toEqual(older.map((_, row) => 1000 - row));
    });
    fc.assert(property, { seed: 6 });
  });

  it('shows a pinned post once when its page lists it twice', () => {
    expect(numbersOf(withFirstPage(startFeed(), aPage([7, 9, 8, 7])).items)).toEqual([7, 9, 8]);
  });

  it('drops a page that was asked for before a refresh, which would leave a gap', () => {
    const refreshed = withFirstPage(twoPages, aPage([10, 9, 8]));
    expect(numbersOf(withNextPage(refreshed, 3, aPage([3, 2, 1])).items)).toEqual([10, 9, 8]);
  });

  it('does not take a failing page for the end of the board', () => {
    const feed = withNextPage(twoPages, 3, aPage([], { failing: true, hasMore: false }));
    expect(feed).toMatchObject({ page: 2, hasMore: true, paging: { trouble: 'failing' } });
  });

  it('waits for a first page, and stops at the last page that the relay serves', () => {
    const last = withNextPage({ ...twoPages, page: LIMITS.feedPage - 1 }, LIMITS.feedPage, aPage([1]));
    expect([startFeed(), twoPages, last].map(canPage)).toEqual([false, true, false]);
  });
});

describe('a refresh', () => {
  it('keeps the posts when a failing site has none to give', () => {
    const feed = withFirstPage(twoPages, aPage([], { failing: true }));
    expect(feed).toMatchObject({ items: twoPages.items, refresh: { trouble: 'failing' } });
  });

  it('only updates counts under someone reading further down, until they return to the top', () => {
    const fresh = aPage([], { items: [postNo(10), postNo(9, { upvotes: 99 })] });
    const reading = withFirstPage(atPlace(twoPages, 'clien:5'), fresh);
    expect(numbersOf(reading.items)).toEqual([9, 8, 7, 6, 5, 4]);
    expect([reading.items[0]?.upvotes, reading.latestId, hasHeldPosts(reading)]).toEqual([
      99,
      'clien:9',
      true,
    ]);
    expect(atPlace(reading, null)).toMatchObject({
      items: fresh.items,
      latestId: 'clien:10',
      page: 1,
      held: null,
    });
  });

  it('completes a first page that the cache had only in part', () => {
    const cached = atPlace(startFeed({ items: postsNo(9, 8), fetchedAt: null }), 'clien:8');
    expect(numbersOf(withFirstPage(cached, aPage([10, 9, 8, 7, 6])).items)).toEqual([9, 8, 7, 6]);
  });
});
