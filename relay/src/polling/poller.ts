import { findBoard, type Board } from '@kkachi/contract/catalogue';

import { repeat, type Stoppable } from '../repeat';
import { claim, findUnleasedBoards, renew, type BoardRow, type Lease } from './leases';
import { pollPage, type PollingParts } from './poll-page';
import { duePage } from './schedule';

const LONGEST_TICK_MS = 500;
const SHORTEST_LEASE_MS = 1000;

/** Every process runs one. The schedule lives in the database, and a due page goes to whoever claims it. */
export function startPoller(parts: PollingParts): Stoppable {
  const { database, logger, metrics, pollMs, now, signal } = parts;
  // A dead process's board is free again after one poll.
  const leaseMs = Math.max(pollMs, SHORTEST_LEASE_MS);
  const running = new Map<string, Promise<unknown>>();
  const leases = new Set<Lease>();

  async function claimAndPoll(board: Board, page: number, row: BoardRow): Promise<void> {
    const lease = await claim(database.queries, row, leaseMs);
    if (!lease) return;
    leases.add(lease);
    await pollPage(parts, { board, page, progress: row, lease }).finally(() => leases.delete(lease));
  }

  async function tick(): Promise<void> {
    await renew(database.queries, [...leases], leaseMs);
    for (const row of await findUnleasedBoards(database.queries)) {
      const board = findBoard(row.id);
      if (!board?.alertable || running.has(board.id) || signal.aborted) continue;
      metrics.boardFailures.set({ board: board.id }, row.failures);

      const page = duePage(row, { now: now(), pollMs });
      if (page === null) continue;
      const poll = claimAndPoll(board, page, row)
        .catch((error: unknown) => logger.error({ error, board: board.id, page }, 'poll failed'))
        .finally(() => running.delete(board.id));
      running.set(board.id, poll);
    }
  }

  const tickMs = Math.min(pollMs / 5, LONGEST_TICK_MS);
  const ticking = repeat(tickMs, tick, (error) => logger.error({ error }, 'scheduling failed'));

  return {
    async stop() {
      await ticking.stop();
      await Promise.all(running.values());
    },
  };
}
