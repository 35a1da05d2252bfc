import { disk } from '@test/app/fake-file-system';
import { photoLibrary } from '@test/app/fake-media-library';
import { openSettings } from 'expo-linking';
import { screen } from 'expo-router/testing-library';

import { open, pageSays, POST, press, wait, webView } from './phone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));

const IMAGES = {
  type: 'images' as const,
  urls: [1, 2, 3, 4, 5].map((number) => `https://cdn.ppomppu.co.kr/${number}`),
  found: 5,
};
const JPEG = { status: 200, body: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) };

beforeEach(async () => {
  disk.site = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, JPEG)));
  await open();
  pageSays({ type: 'ready', url: POST.url });
});
afterEach(() => jest.useRealTimers());

async function saveAllImages() {
  await press('Save all images');
  expect(webView().injected.at(-1)).toContain('collect-images');
  pageSays(IMAGES);
  await wait(100);
}

test('check 10: with permission, a post with 5 images puts 5 in the gallery', async () => {
  await saveAllImages();
  expect(screen.getByText('Saving 5 of 5…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save all images' })).toBeDisabled();
  await wait(100);
  expect(screen.getByText('Saved 5 images')).toBeOnTheScreen();
  expect(photoLibrary.photos).toHaveLength(5);
});

test('saving goes on after the post is closed', async () => {
  await saveAllImages();
  await press('Back');
  await wait(100);
  expect(screen.getByText('Saved 5 images')).toBeOnTheScreen();
});

test('a refusal is explained with a link to settings, and saving works once allowed', async () => {
  photoLibrary.willAllow = false;
  await saveAllImages();
  expect(screen.getByText(/needs permission to add them/)).toBeOnTheScreen();
  expect(disk.site).not.toHaveBeenCalled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  photoLibrary.willAllow = true;
  await saveAllImages();
  await wait(100);
  expect(photoLibrary.photos).toHaveLength(5);
});

test('a list of images that nobody asked for is ignored', async () => {
  pageSays(IMAGES);
  await wait(1000);
  expect([photoLibrary.prompts, jest.mocked(disk.site).mock.calls]).toEqual([0, []]);
});

test('a page that never answers ends the wait with a message', async () => {
  await press('Save all images');
  await wait(15_000);
  expect(screen.getByText('Could not save the images. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save all images' })).toBeEnabled();
});
