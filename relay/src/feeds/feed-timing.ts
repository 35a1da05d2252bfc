import { MINUTE_MS } from '@kkachi/contract/limits';

import { timeScale } from '../fetching/manners';

export interface FeedTiming {
  /** Longer than a poll, so that readers of a watched deal board cost its site nothing. */
  freshMs: number;
  /** How old a first page may grow before an unread dot asks for it again. */
  dotFreshMs: number;
  /** How soon statuses show what another process has found. */
  storeFreshMs: number;
  firstBackOffMs: number;
  maxBackOffMs: number;
  /** How old a first page may be to be shown in place of a slow site's answer. */
  stopgapMs: number;
  /** How long a reader waits for a slow site when there is such a page. */
  shortWaitMs: number;
  /** And when there is none. Past 15 s the app would blame the network rather than the site. */
  longWaitMs: number;
}

export function feedTimingFor(pollSeconds: number): FeedTiming {
  const scale = timeScale(pollSeconds);
  // However fast the polls are, a crowd of readers still shares one request.
  const freshMs = Math.max(10_000, 45_000 * scale);
  return {
    freshMs,
    dotFreshMs: Math.max(freshMs, 2 * MINUTE_MS * scale),
    storeFreshMs: 15_000 * scale,
    firstBackOffMs: 30_000 * scale,
    maxBackOffMs: 5 * MINUTE_MS * scale,
    stopgapMs: 10 * MINUTE_MS,
    shortWaitMs: 3000,
    longWaitMs: 12_000,
  };
}

export function backOffMs(failures: number, { firstBackOffMs, maxBackOffMs }: FeedTiming): number {
  return Math.min(firstBackOffMs * 2 ** (failures - 1), maxBackOffMs);
}
