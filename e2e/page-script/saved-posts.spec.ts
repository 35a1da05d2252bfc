import { FiltersEngine, Request as FilterRequest, type RequestType } from '@ghostery/adblocker';
import { expect } from '@playwright/test';

import { setScaleCommand } from '../../page-script/commands';
import { hasSavedPages, savedBytes, savedPage } from '../../test/saved-pages';
import { notDarkAndReadable, readContrasts } from './support/contrast';
import { inBothEngines, test } from './support/fixtures';
import { replyPicture } from './support/internet';
import type { Opening, PostView } from './support/post-view';
import { readPublicLists } from './support/public-lists';

/** Each saved post's body and comments. */
const CONTENT = {
  'ppomppu/humor-post': '.board-contents, #quote',
  'clien/jirum-post': '.post_article, .comment_row',
  'ruliweb/300143-post': '.view_content, .comment_element',
  'quasarzone/qb_saleinfo-post': '.market-info-view-table, .reply-list',
  'ozbargain/deals-post': '.node, .comment',
  'dcinside/mf-post': '.write_div, .cmt_list',
  'todayhumor/bestofbest-post': '.viewContent, #memoContainerDiv',
  'humoruniv/pdsmobile-post': '#wrap_copy, [id^="comment_li"]',
  'dogdrip/dogdrip-post': '.xe_content',
};

/** Saved in the site's own dark theme. */
const DARK_POST = 'quasarzone/qb_saleinfo-post';

const REQUEST_TYPES: Record<string, RequestType> = {
  script: 'script',
  image: 'image',
  style: 'stylesheet',
  iframe: 'sub_frame',
};
let judge: FiltersEngine | undefined;

/** Resolves with the requests that reached the server. */
async function openSaved(view: PostView, name: string, opening: Opening) {
  const page = savedPage(name);
  const requests = new Map<string, FilterRequest>();
  await view.open(savedBytes(page).toString(), {
    ...opening,
    url: page.pageUrl,
    answer({ href }, { headers }) {
      const type = REQUEST_TYPES[headers.get('sec-fetch-dest') ?? ''] ?? 'other';
      requests.set(href, FilterRequest.fromRawDetails({ url: href, type, sourceUrl: page.pageUrl }));
      return type === 'image' ? replyPicture(24, 24) : undefined;
    },
  });
  return [...requests.values()];
}

function readContent(selector: string) {
  return Array.from(document.querySelectorAll<HTMLElement>(selector), (part) => ({
    text: part.getClientRects().length > 0 ? part.innerText.replace(/\s+/g, '') : '',
    photos: Array.from(
      part.querySelectorAll('img'),
      (image) => image.getClientRects().length > 0 && image.src,
    ).filter(Boolean),
  }));
}

function readTextSizes() {
  const sizes = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const holder = walker.currentNode.parentElement!;
    if (walker.currentNode.nodeValue!.trim() && holder.getClientRects().length > 0)
      sizes.push(parseFloat(getComputedStyle(holder).fontSize));
  }
  return sizes;
}

inBothEngines(() => {
  test.skip(!hasSavedPages, 'Needs the saved pages');

  test('98% of what the public lists would block is stopped, and no post loses text, photos or comments', async ({
    view,
  }) => {
    test.slow();
    const isAd = (request: FilterRequest) =>
      (judge ??= FiltersEngine.parse(readPublicLists())).match(request).match;
    const [ads, missed] = [[] as string[], [] as string[]];
    for (const [name, selector] of Object.entries(CONTENT)) {
      ads.push(...(await openSaved(view, name, { block: false })).filter(isAd).map(({ url }) => url));
      const content = await view.run(readContent, selector);
      expect(
        content.some(({ text, photos }) => text || photos.length > 0),
        name,
      ).toBe(true);
      missed.push(...(await openSaved(view, name, { block: true })).filter(isAd).map(({ url }) => url));
      expect.soft(await view.run(readContent, selector), name).toEqual(content);
    }
    console.log(
      `Stopped ${ads.length - missed.length} of the ${ads.length} requests that the public lists block`,
    );
    expect(1 - missed.length / ads.length, missed.join('\n')).toBeGreaterThanOrEqual(0.98);
  });

  test('a real dark page is left alone', async ({ view }) => {
    await openSaved(view, DARK_POST, {});
    const original = await view.run(readContrasts, 'body');
    await openSaved(view, DARK_POST, { dark: true });
    await expect.poll(() => view.run(readContrasts, 'body')).toEqual(original);
  });

  for (const name of Object.keys(CONTENT)) {
    test(`${name}: 99% of the text is scaled, with no more sideways scroll, and 1 restores it`, async ({
      view,
    }) => {
      await openSaved(view, name, {});
      await view.run(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      const [original, scroll] = [await view.run(readTextSizes), await view.sidewaysScroll()];
      await view.command(setScaleCommand(1.5));
      await expect(async () => {
        const scaled = (await view.run(readTextSizes)).filter(
          (size, index) => Math.abs(size - original[index]! * 1.5) < 0.1,
        );
        expect(scaled.length / original.length).toBeGreaterThanOrEqual(0.99);
      }).toPass({ timeout: 30_000 });
      expect(await view.sidewaysScroll()).toBeLessThanOrEqual(scroll);
      await view.command(setScaleCommand(1));
      expect(await view.run(readTextSizes)).toEqual(original);
    });

    if (name === DARK_POST) continue;
    test(`${name}: in dark, all of its text has 4.5:1 contrast`, async ({ view }) => {
      await openSaved(view, name, { dark: true });
      await expect.poll(async () => notDarkAndReadable(await view.run(readContrasts, 'body'))).toEqual([]);
    });
  }
});
