// Which page of a board to read next. Page 1 brings the new posts. A sweep goes on from page 2, one page
// a turn, back to 24 hours, because counts keep growing after a post has left the first page.
import { isInAlertWindow } from '@kkachi/contract/match';

import type { PageOutcome } from '../fetching/board-source';

export interface Progress {
  /** A rule has this board among its sources. */
  watched: boolean;
  /** When page 1 was last asked for. */
  checkedAt: Date | null;
  /** Of page 1, in a row. */
  failures: number;
  /** The site asked to be left alone until then. */
  retryAt: Date | null;
  /** When the last sweep began. */
  sweptAt: Date | null;
  /** The next page of the sweep under way. */
  sweepPage: number | null;
  /** The last post of the page before that. */
  sweepEndId: string | null;
  lastPage: number | null;
}

export interface Timing {
  now: number;
  pollMs: number;
}

// Counted in polls, so that POLL_SECONDS scales them all. Ten polls are 5 minutes by default.
const IDLE_POLLS = 10;
const SWEEP_POLLS = 10;
const LONGEST_BACK_OFF = { watched: 10, idle: 20 };

const LAST_SWEEP_PAGE = 50;

function hasPassed(since: Date | null, polls: number, { now, pollMs }: Timing): boolean {
  // A time far in the future means that a clock was set back, which must not stop the polling.
  return since === null || Math.abs(now - since.getTime()) >= polls * pollMs;
}

function pollsBetweenChecks({ watched, failures }: Progress): number {
  const backOff = 2 ** Math.max(failures - 1, 0);
  return watched
    ? Math.min(backOff, LONGEST_BACK_OFF.watched)
    : Math.min(IDLE_POLLS * backOff, LONGEST_BACK_OFF.idle);
}

export function duePage(progress: Progress, timing: Timing): number | null {
  if (progress.retryAt && timing.now < progress.retryAt.getTime()) return null;
  // On a site so slow that page 1 is always due, the two take turns.
  if (progress.sweepPage !== null && progress.lastPage === 1) return progress.sweepPage;
  return hasPassed(progress.checkedAt, pollsBetweenChecks(progress), timing) ? 1 : progress.sweepPage;
}

/** The last row decides, since older posts get pinned at the top. */
function sweepBeyond(
  page: number,
  outcome: PageOutcome,
  now: number,
): Pick<Progress, 'sweepPage' | 'sweepEndId'> {
  const last = outcome.kind === 'posts' && outcome.hasMore ? outcome.posts.at(-1) : undefined;
  return last && page < LAST_SWEEP_PAGE && isInAlertWindow(last.postedAt, now)
    ? { sweepPage: page + 1, sweepEndId: last.id }
    : { sweepPage: null, sweepEndId: null };
}

/** What reading `page` changes. */
export function advance(
  progress: Progress,
  page: number,
  outcome: PageOutcome,
  timing: Timing,
): Partial<Progress> {
  const { now } = timing;
  const retryAt =
    'retryAfterMs' in outcome && outcome.retryAfterMs ? new Date(now + outcome.retryAfterMs) : null;
  if (outcome.kind === 'busy') return { retryAt };

  const sweep = sweepBeyond(page, outcome, now);
  if (page > 1) {
    // Some sites answer every page past their last with the last.
    const repeats = sweep.sweepEndId === progress.sweepEndId;
    return { retryAt, lastPage: page, ...(repeats ? { sweepPage: null } : sweep) };
  }

  const checked = { retryAt, lastPage: 1, checkedAt: new Date(now) };
  if (outcome.kind !== 'posts') return { ...checked, failures: progress.failures + 1, sweepPage: null };

  const startsSweep =
    sweep.sweepPage !== null &&
    progress.sweepPage === null &&
    hasPassed(progress.sweptAt, SWEEP_POLLS, timing);
  return { ...checked, failures: 0, ...(startsSweep && { ...sweep, sweptAt: new Date(now) }) };
}
