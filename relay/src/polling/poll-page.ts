import type { Board } from '@kkachi/contract/catalogue';
import type { Logger } from 'pino';

import type { Database } from '../db/database';
import { lockSiteForPosts } from '../db/locks';
import type { Feeds } from '../feeds/feeds';
import type { BoardSource, PageOutcome } from '../fetching/board-source';
import type { Metrics } from '../metrics';
import { release, type Lease } from './leases';
import { advance, type Progress } from './schedule';
import { storePosts } from './store-posts';

export interface PollingParts {
  database: Database;
  source: BoardSource;
  feeds: Pick<Feeds, 'accept'>;
  metrics: Metrics;
  logger: Logger;
  pollMs: number;
  now: () => number;
  /** Aborted when the relay stops. */
  signal: AbortSignal;
}

export interface Poll {
  board: Board;
  page: number;
  progress: Progress;
  lease: Lease;
}

function logChange(logger: Logger, { board, page, progress }: Poll, outcome: PageOutcome): void {
  if (outcome.kind === 'failed') {
    const message = page === 1 ? 'board failing' : 'later page failed';
    logger.warn({ board: board.id, page, cause: outcome.cause }, message);
  } else if (outcome.kind === 'posts' && progress.failures > 0) {
    logger.info({ board: board.id }, 'board recovered');
  }
}

/** Reads one page. Its counts, its alerts and the board's progress are committed together or not at all. */
export async function pollPage(parts: PollingParts, poll: Poll): Promise<void> {
  const { database, source, feeds, metrics, logger, pollMs, signal } = parts;
  const { board, page, progress, lease } = poll;

  const outcome = await source.list(board, page, 'polling');
  if (signal.aborted) {
    // The request was abandoned, which says nothing about the board. Another process can have it at once.
    await release(database.queries, lease, {});
    return;
  }

  const now = parts.now();
  const stopTimer = metrics.storeSeconds.startTimer();
  const stored = await database.transaction(async (queries) => {
    await lockSiteForPosts(queries, board.siteId);
    const held = await release(queries, lease, advance(progress, page, outcome, { now, pollMs }));
    return held && outcome.kind === 'posts' ? storePosts(queries, lease.key, outcome.posts, now) : undefined;
  });
  stopTimer();
  await feeds.accept(board, page, outcome);

  metrics.alertsRecorded.inc(stored?.alerts ?? 0);
  logger.debug({ board: board.id, page, outcome: outcome.kind, ...stored }, 'page polled');
  logChange(logger, poll, outcome);
}
