import { phoneStorage } from '@test/app/fake-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { createAppStore } from '@/lib/store/create-store';

import { AppProviders } from '../AppProviders';
import { LaunchGate } from '../LaunchGate';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.useRealTimers());

function launch() {
  render(
    <AppProviders store={createAppStore()}>
      <LaunchGate>
        <AppText>The app</AppText>
      </LaunchGate>
    </AppProviders>,
  );
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

it('explains storage that never answers, writes nothing, and opens on a retry', async () => {
  phoneStorage.beforeRead = () => new Promise(() => undefined);
  launch();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Still opening your data')).toBeVisible();
  expect(phoneStorage.writes).toBe(0);

  phoneStorage.beforeRead = undefined;
  await press('Retry');
  expect(await screen.findByText('The app')).toBeVisible();
});

it('names what would be lost before going on without it', async () => {
  phoneStorage.rows.set('kkachi:bookmarks', 'garbage');
  launch();
  await press('Continue without it');
  expect(screen.getByText(/which is: bookmarks\./)).toBeVisible();
  expect(phoneStorage.rows.get('kkachi:bookmarks')).toBe('garbage');

  await press('Erase and continue');
  expect(await screen.findByText('The app')).toBeVisible();
});
