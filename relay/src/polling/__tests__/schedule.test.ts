import { HOUR_MS } from '@kkachi/contract/limits';
import { expect, it } from 'vitest';

import { buildDeal } from '../../../../test/scripted-source';
import type { PageOutcome } from '../../fetching/board-source';
import { advance, duePage, type Progress } from '../schedule';

const START = Date.parse('2027-01-07T00:00:00Z');
const FAILED: PageOutcome = { kind: 'failed', cause: 'HTTP 403' };
const NEW_BOARD: Progress = {
  watched: true,
  checkedAt: null,
  failures: 0,
  retryAt: null,
  sweptAt: null,
  sweepPage: null,
  sweepEndId: null,
  lastPage: null,
};

function pageAged(...hours: number[]): PageOutcome {
  const posts = hours.map((age) => buildDeal({ postedAt: new Date(START - age * HOUR_MS).toISOString() }));
  return { kind: 'posts', posts, hasMore: true };
}

/** The seconds at which each page is read. */
function simulate(
  seconds: number,
  site: (page: number, second: number) => PageOutcome,
  start: Partial<Progress> = {},
  pollMs = 30_000,
) {
  let progress = { ...NEW_BOARD, ...start };
  const reads: Record<number, number[]> = {};
  for (let second = 0; second <= seconds; second++) {
    const timing = { now: START + second * 1000, pollMs };
    const page = duePage(progress, timing);
    if (page === null) continue;
    (reads[page] ??= []).push(second);
    progress = { ...progress, ...advance(progress, page, site(page, second), timing) };
  }
  return reads;
}

it('reads page 1 every 30 s while a rule watches the board, and every 5 minutes otherwise', () => {
  expect(simulate(90, () => pageAged(25))).toEqual({ 1: [0, 30, 60, 90] });
  expect(simulate(600, () => pageAged(25), { watched: false })).toEqual({ 1: [0, 300, 600] });
});

it('does not make a newly watched board wait out its 5 minutes', () => {
  expect(simulate(0, () => pageAged(25), { checkedAt: new Date(START - 31_000) })).toEqual({ 1: [0] });
});

it('pages back every 5 minutes until a last row is too old, whatever is pinned on top', () => {
  const pages = [pageAged(900, 1, 2), pageAged(900, 23), pageAged(23, 25), pageAged(26)];
  const reads = simulate(310, (page) => pages[page - 1]!, { watched: false });
  expect(reads).toEqual({ 1: [0, 300], 2: [1, 301], 3: [2, 302] });
});

it('keeps page 1 on time during a long sweep, which ends at page 50', () => {
  const reads = simulate(90, () => pageAged(1));
  expect(reads[1]).toEqual([0, 30, 60, 90]);
  expect(Object.keys(reads)).toHaveLength(50);
});

it('gets on with a sweep even when page 1 is always due', () => {
  expect(simulate(4, () => pageAged(1), {}, 500)).toEqual({ 1: [0, 2, 4], 2: [1], 3: [3] });
});

it('stops paging back on a site that repeats its last page', () => {
  const only = pageAged(1, 2);
  expect(simulate(20, () => only)).toEqual({ 1: [0], 2: [1] });
});

it.each([FAILED, { kind: 'end' } as const])('does not back off when a later page is $kind', (later) => {
  expect(simulate(90, (page) => (page === 1 ? pageAged(1) : later))).toEqual({ 1: [0, 30, 60, 90], 2: [1] });
});

it('backs off to 5 minutes while a board fails, never gives up, and recovers unaided', () => {
  const reads = simulate(1110, (_, second) => (second < 1000 ? FAILED : pageAged(25)));
  expect(reads).toEqual({ 1: [0, 30, 90, 210, 450, 750, 1050, 1080, 1110] });
  expect(simulate(300, () => FAILED, { failures: 5000 })).toEqual({ 1: [0, 300] });
});

it('waits as long as the site asks', () => {
  expect(simulate(3600, () => ({ ...FAILED, retryAfterMs: HOUR_MS }))).toEqual({ 1: [0, 3600] });
});

it('tries a busy site again soon, and counts no failure', () => {
  const reads = simulate(36, (_, second) =>
    second < 5 ? { kind: 'busy', retryAfterMs: 2000 } : pageAged(25),
  );
  expect(reads).toEqual({ 1: [0, 2, 4, 6, 36] });
});

it('goes on polling after the clock was set back', () => {
  expect(simulate(30, () => pageAged(25), { checkedAt: new Date(START + HOUR_MS) })).toEqual({ 1: [0, 30] });
});
