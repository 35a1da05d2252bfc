import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';

import { i18n } from './i18n';

// English and Korean group digits alike.
const counts = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return counts.format(count);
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
  if (age < HOUR_MS) return i18n.t('common.time.minutes', { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return i18n.t('common.time.hours', { count: Math.floor(age / HOUR_MS) });
  if (age < 7 * DAY_MS) return i18n.t('common.time.days', { count: Math.floor(age / DAY_MS) });
  return formatDate(timestamp);
}

/** Joins the parts of a row's small print, leaving out those that it lacks. */
export function joinMeta(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
