import { HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';

/** Korean wall-clock time in a pattern of YYYY, YY, MM, DD, HH, mm and ss. */
export function koreanTime(time: string | Date, pattern: string): string {
  const [YYYY = '', MM, DD, HH, mm, ss] = new Date(new Date(time).getTime() + 9 * HOUR_MS)
    .toISOString()
    .split(/\D/);
  const fields: Record<string, string | undefined> = { YYYY, YY: YYYY.slice(2), MM, DD, HH, mm, ss };
  return pattern.replace(/YYYY|YY|MM|DD|HH|mm|ss/g, (field) => fields[field] ?? field);
}

/** Most lists show the clock for today's posts and only the date for the rest. */
export function clockOrDate(time: string, now: Date, datePattern: string, clockPattern = 'HH:mm'): string {
  const isToday = koreanTime(time, 'YYMMDD') === koreanTime(now, 'YYMMDD');
  return koreanTime(time, isToday ? clockPattern : datePattern);
}

export function timeAgo(time: string, now: Date): string {
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(time)) / MINUTE_MS));
  if (minutes < 60) return `${minutes}분 전`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours}시간 전` : `${Math.floor(hours / 24)}일 전`;
}
