import { expect } from '@playwright/test';

import { collectImagesCommand } from '../../page-script/commands';
import { inBothEngines, test } from './support/fixtures';
import { replyHtml, replyPicture, type Answer } from './support/internet';
import { MOBILE_HEAD, type Opening, type PostView } from './support/post-view';

const answer: Answer = ({ pathname }) => {
  if (pathname.includes('icon')) return replyPicture(40, 40);
  if (pathname.includes('rule')) return replyPicture(600, 4);
  if (pathname.includes('login')) return replyHtml('Sign in');
  return /photo|download/.test(pathname) ? replyPicture() : undefined;
};

const numbered = (count: number, name = 'photo') =>
  Array.from({ length: count }, (_, index) => `/${name}-${index}`);
const images = (paths: string[], attribute = 'src') =>
  paths.map((path) => `<img ${attribute}="${path}">`).join('');
const post = (content: string) => `<div class="view_content">${content}</div>`;

async function collect(view: PostView, html: string, opening?: Opening) {
  await view.open(MOBILE_HEAD + html, { answer, ...opening });
  await view.command(collectImagesCommand());
  await expect.poll(() => view.messages('images')).toHaveLength(1);
  const { urls, found } = (await view.messages('images'))[0]!;
  return { paths: urls.map((url) => url.replace('https://m.ruliweb.com', '')), found };
}

inBothEngines(() => {
  test('3 plain images, 3 lazy ones and a 40 px icon give 6, in page order', async ({ view }) => {
    const lazy = numbered(3, 'lazy-photo');
    const html = post(
      images(lazy, 'src="/icon-placeholder" data-original') + images(['/icon', ...numbered(3)]),
    );
    expect(await collect(view, html)).toEqual({ paths: [...lazy, ...numbered(3)], found: 6 });
  });

  test('a 404, an HTML page and an address with no extension are passed on for the download to judge', async ({
    view,
  }) => {
    const paths = [...numbered(7), '/missing', '/login', '/download.jsp?id=1'];
    expect(await collect(view, post(images(paths)))).toEqual({ paths, found: 10 });
  });

  test('of 73 images the first 50 are given, with the total', async ({ view }) => {
    expect(await collect(view, post(images(numbered(73))))).toEqual({ paths: numbered(50), found: 73 });
  });

  test('a post with no images gives none, whatever surrounds it', async ({ view }) => {
    expect(await collect(view, images(['/photo-logo']) + post('Words'))).toEqual({ paths: [], found: 0 });
  });

  test('each image is given once and at its full size', async ({ view }) => {
    const html =
      post(`<a href="/photo-full.jpg"><img src="/icon-thumbnail"></a><img src="/photo-full.jpg#again">
      <img src="/photo-s" srcset="/photo-m,x 600w, /photo-l,x 1200w"><img src="/photo-thumb" img_file_url="/photo-file">
      <a href="https://shop.example/item"><img src="/photo-product"></a>
      <img src="https://edgio.clien.net/photo.webp?scale=width:740">
      <img src="//timg.humoruniv.com/thumb.php?url=https://down.humoruniv.com/photo.gif?SIZE=320x240">`);
    const { paths } = await collect(view, html);
    expect(paths).toEqual([
      '/photo-full.jpg',
      '/photo-l,x',
      '/photo-file',
      '/photo-product',
      'https://edgio.clien.net/photo.webp',
      'https://down.humoruniv.com/photo.gif',
    ]);
  });

  test('ads, avatars, rules and small lazy icons are left out, with blocking off too', async ({ view }) => {
    const html =
      post(`<img src="https://ad.doubleclick.net/photo"><div class="ad"><img src="/photo-banner"></div>
      <span class="userAvatar"><img src="/photo-face"></span><img src="/rule">
      <img src="/photo-play" width="40" height="40"><img data-src="/icon"><img src="/photo">`);
    expect((await collect(view, html, { block: false })).paths).toEqual(['/photo']);
  });

  test('where the body cannot be found, every large image that is not an ad is given', async ({ view }) => {
    const html = images(['/photo-1', '/icon', 'https://ad.doubleclick.net/photo', '/photo-2']);
    expect((await collect(view, html)).paths).toEqual(['/photo-1', '/photo-2']);
  });

  test('the smaller copies that Ppomppu and Dealbada show lead to their originals', async ({ view }) => {
    const [ppomppu, dealbada] = [
      'https://cdn3.ppomppu.co.kr/zboard/data3/2026',
      'https://cdn.dealbada.com/data/editor',
    ];
    const shown = [
      `${ppomppu}/m_20260101120000_photo.webp`,
      `${ppomppu}/m_photo.jpg`,
      `${dealbada}/thumb-photo_1_600x400.jpg`,
    ];
    expect((await collect(view, post(images(shown)))).paths).toEqual([
      `${ppomppu}/20260101120000_photo.webp`,
      `${ppomppu}/m_photo.jpg`,
      `${dealbada}/photo_1.jpg`,
    ]);
  });

  test('a lazy loader’s placeholder is not a photo', async ({ view }) => {
    expect((await collect(view, images(['/photos/lazyloading.jpg', '/photo']))).paths).toEqual(['/photo']);
  });
});
