import { describe, expect, it } from 'vitest';

import { readTime } from '../read-time';

const seoul = (time) => Date.parse(`${time}+09:00`);

describe('a time in a list', () => {
  it.each([
    ['21:10:11', '2026-07-04T21:15', '2026-07-04T21:10:11', 'exact'],
    ['23:58', '2026-07-05T00:02', '2026-07-04T23:58', 'minute'],
    ['08:59', '2026-07-05T09:01', '2026-07-05T08:59', 'minute'],
    ['23:58', '2027-01-01T00:02', '2026-12-31T23:58', 'minute'],
    ['12.31 23:58', '2027-01-01T00:02', '2026-12-31T23:58', 'minute'],
    ['12-31', '2027-01-01T00:02', '2026-12-31T23:59:59', 'day'],
    ['01/01', '2027-01-01T00:02', '2027-01-01T00:02', 'day'],
    ['02-29', '2029-01-10T12:00', '2028-02-29T23:59:59', 'day'],
    ['25.08.05', '2025-08-05T12:00', '2025-08-05T12:00', 'day'],
    ['2026.08.06', '2026-08-07T17:30', '2026-08-06T23:59:59', 'day'],
    ['26/07/23 21:03', '2026-07-23T22:00', '2026-07-23T21:03', 'minute'],
    ['14 분 전', '2027-01-01T00:02', '2026-12-31T23:48', 'minute'],
    ['11시간전', '2026-09-27T12:00', '2026-09-27T01:00', 'hour'],
    ['2일 전', '2026-09-27T12:00', '2026-09-25T12:00', 'day'],
    ['어제', '2026-09-27T12:00', '2026-09-26T23:59:59', 'day'],
    ['어제 23:10', '2027-01-01T23:30', '2026-12-31T23:10', 'minute'],
    ['방금 전', '2026-09-27T12:00', '2026-09-27T12:00', 'minute'],
    ['2026-07-03T01:56:27.000Z', '2026-07-03T11:10', '2026-07-03T10:56:27', 'exact'],
    ['Tue, 17 Jan 2023 09:45:13 +1100', '2023-01-17T08:00', '2023-01-17T07:45:13', 'exact'],
  ])('"%s" read at %s in Seoul is %s', (text, now, at, precision) => {
    expect(readTime(text, seoul(now))).toEqual({ at: seoul(at), precision });
  });

  it("is not put back a day or a year when the site's clock is a little ahead", () => {
    expect(readTime('00:01', seoul('2026-12-31T23:59')).at).toBe(seoul('2027-01-01T00:01'));
    expect(readTime('01-01', seoul('2026-12-31T23:59')).at).toBe(seoul('2026-12-31T23:59'));
  });

  it('is the time of reading when it lies far in the future', () => {
    const now = seoul('2026-07-04T21:15');
    expect(readTime('2099-01-01 10:00:00', now)).toEqual({ at: now, precision: 'day' });
  });

  it.each(['', '공지', '25:00', '13-45', '2026-02-30', '0000-00-00 00:00:00', '3 - 0', '1234'])(
    '"%s" is no time',
    (text) => {
      expect(readTime(text, seoul('2026-07-04T21:15'))).toBeNull();
    },
  );
});
