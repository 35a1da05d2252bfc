import { orderDeals } from '../deal-order';
import { findFirstOldPost } from '../last-visit';
import { numbersOf, postNo, postsNo } from './feed-builders';

describe('All deals', () => {
  it('orders by the moment of posting, whatever the time zone', () => {
    const seoul = postNo(1, { postedAt: '2027-01-05T18:00:00+09:00' });
    const later = postNo(2, { postedAt: '2027-01-05T09:01:00Z' });
    expect(numbersOf(orderDeals([seoul, later], 'newest'))).toEqual([2, 1]);
  });

  it('ranks by upvotes, then comments, with ended deals last', () => {
    const deals = [
      postNo(1, { upvotes: 500, ended: true }),
      postNo(2, { upvotes: 10, comments: 9 }),
      postNo(3, { upvotes: 10, comments: 1 }),
      postNo(4, { upvotes: -2 }),
      postNo(5, { upvotes: 30 }),
    ];
    expect(numbersOf(orderDeals(deals, 'hottest'))).toEqual([5, 2, 3, 4, 1]);
  });
});

describe('the line for what is new since post 5', () => {
  it.each([
    ['goes under the new posts', [7, 6, 5, 4], 'clien:5'],
    ['ignores an old post pinned above them', [1, 7, 6, 5], 'clien:5'],
    ['survives the deletion of post 5', [7, 6, 4], 'clien:4'],
    ['is absent when nothing is new', [1, 5, 4], null],
    ['is absent while everything loaded is new', [8, 7, 6], null],
    ['is absent on a list ranked by votes', [7, 3, 6, 5], null],
  ])('%s', (_, numbers, firstOld) => {
    expect(findFirstOldPost(postsNo(...numbers), postNo(5))).toBe(firstOld);
  });
});
