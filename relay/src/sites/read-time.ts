import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kkachi/contract/limits';

import type { TimePrecision } from './listed-post';

export interface PostTime {
  at: number;
  precision: TimePrecision;
}

/** Korea has no daylight saving. */
const KOREA_OFFSET_MS = 9 * HOUR_MS;
/** How far a site's clock may run ahead of ours before `21:10` means yesterday. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

const AGO = /^(\d{1,3}) ?(초|분|시간|일|주|개월|달|년) ?전$/;
const AGO_UNITS: Record<string, [number, TimePrecision]> = {
  초: [1000, 'minute'],
  분: [MINUTE_MS, 'minute'],
  시간: [HOUR_MS, 'hour'],
  일: [DAY_MS, 'day'],
  주: [7 * DAY_MS, 'day'],
  개월: [30 * DAY_MS, 'day'],
  달: [30 * DAY_MS, 'day'],
  년: [365 * DAY_MS, 'day'],
};
const WITH_ZONE = /^(?:\d{4}-\d\d-\d\dT|\w{3}, \d\d? \w{3} \d{4} )[\d:.]{5,16} ?(?:Z|GMT|[+-]\d\d:?\d\d)$/;
const KOREAN =
  /^(?:(?:(\d{4}|\d\d)[-./] ?)?(\d\d?)[-./] ?(\d\d?)\.?(?: |$))?(?:([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?)?$/;

function readAgo(text: string, now: number): PostTime | null {
  if (/^(?:방금|조금) ?전?$/.test(text)) return { at: now, precision: 'minute' };
  const [, amount, word = ''] = AGO.exec(text) ?? [];
  const unit = AGO_UNITS[word];
  return unit ? { at: now - Number(amount) * unit[0], precision: unit[1] } : null;
}

/** NaN for a day that the calendar lacks. */
function startOfKoreanDay(year: number, month: number, day: number): number {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() - KOREA_OFFSET_MS : NaN;
}

/** Where the year or the day is left out, it is the latest one that does not put the post in the future. */
function readKorean(text: string, now: number): PostTime | null {
  const dated = text.replace('어제', () =>
    new Date(now + KOREA_OFFSET_MS - DAY_MS).toISOString().slice(0, 10),
  );
  const [, year, month, day, hour, minute = 0, second] = KOREAN.exec(dated) ?? [];
  if (!day && !hour) return null;
  const latest = now + CLOCK_SLACK_MS;
  const clock = Number(hour ?? 0) * HOUR_MS + Number(minute) * MINUTE_MS + Number(second ?? 0) * 1000;
  const inYear = (fullYear: number): number => startOfKoreanDay(fullYear, Number(month), Number(day)) + clock;

  let at: number;
  if (year) {
    at = inYear(Number(year.padStart(4, '20')));
  } else if (day) {
    const thisYear = new Date(latest + KOREA_OFFSET_MS).getUTCFullYear();
    at = inYear(thisYear) <= latest ? inYear(thisYear) : inYear(thisYear - 1);
  } else {
    at = latest - ((latest + KOREA_OFFSET_MS - clock) % DAY_MS);
  }

  if (!hour) return { at: Math.min(now, at + DAY_MS - 1000), precision: 'day' };
  return { at, precision: second ? 'exact' : 'minute' };
}

/** Reads a list's time: Korean unless it names a zone. Null when the text is no time. */
export function readTime(text: string, now: number): PostTime | null {
  const time: PostTime | null = WITH_ZONE.test(text)
    ? { at: Date.parse(text), precision: 'exact' }
    : (readKorean(text, now) ?? readAgo(text, now));
  if (!time || !(time.at > 0)) return null;
  // A post dated next year would stay inside the alert window until then.
  return time.at > now + CLOCK_SLACK_MS ? { at: now, precision: 'day' } : time;
}
