import { disk } from '@test/app/fake-file-system';
import { photoLibrary } from '@test/app/fake-media-library';

import { describeOutcome } from '../describe-outcome';
import { deviceGallery } from '../device-gallery';
import { MAX_IMAGE_BYTES } from '../gallery';
import { saveImages, type SaveJob } from '../save-images';

const POST = 'https://m.clien.net/service/board/park/1';
const JPEG = '\xff\xd8\xff\xe0\x00\x10JFIF';

const reply = (content: string, status = 200) => ({
  status,
  body: new Uint8Array(Buffer.from(content, 'latin1')),
});
const photos = (count: number) =>
  Array.from({ length: count }, (_, index) => `https://cdn.example.com/${index + 1}`);
const savedAddresses = () =>
  photoLibrary.photos.map(({ bytes }) => Buffer.from(bytes.slice(JPEG.length)).toString());

async function save(urls: string[], job: Partial<SaveJob> = {}) {
  const outcome = await saveImages({
    collect: async () => ({ urls, found: urls.length }),
    gallery: deviceGallery,
    pageUrl: POST,
    startedAt: new Date('2027-01-05T09:12:00Z'),
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...job,
  });
  expect([disk.files.size, disk.folders.size]).toEqual([0, 1]);
  return describeOutcome(outcome);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  disk.site = jest.fn(async (url) => reply(JPEG + url));
});
afterEach(() => jest.useRealTimers());

test('images reach the gallery in page order, though later ones arrive first, four at a time', async () => {
  jest.useFakeTimers();
  const done: number[] = [];
  let delay = 1000;
  disk.site = jest.fn(
    (url) => new Promise((resolve) => setTimeout(resolve, (delay -= 100), reply(JPEG + url))),
  );

  const message = save(photos(6), { onProgress: (progress) => done.push(progress.done) });
  await jest.advanceTimersByTimeAsync(1);
  expect(disk.site).toHaveBeenCalledTimes(4);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await message).toBe('Saved 6 images');
  expect(savedAddresses()).toEqual(photos(6));
  expect(done).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('a JPEG at download.jsp, served only with a Referer, is saved as .jpg', async () => {
  disk.site = async (_url, { Referer }) =>
    reply(JPEG, Referer === `${POST}?q=%EA%B9%8C%EC%B9%98` ? 200 : 403);
  expect(await save(['https://cdn.example.com/download.jsp?id=1'], { pageUrl: `${POST}?q=까치#top` })).toBe(
    'Saved 1 image',
  );
  expect(photoLibrary.photos).toMatchObject([{ name: 'kkachi-20270105091200-01.jpg' }]);
});

test.each([
  ['png', '\x89PNG\r\n\x1a\n'],
  ['gif', 'GIF89a'],
  ['webp', 'RIFF\x10\x00\x00\x00WEBPVP8 '],
  ['jpg', '\xff\xd8\xff\xe1\x00\x10Exif\x00\x00'],
  ['jpg', '\xff\xd8\xff\xe2\x02\x1cICC_PROFILE'],
  ['jpg', '\xff\xd8\xff\xfe\x00\x10Lavc'],
])('a %s is named by its bytes, not by its address (%#)', async (extension, head) => {
  disk.site = async () => reply(head);
  await save(['https://cdn.example.com/[1]|photo.bmp']);
  expect(photoLibrary.photos.map(({ name }) => name.split('.')[1])).toEqual([extension]);
});

test('a 404 and an HTML page with status 200 among 10 give "Saved 8 of 10"', async () => {
  disk.site = async (url) =>
    reply(url.endsWith('/3') ? '<!doctype html>' : JPEG, url.endsWith('/7') ? 404 : 200);
  expect(await save(photos(10))).toBe('Saved 8 of 10');
  expect(photoLibrary.photos).toHaveLength(8);
});

test('an image that stalls and one that is too large are given up, and the rest are saved', async () => {
  jest.useFakeTimers();
  const huge = new Uint8Array(MAX_IMAGE_BYTES + 1);
  huge.set(reply(JPEG).body);
  disk.site = (url) =>
    url.endsWith('/1')
      ? new Promise(() => undefined)
      : Promise.resolve(url.endsWith('/2') ? { status: 200, body: huge } : reply(JPEG));
  const message = save(photos(6));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await message).toBe('Saved 4 of 6');
});

test('of 73 images 50 are saved, and the limit is named', async () => {
  const message = await save([], { collect: async () => ({ urls: photos(50), found: 73 }) });
  expect(message).toBe('Saved 50 images. This post has 73, and the limit is 50 per post.');
  expect(photoLibrary.photos).toHaveLength(50);
});

test('with no images it says so, and asks for no permission', async () => {
  expect([await save([]), photoLibrary.prompts]).toEqual(['This post has no images to save', 0]);
});

test("an address on the reader's own network is never fetched", async () => {
  expect(await save(['https://printer.local/a.jpg'])).toBe('Saved 0 of 1');
  expect(disk.site).not.toHaveBeenCalled();
});

test('cancelling keeps what was saved and fetches no more', async () => {
  const cancel = new AbortController();
  const onProgress = ({ done }: { done: number }) => done === 2 && cancel.abort();
  expect(await save(photos(20), { signal: cancel.signal, onProgress })).toBe('Saved 2 of 20');
  expect(jest.mocked(disk.site).mock.calls.length).toBeLessThanOrEqual(6);
});
