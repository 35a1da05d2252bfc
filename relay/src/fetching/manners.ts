import { HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';

/** The name that robots.txt knows the relay by. */
export const PRODUCT_TOKEN = 'Kkachi';
export const USER_AGENT = `${PRODUCT_TOKEN}/1.0 (relay for deal alerts; reads board lists only)`;

/** How much the relay asks of one site, and how much it puts up with. */
export interface Manners {
  /** The request budget: the least time from one request's start to the next. */
  gapMs: number;
  /** For one page, with its robots.txt, redirects and body. */
  timeoutMs: number;
  /** After decompression. */
  maxBytes: number;
  /** How long a reader's request may keep a poll waiting before it is cut off. */
  graceMs: number;
  maxWaitingReaders: number;
  /** A reader who has queued for this long has given up, so the site is spared the request. */
  maxReaderWaitMs: number;
  /** How long to stay away when a site asks for a rest without saying how long. */
  restMs: number;
  robotsLifetimeMs: number;
}

/** Intervals shrink with a poll faster than the usual 30 s, but a slower poll does not slow readers. */
export function timeScale(pollSeconds: number): number {
  return Math.min(1, pollSeconds / 30);
}

export function mannersFor(pollSeconds: number, sitesOrigin: string | undefined): Manners {
  const scale = timeScale(pollSeconds);
  return {
    // However fast an operator polls, the sites themselves get at most two requests a second.
    gapMs: sitesOrigin ? 500 * scale : 500,
    timeoutMs: 10_000,
    maxBytes: 4 * 1024 * 1024,
    graceMs: 1000,
    maxWaitingReaders: 20,
    maxReaderWaitMs: 12_000,
    restMs: MINUTE_MS * scale,
    robotsLifetimeMs: HOUR_MS * scale,
  };
}
