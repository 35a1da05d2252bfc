import { tray } from '@test/app/fake-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from '../notifier';

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('a fresh install can ask, and is allowed when the person agrees', async () => {
    tray.permission = 'unasked';
    expect(await notifier.getPermission()).toBe('askable');
    tray.channels.clear();
    expect(await notifier.requestPermission()).toBe('granted');
  });

  test.each([true, false])(
    'only a notification that is not silent makes a sound (app in front: %s)',
    async (isAppInFront) => {
      tray.isAppInFront = isAppInFront;
      for (const isSilent of [false, true])
        await notifier.show({ id: String(isSilent), title: '', body: '', post: null, isSilent });
      expect(tray.buzzes.map(({ hasSound }) => hasSound)).toEqual([true, false]);
    },
  );
});

test('blocking only the deals channel on Android counts as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  tray.channels.set('deals', { name: 'Deal alerts', importance: AndroidImportance.NONE });
  expect(await notifier.getPermission()).toBe('denied');
});
