import { expect, it } from 'vitest';

import { latestPostId } from '../latest-post';

const post = (number, postedAt) => ({ id: `site:${number}`, postedAt });

it('looks past an older post that is pinned first', () => {
  const posts = [
    post(5, '2026-07-03T09:00:00Z'),
    post(9, '2026-07-04T12:10:00Z'),
    post(8, '2026-07-04T12:00:00Z'),
  ];
  expect(latestPostId(posts)).toBe('site:9');
});

it('takes the larger number among posts that give only their day', () => {
  const posts = [998, 1001, 1000, 999].map((number) => post(number, '2026-07-04T12:00:00Z'));
  expect(latestPostId(posts)).toBe('site:1001');
});

it('compares moments, whatever zone they are written in', () => {
  expect(latestPostId([post(2, '2026-07-04T20:00:00+09:00'), post(1, '2026-07-04T12:00:00Z')])).toBe(
    'site:1',
  );
});

it('finds none in an empty list', () => {
  expect(latestPostId([])).toBeNull();
});
