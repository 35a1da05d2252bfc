import { feedPageSchema } from '@kkachi/contract/feed';
import { LIMITS } from '@kkachi/contract/limits';
import type { z } from 'zod';

/** Android stores 6 MB in all, and cannot read back a value above 2 MB. */
export const CACHE_BYTES = 1_000_000;

// Every board and All deals has a share of its own, so that reading one never empties another.
const SHARE_BYTES = Math.floor(CACHE_BYTES / (LIMITS.boardsPerUser + 1));
const ID_AND_TIME_BYTES = 120;

const cachedPageSchema = feedPageSchema.pick({ items: true, fetchedAt: true });
export type CachedPage = z.infer<typeof cachedPageSchema>;

/** As much of a page as fits its share. It is kept as text, so that a launch parses none of the 61. */
export function encodePage({ items, fetchedAt }: CachedPage): string {
  const encoder = new TextEncoder();
  let bytes = ID_AND_TIME_BYTES;
  const firstOver = items.findIndex((post) => {
    // Quoted twice, as it will be in storage.
    bytes += encoder.encode(JSON.stringify(JSON.stringify(post))).length;
    return bytes > SHARE_BYTES;
  });
  return JSON.stringify({ items: firstOver < 0 ? items : items.slice(0, firstOver), fetchedAt });
}

export function decodePage(text: string): CachedPage {
  return cachedPageSchema.parse(JSON.parse(text));
}
