import { anAlert } from '@test/app/builders';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';

import type { AlertEvent } from '../alert-event';
import { composeNotifications } from '../compose-notifications';

function compose(entries: Partial<AlertEvent>[], settings: Partial<Settings> = {}, hour = 12) {
  return composeNotifications(
    entries.map((entry, n) => anAlert({ postId: `clien:${n}`, ...entry })),
    { ...DEFAULT_SETTINGS, ...settings },
    new Date(2027, 0, 7, hour, 30),
  ).map(({ notification }) => notification);
}

test.each([
  [23, 7, [0, 1, 2, 3, 4, 5, 6, 23]],
  [13, 15, [13, 14]],
  [22, 0, [22, 23]],
  [7, 7, [...Array(24).keys()]],
])('quiet hours from %i to %i deliver without sound', (fromHour, toHour, silentHours) => {
  const silentWhen = (enabled: boolean) =>
    [...Array(24).keys()].filter(
      (hour) => compose([{}], { quietHours: { enabled, fromHour, toHour } }, hour)[0]!.isSilent,
    );
  expect(silentWhen(true)).toEqual(silentHours);
  expect(silentWhen(false)).toEqual([]);
});

test('an ended deal is silent and says so, and a summary sounds only for a deal that is still on', () => {
  const ended = Array(4).fill({ ended: true });
  expect(compose([{ ended: true }])).toMatchObject([
    { isSilent: true, title: expect.stringMatching(/^Ended/) },
  ]);
  expect(compose(ended)).toMatchObject([{ isSilent: true }]);
  expect(compose([...ended, {}])).toMatchObject([{ isSilent: false }]);
});

describe.each([
  ['a spoiler tag', { spoiler: true }, {}],
  ['a spoiler keyword', {}, { spoilerKeywords: ['결말'] }],
])('a title with %s', (_, marks, settings) => {
  const spoiler = { title: '최종화 결말 한정판', keyword: '결말', ...marks };
  const lockScreen = (entries: Partial<AlertEvent>[], spoilerFilter = true) =>
    compose(entries, { ...settings, spoilerFilter }).map(({ title, body }) => `${title}|${body}`);

  test('stays off the lock screen, alone or in a summary', () => {
    expect(lockScreen([spoiler])).toEqual([
      'A deal met one of your rules|Title hidden by the spoiler filter',
    ]);
    expect(lockScreen([spoiler, spoiler, spoiler, { title: 'SSD' }])).toEqual(['4 deals met your rules|SSD']);
    expect(lockScreen(Array(4).fill(spoiler))).toEqual(['4 deals met your rules|Open Kkachi to see them.']);
  });

  test('shows once the filter is off', () => {
    expect(lockScreen([spoiler], false)[0]).toContain(spoiler.title);
  });
});
