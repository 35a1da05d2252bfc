import { expect, it } from 'vitest';

import { readCount } from '../read-count';

it.each([
  [undefined, 0],
  ['', 0],
  ['-', 0],
  ['-0', 0],
  ['3 - 1', 3],
  ['7 / 2', 7],
  ['[6574/2]', 6574],
  ['추천 1,204', 1204],
  ['-4', -4],
  ['2.9천', 2900],
  ['6.4만', 64_000],
  ['21.9 k', 21_900],
  ['5 more', 5],
  ['9'.repeat(400), 2_147_483_647],
])('the count in "%s" is %i', (text, count) => {
  expect(readCount(text)).toBe(count);
});
