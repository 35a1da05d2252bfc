import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import type { Download, Page } from '@playwright/test';

import { drawPhoto } from '../../dev/sites/post-pages/photos';
import { expect, test } from './fixtures';
import { DEAL_TITLE, linkPath, postPath } from './post-view';

const POST = 'https://m.clien.net/service/board/park/1';
const PHOTO = 'https://img.clien.net/photos/scenery-1.png';

function photos(count: number, attribute = 'src') {
  return Array.from(
    { length: count },
    (_, index) => `<img ${attribute}="${PHOTO}?${attribute}=${index}" width="300">`,
  ).join('');
}

async function saveAllImages(page: Page) {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.getByRole('button', { name: 'Save all images' }).tap();
  return downloads;
}

test('check 10: a post with 5 images gives "Saved 5 images", and 5 files', async ({ app, page, sites }) => {
  await app.open(postPath(sites.emit({ title: DEAL_TITLE })));

  const downloads = await saveAllImages(page);

  await expect(page.getByText('Saved 5 images', { exact: true })).toBeVisible();
  await expect
    .poll(() => downloads.map((file) => file.suggestedFilename().slice(-6)))
    .toEqual(['01.png', '02.png', '03.png', '04.png', '05.png']);
  const contents = await Promise.all(downloads.map(async (file) => readFile(await file.path(), 'base64')));
  expect(new Set(contents).size).toBe(5);
});

test('3 plain images, 3 lazy ones and a 40 px icon give "Saved 6 images"', async ({ app, page, web }) => {
  const icon = new Uint8Array(await page.screenshot({ clip: { x: 0, y: 0, width: 40, height: 40 } }));
  web.answer(
    'https://img.clien.net/icon.png',
    () => new Response(icon, { headers: { 'Content-Type': 'image/png' } }),
  );
  web.page(POST, `${photos(3)}${photos(3, 'data-original')}<img src="https://img.clien.net/icon.png">`);
  await app.open(linkPath(POST));

  const downloads = await saveAllImages(page);

  await expect(page.getByText('Saved 6 images', { exact: true })).toBeVisible();
  expect((await readFile(await downloads[0]!.path())).equals(drawPhoto('scenery', 1))).toBe(true);
});

test('a JPEG at download.jsp that needs a Referer is saved as .jpg', async ({ app, page, web }) => {
  const address = 'https://img.clien.net/download.jsp?id=1';
  const jpeg = new Uint8Array(await page.screenshot({ type: 'jpeg' }));
  web.answer(address, ({ headers }) =>
    headers.get('Referer') === POST ? new Response(jpeg) : new Response(null, { status: 403 }),
  );
  web.page(POST, `<img src="${address}">`);
  await app.open(linkPath(POST));

  const downloads = await saveAllImages(page);

  await expect.poll(() => downloads.map((file) => extname(file.suggestedFilename()))).toEqual(['.jpg']);
});

test('a 404 and an HTML page among 10 images give "Saved 8 of 10"', async ({ app, page, web }) => {
  web.page('https://img.clien.net/login.jpg', 'Please sign in');
  web.page(
    POST,
    `${photos(8)}<img src="https://img.clien.net/gone.jpg"><img src="https://img.clien.net/login.jpg">`,
  );
  await app.open(linkPath(POST));

  const downloads = await saveAllImages(page);

  await expect(page.getByText('Saved 8 of 10', { exact: true })).toBeVisible();
  await expect.poll(() => downloads.length).toBe(8);
});

test('of 73 images 50 are saved, with progress, and the limit is named', async ({ app, page, web }) => {
  web.page(POST, photos(73));
  await app.open(linkPath(POST));

  const downloads = await saveAllImages(page);

  await expect(page.getByText(/^Saving \d+ of 50/)).toBeVisible();
  await page
    .getByText('Saved 50 images. This post has 73, and the limit is 50 per post.')
    .waitFor({ timeout: 90_000 });
  await expect.poll(() => downloads.length).toBe(50);
});

test('a post with no images says so', async ({ app, page, web }) => {
  web.page(POST, '<p>Only words</p>');
  await app.open(linkPath(POST));

  await saveAllImages(page);

  await expect(page.getByText('This post has no images to save')).toBeVisible();
});
