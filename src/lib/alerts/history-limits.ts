import { INBOX_LIFETIME_MS } from '@kkachi/contract/limits';

import type { AlertEvent } from './alert-event';

export type SeenAlert = [id: string, seenAt: number];

/** Together about 1 MB of the 6 MB that Android gives the app's storage. */
export const HISTORY_LIMITS = { entries: 1000, bytes: 700_000, seenIds: 5000, setAside: 200 } as const;

const SEEN_LIFETIME_MS = 2 * INBOX_LIFETIME_MS;

/** Keeps the newest entries, which come first. */
export function capHistory(entries: AlertEvent[]): AlertEvent[] {
  const encoder = new TextEncoder();
  let bytes = 0;
  return entries.slice(0, HISTORY_LIMITS.entries).filter((entry) => {
    bytes += encoder.encode(JSON.stringify(entry)).length;
    return bytes <= HISTORY_LIMITS.bytes;
  });
}

/** Keeps the newest ids, which come first. */
export function capSeen(seen: SeenAlert[], now: number): SeenAlert[] {
  return seen.slice(0, HISTORY_LIMITS.seenIds).filter(([, seenAt]) => now - seenAt < SEEN_LIFETIME_MS);
}
