import { tray } from '@test/app/fake-notifications';
import { renderInApp } from '@test/app/render-in-app';
import { system } from '@test/app/running-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { PermissionNotice } from '../PermissionNotice';

const BANNER = 'Alerts are off — allow notifications';

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function refuseThePrompt(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(tray, { permission: 'unasked', willAllow: false });
  await renderInApp(<PermissionNotice />);
  await press('Allow notifications');
  await screen.findByText(BANNER);
}

test('after one refusal on Android, the banner asks again', async () => {
  await refuseThePrompt('android');
  tray.willAllow = true;
  await press('Allow');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('after a refusal on iOS, the banner opens the settings, and goes when they have allowed it', async () => {
  await refuseThePrompt('ios');
  await press('Allow');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  tray.permission = 'granted';
  await act(async () => system.resumeApp());
  expect(screen.queryByText(BANNER)).toBeNull();
});
