import type { PageOutcome, Purpose } from './board-source';
import type { Manners } from './manners';
import type { Pace } from './pace';
import { within } from './within';

type Visit = (signal: AbortSignal) => Promise<PageOutcome>;

interface Job {
  purpose: Purpose;
  visit: Visit;
  resolve: (outcome: PageOutcome) => void;
  reject: (error: unknown) => void;
  queuedAt: number;
}

interface QueueOptions {
  manners: Manners;
  pace: Pace;
  /** Keeps other processes away from the site while `work` runs. */
  inTurn: (work: () => Promise<void>) => Promise<void>;
  now: () => number;
}

const BUSY: PageOutcome = { kind: 'busy', retryAfterMs: 5000 };
const GAVE_WAY = new Error('Gave way to a poll');

/** Asks one site one thing at a time, polls first. */
export class SiteQueue {
  private readonly waiting: Record<Purpose, Job[]> = { polling: [], browsing: [] };
  private current?: { stop: AbortController; done: Promise<true>; overdue: boolean };
  private working = false;
  private closed = false;

  constructor(private readonly options: QueueOptions) {}

  run(purpose: Purpose, visit: Visit): Promise<PageOutcome> {
    const { manners, now } = this.options;
    const full = purpose === 'browsing' && this.waiting.browsing.length >= manners.maxWaitingReaders;
    if (this.closed || full) return Promise.resolve(BUSY);
    return new Promise((resolve, reject) => {
      this.waiting[purpose].push({ purpose, visit, resolve, reject, queuedAt: now() });
      this.makeWayForPolls();
      if (!this.working) void this.work();
    });
  }

  close(): void {
    this.closed = true;
    this.current?.stop.abort();
    this.dismissWaiting();
  }

  private async work(): Promise<void> {
    this.working = true;
    while (this.waiting.polling.length + this.waiting.browsing.length > 0) {
      // Without a turn (the database is down) nobody may ask, and no board is to blame.
      await this.options.inTurn(() => this.useTurn()).catch(() => this.dismissWaiting());
      await this.current?.done;
      this.current = undefined;
    }
    this.working = false;
  }

  /** The job is chosen only now, so that a poll which came during the wait for the turn goes first. */
  private async useTurn(): Promise<void> {
    const { manners, pace, now } = this.options;
    const job = this.waiting.polling.shift() ?? this.waiting.browsing.shift();
    if (!job) return;
    if (job.purpose === 'browsing' && now() - job.queuedAt > manners.maxReaderWaitMs)
      return job.resolve(BUSY);

    const stop = new AbortController();
    const current = (this.current = { stop, done: this.attempt(job, stop), overdue: false as boolean });
    if (job.purpose === 'polling') await current.done;
    // A slow reader carries on without the turn, since a poll may be waiting for it in another process.
    else current.overdue = !(await within(manners.graceMs, current.done));
    this.makeWayForPolls();
    // Keeping the turn through the gap is what makes the budget hold across processes.
    await pace.rested;
  }

  private async attempt(job: Job, stop: AbortController): Promise<true> {
    const timer = setTimeout(() => stop.abort(), this.options.manners.timeoutMs);
    try {
      const outcome = await job.visit(stop.signal);
      // Being cut off says nothing about the board. The reader tries again until it has waited too long.
      const gaveWay = outcome.kind === 'failed' && stop.signal.reason === GAVE_WAY;
      if (this.closed) job.resolve(BUSY);
      else if (gaveWay) this.waiting.browsing.unshift(job);
      else job.resolve(outcome);
    } catch (error) {
      job.reject(error);
    }
    clearTimeout(timer);
    return true;
  }

  private makeWayForPolls(): void {
    if (this.current?.overdue && this.waiting.polling.length > 0) this.current.stop.abort(GAVE_WAY);
  }

  private dismissWaiting(): void {
    for (const job of [...this.waiting.polling.splice(0), ...this.waiting.browsing.splice(0)])
      job.resolve(BUSY);
  }
}
