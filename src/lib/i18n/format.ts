import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { i18n } from './i18n';

// English and Korean group digits alike.
const counts = new Intl.NumberFormat('en');

type CountedKey = `common.${'upvotes' | 'comments' | `time.${'minutes' | 'hours' | 'days'}`}`;

// Every row that scrolls in asks for the same few of these, and Intl is slow to give them.
export const formatCount = weakMapMemoize((count: number): string => counts.format(count));
const wordedIn = weakMapMemoize((lng: string, key: CountedKey, count: number) => i18n.t(key, { lng, count }));

export function countInWords(key: CountedKey, count: number): string {
  return wordedIn(i18n.language, key, count);
}

export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

export function formatTimeAgo(timestamp: string, now: number): string {
  const age = now - Date.parse(timestamp);
  if (age < MINUTE_MS) return i18n.t('common.time.now');
  if (age < HOUR_MS) return countInWords('common.time.minutes', Math.floor(age / MINUTE_MS));
  if (age < DAY_MS) return countInWords('common.time.hours', Math.floor(age / HOUR_MS));
  if (age < 7 * DAY_MS) return countInWords('common.time.days', Math.floor(age / DAY_MS));
  return formatDate(timestamp);
}

/** Joins the parts of a row's small print, leaving out those that it lacks. */
export function joinMeta(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
