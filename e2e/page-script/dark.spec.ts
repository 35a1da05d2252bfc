import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { setDarkCommand } from '../../page-script/commands';
import { notDarkAndReadable, readContrasts } from './support/contrast';
import { inBothEngines, test } from './support/fixtures';
import { reply, replyHtml, replyPicture, type Answer } from './support/internet';
import { MOBILE_HEAD, POST_URL, type PostView } from './support/post-view';

const LIGHT_CSS = `body { margin: 0; background: #f4f4f4 } main { background: #fff; color: #222; min-height: 100vh; transition: all 0.5s }
  img { display: block } small { color: #aaa } blockquote { background: oklch(0.96 0.03 90) } a { color: #00e }`;

const lightPost = (stylesheet: string) => `${MOBILE_HEAD}<link rel="stylesheet" href="${stylesheet}">
  <main><img src="/photo"><p>Text <small>faint</small> <a href="/">link</a></p><blockquote>Quote</blockquote>
  <p style="color: #000 !important; background: #ff0">Pasted</p><font color="#000080">Old</font></main>`;

const answer: Answer = ({ pathname }) => {
  if (pathname === '/photo') return replyPicture();
  return pathname === '/site.css' ? reply('text/css', LIGHT_CSS) : undefined;
};

const faults = async (view: PostView) => notDarkAndReadable(await view.run(readContrasts, 'main'));

async function pixelAt(view: PostView, x: number, y: number) {
  const { data, width } = PNG.sync.read(await view.engine.screenshot());
  return [...data.subarray((y * width + x) * 4).subarray(0, 3)];
}

inBothEngines(() => {
  for (const stylesheet of ['/site.css', 'https://cdn.example/site.css']) {
    test(`a light page styled by ${stylesheet} turns dark unaided, with its photo untouched`, async ({
      view,
    }) => {
      await view.open(lightPost(stylesheet), { dark: true, answer, load: 'unaided' });
      await view.run(() =>
        document.querySelector('main')!.insertAdjacentHTML('beforeend', '<blockquote>Late</blockquote>'),
      );
      // Until Dark Reader has settled, it draws everything in two colours.
      await expect.poll(async () => new Set(await view.styles('main *', 'color')).size).toBeGreaterThan(3);
      await expect.poll(() => faults(view)).toEqual([]);
      expect(await pixelAt(view, 100, 100)).toEqual([255, 170, 0]);
      expect(Math.max(...(await pixelAt(view, 200, 700)))).toBeLessThan(50);
    });

    test(`no frame is light while a page styled by ${stylesheet} loads`, async ({ view }) => {
      const watcher = `<script>frames_ = []; const read = ${String(readContrasts)};
        const probe = document.body.appendChild(document.createElement('div'));
        // A resize is reported after every animation callback, so this sees what is about to be painted.
        new ResizeObserver(() => frames_.push(read('main')[0].luminance)).observe(probe);
        (function next() { probe.style.width = (frames_.length % 2) + 1 + 'px'; requestAnimationFrame(next) })()</script>`;
      const framesSeen = () => view.engine.evaluate('window.frames_ ?? []') as Promise<number[]>;
      await view.open(`${lightPost(stylesheet)}${watcher}<script src="/slow.js"></script>`, {
        dark: true,
        async answer(url, request) {
          if (url.pathname === '/slow.js') await new Promise((resolve) => setTimeout(resolve, 500));
          return answer(url, request);
        },
      });
      await expect.poll(async () => (await framesSeen()).length).toBeGreaterThan(90);
      expect(Math.max(...(await framesSeen()))).toBeLessThan(0.05);
    });
  }

  test('dark turns on and off with no reload, and a light post never holds Dark Reader', async ({ view }) => {
    await view.open(lightPost('https://cdn.example/site.css'), { answer });
    const colours = async () => [
      await view.styles('body *', 'color'),
      await view.styles('body *', 'background-color'),
    ];
    // The page's own transition from its unstyled colours has to end first.
    await expect.poll(() => view.styles('blockquote', 'color')).toEqual(['rgb(34, 34, 34)']);
    await view.until(() => document.getAnimations().length === 0);
    const light = await colours();
    expect(await view.run(() => '__kkachiDarkEngine' in window)).toBe(false);
    for (let turn = 0; turn < 2; turn += 1) {
      await view.command(setDarkCommand(true));
      await expect.poll(() => faults(view)).toEqual([]);
      await view.command(setDarkCommand(false));
      await expect.poll(colours).toEqual(light);
    }
  });

  test('dark and text size, which both watch the page, come to rest together', async ({ view }) => {
    const firm =
      '<p style="color:#000!important;font-size:14px!important;background:#fff!important">Firm</p>';
    await view.open(lightPost('/site.css') + firm, { dark: true, scale: 1.5, answer });
    const changesInAWhile = () =>
      new Promise<number>((resolve) => {
        let changes = 0;
        new MutationObserver(() => (changes += 1)).observe(document, { subtree: true, attributes: true });
        setTimeout(() => resolve(changes), 500);
      });
    await expect.poll(() => view.run(changesInAWhile)).toBe(0);
    expect(await view.styles('body > p', 'font-size')).toEqual(['21px']);
    expect(notDarkAndReadable(await view.run(readContrasts, 'body'))).toEqual([]);
  });

  test('a dark page is left alone', async ({ view }) => {
    await view.open(`${MOBILE_HEAD}<body style="background: #201810; color: #ca8"><p>Night</p>`, {
      dark: true,
    });
    expect(await view.styles('body', 'background-color')).toEqual(['rgb(32, 24, 16)']);
    expect(await view.styles('p', 'color')).toEqual(['rgb(204, 170, 136)']);
  });

  test('a white article in a dark frame is not taken for a dark page', async ({ view }) => {
    await view.open(
      `${MOBILE_HEAD}<body style="background: #111"><main style="background: #fff">Day</main>`,
      { dark: true },
    );
    await expect.poll(() => faults(view)).toEqual([]);
  });

  test('a page whose policy bars Dark Reader still turns dark', async ({ view }) => {
    const headers = { 'Content-Security-Policy': "default-src 'self'" };
    await view.open('', {
      dark: true,
      answer: (url, request) =>
        url.href === POST_URL ? replyHtml(lightPost('/site.css'), { headers }) : answer(url, request),
    });
    await expect.poll(() => faults(view)).toEqual([]);
  });

  test('the fallback load is dark and scaled too', async ({ view }) => {
    await view.open(lightPost('/site.css'), { dark: true, scale: 1.5, answer, load: 'fallback' });
    await expect.poll(() => faults(view)).toEqual([]);
    await expect.poll(() => view.styles('blockquote', 'font-size')).toEqual(['24px']);
  });
});
