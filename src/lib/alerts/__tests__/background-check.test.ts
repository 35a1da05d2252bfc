import { aRule } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { scheduler } from '@test/app/fake-background-tasks';
import { keychain } from '@test/app/fake-keychain';
import { tray } from '@test/app/fake-notifications';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';
import { runApp, titlesIn } from '@test/app/running-app';
import { BackgroundTaskResult } from 'expo-background-task';
import { Platform } from 'react-native';

import { createAppStore } from '@/lib/store/create-store';

import { setUpBackgroundCheck } from '../background-check';

// Android runs the entry file for a task, but never mounts what it registers.
jest.mock('expo-router/entry', () => ({}));

const relay = connectRelay();

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await (await runApp({ rules: { items: [aRule()] } })).quit();
  scheduler.defined.clear();
  tray.isAppInFront = false;
  relay.emit({ title: 'charger' });
});

test('the entry file alone delivers an alert on a locked phone, every 15 minutes', async () => {
  keychain.lock = 'locked';
  jest.requireActual('../../../../index');

  expect([...scheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
  expect(await scheduler.runTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(tray.buzzes).toMatchObject([{ body: 'charger', hasSound: true }]);
  expect(titlesIn(await launchStore())).toEqual(['charger']);
  expect(relay.devices()[0]!.alerts).toEqual([]);
});

test.each([
  ['the secret cannot be read', () => (keychain.lock = 'notUnlockedSinceBoot')],
  ['the stored rules cannot be read', () => phoneStorage.rows.set('kkachi:rules', '{"version":1,"sta')],
])('a run ends, and changes nothing here or on the relay, when %s', async (_, breakIt) => {
  breakIt();
  const snapshot = () => [relay.calls(), [...keychain.items], [...phoneStorage.rows]];
  const before = snapshot();
  setUpBackgroundCheck(createAppStore());

  expect(await scheduler.runTasks()).toEqual([BackgroundTaskResult.Failed]);
  expect(snapshot()).toEqual(before);
});

test('a closed app gives a wiped relay its rules back', async () => {
  relay.wipe();
  setUpBackgroundCheck(createAppStore());
  await scheduler.runTasks();

  expect([relay.rules().length, tray.buzzes.length]).toEqual([1, 1]);
});
