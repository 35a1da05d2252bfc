import { expect, it } from 'vitest';

import { buildDeal } from '../../../../test/scripted-source';
import { isBetterTime, mergeListing, timeOf } from '../merge-post';

it.each([
  ['takes a finer time, even a later one', 'exact', '09:40', true],
  ['takes an equally fine time that is earlier', 'hour', '08:30', true],
  ['keeps its time when the post is bumped', 'hour', '20:00', false],
  ['never takes a coarser time, even an earlier one', 'day', '01:00', false],
] as const)('%s', (_, timePrecision, clock, replaces) => {
  const stored = { postedAt: new Date('2027-01-07T09:00Z'), timePrecision: 'hour' } as const;
  expect(isBetterTime({ postedAt: new Date(`2027-01-07T${clock}Z`), timePrecision }, stored)).toBe(replaces);
});

it('dates a post from the future at its first sight', () => {
  const now = Date.parse('2027-01-07T09:00Z');
  expect(timeOf(buildDeal({ postedAt: '2031-01-01T00:00:00Z' }), now).postedAt).toEqual(new Date(now));
});

it('keeps a whole title and its marks when the list cuts it, and takes the new counts', () => {
  const stored = mergeListing(buildDeal({ title: 'A long Title (19금)', adult: true }));
  const seen = buildDeal({ title: 'A long Ti...', titleCut: true, upvotes: 4, ended: true });
  expect(mergeListing(seen, stored)).toMatchObject({
    title: 'A long Title (19금)',
    foldedTitle: 'a long title (19금)',
    titleCut: false,
    adult: true,
    ended: true,
    upvotes: 4,
  });
});

it('replaces a cut title with a whole one', () => {
  const stored = mergeListing(buildDeal({ title: 'A long Ti...', titleCut: true }));
  expect(mergeListing(buildDeal({ title: 'A long Title' }), stored)).toMatchObject({
    title: 'A long Title',
    titleCut: false,
  });
});

it('takes an edited title, even a cut one, so that its new words can alert', () => {
  const stored = mergeListing(buildDeal({ title: '(품절) 충전기', ended: true }));
  const seen = buildDeal({ title: '삼성 충전기 다시 풀렸네요...', titleCut: true });
  expect(mergeListing(seen, stored)).toMatchObject({ title: seen.title, ended: false });
});
